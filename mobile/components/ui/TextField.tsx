import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, size, space, textLength } from '@/constants/theme';
import { AppText } from './AppText';
import { Field, inputLook, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'editable'> {
  /** A unit before the text, such as a currency sign. */
  prefix?: string;
  /** A unit after the text, or an IconButton. */
  suffix?: ReactNode;
  /** The sign-in look: taller, under a tracked label. */
  large?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  accessibleName,
  hint,
  error,
  prefix,
  suffix,
  large,
  disabled,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? messageId : undefined,
  };
  return (
    <Field label={label} hint={hint} error={error} messageId={messageId} trackedLabel={large}>
      <View
        style={[
          inputLook.box,
          large && styles.large,
          focused && inputLook.focused,
          Boolean(error) && inputLook.invalid,
          disabled && inputLook.disabled,
        ]}
      >
        {prefix ? (
          <AppText variant="strong" tone="muted" style={styles.prefix}>
            {prefix}
          </AppText>
        ) : null}
        <TextInput
          aria-label={accessibleName ?? label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={color.muted}
          readOnly={disabled}
          {...described}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputLook.text, input.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? (
          <AppText variant="strong" tone="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : (
          suffix
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: size.largeInput },
  multiline: {
    minHeight: textLength(96, 1.5),
    maxHeight: 200,
    paddingTop: space.sm + 2,
    textAlignVertical: 'top',
  },
  prefix: { flexShrink: 0, marginLeft: space.md, marginRight: -6 },
  suffix: { flexShrink: 0, marginRight: space.md },
});
