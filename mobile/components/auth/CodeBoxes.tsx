import { toAsciiDigits } from '@rqa/domain/text';
import { useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field, inputLook } from '@/components/ui/Field';
import { size, space, typeScale } from '@/constants/theme';

const PLACES = [0, 1, 2, 3, 4, 5];

interface CodeBoxesProps {
  value: string;
  error?: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** One invisible input covers six drawn boxes, so pasting, autofill and screen readers work as usual. */
export function CodeBoxes({ value, error, onChange, onSubmit }: CodeBoxesProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  const current = Math.min(value.length, PLACES.length - 1);
  const described = { 'aria-invalid': Boolean(error), 'aria-describedby': error ? messageId : undefined };

  // `autoFocus` comes too early: the sheet takes the focus as it opens.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus(), 100);
    return () => clearTimeout(timer);
  }, []);

  const take = (text: string): void => {
    const digits = toAsciiDigits(text).replace(/\D/g, '');
    // A whole code pasted after other digits replaces them.
    const pastedWhole = digits.startsWith(value) && digits.length - value.length === PLACES.length;
    onChange(pastedWhole ? digits.slice(value.length) : digits.slice(0, PLACES.length));
  };

  return (
    <Field label="Code" trackedLabel error={error} messageId={messageId}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[
                inputLook.box,
                styles.box,
                Boolean(error) && inputLook.invalid,
                focused && place === current && inputLook.focused,
              ]}
            >
              <AppText variant="heading" figures>
                {value[place] ?? ''}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={input}
          aria-label="Code"
          {...described}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectionColor="transparent"
          onChangeText={take}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: size.largeInput, justifyContent: 'center' },
  // iOS ignores touches on a view that is wholly transparent, and a long press is how one pastes.
  input: { ...typeScale.input, color: 'transparent', opacity: 0.02 },
});
