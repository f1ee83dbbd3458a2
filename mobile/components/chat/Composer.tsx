import { isImage } from '@rqa/domain/images';
import { LIMITS } from '@rqa/domain/limits';
import { countCodePoints } from '@rqa/domain/text';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { FileSummary } from '@/components/shared/files/FileSummary';
import { Thumbnail } from '@/components/shared/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { inputLook } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { color, radius, size, space, textLength } from '@/constants/theme';
import { useComposer } from '@/hooks/chat/useComposer';

import { AttachButton } from './AttachButton';

const COUNTER_FROM = LIMITS.message - 400;
const withCommas = (count: number): string => count.toLocaleString('en-US');

export function Composer({ threadId, onSent }: { threadId: string; onSent: () => void }): ReactElement {
  const composer = useComposer(threadId);
  const { text, problem, file, attachFailure } = composer;
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  const length = countCodePoints(text);

  const send = (): void => {
    if (!composer.send()) return;
    onSent();
    // In a browser the button has taken the focus, and is now disabled.
    if (Platform.OS === 'web') input.current?.focus();
  };
  const sendOnShortcut: TextInputProps['onKeyPress'] = (event) => {
    const { key, ctrlKey, metaKey } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
    event.preventDefault();
    send();
  };

  return (
    <>
      {attachFailure ? <Notice kind="danger" message={attachFailure} /> : null}
      {file?.replaced !== undefined && (
        <Notice
          kind="warning"
          message={`A message holds one file, so this one has replaced ${file.replaced}.`}
        />
      )}
      {file && (
        <FileSummary
          {...file}
          leading={isImage(file) && <Thumbnail file={file} side={88} />}
          trailing={<IconButton icon="close" label={`Remove ${file.name}`} onPress={composer.detach} />}
        />
      )}
      {(problem || length >= COUNTER_FROM) && (
        <View style={styles.notes}>
          <AppText variant="meta" tone="reject" role="alert">
            {problem}
          </AppText>
          {length >= COUNTER_FROM && (
            <AppText variant="meta" tone={problem ? 'reject' : 'muted'} figures style={styles.counter}>
              {withCommas(length)} / {withCommas(LIMITS.message)}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.row}>
        <AttachButton attached={file?.name} busy={composer.preparing} onChoose={composer.attach} />
        <View
          style={[
            inputLook.box,
            styles.box,
            focused && inputLook.focused,
            problem !== null && inputLook.invalid,
          ]}
        >
          {/* No maxLength: it would cut a pasted text short without a word. */}
          <TextInput
            ref={input}
            aria-label="Message"
            placeholder={file ? 'Add a note' : 'Message'}
            placeholderTextColor={color.muted}
            multiline
            {...(Platform.OS === 'web' && { rows: text.split('\n', 5).length })}
            value={text}
            onChangeText={composer.setText}
            onKeyPress={sendOnShortcut}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[inputLook.text, styles.input]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="accent"
          disabled={!composer.canSend}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  box: { flex: 1, minHeight: size.touch, borderRadius: radius.sheet },
  input: {
    maxHeight: 132,
    paddingHorizontal: space.card,
    paddingTop: 10,
    paddingBottom: 10,
    // A phone's multiline input grows by itself.
    ...Platform.select({ web: { fieldSizing: 'content', lineHeight: textLength(22) } as TextStyle }),
  },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingHorizontal: space.xs },
  counter: { marginLeft: 'auto' },
});
