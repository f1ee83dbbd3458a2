import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { color, radius, space, textLength, typeScale } from '@/constants/theme';

/** Text of which a part can be selected with the system's own handles. */
export function SelectableText({ text }: { text: string }): ReactElement {
  return (
    <>
      <AppText variant="meta" tone="muted">
        Hold or double-click a word, adjust the selection, then copy it.
      </AppText>
      {Platform.OS === 'ios' ? (
        // On iOS a selectable Text copies only as a whole; on Android a read-only input selects nothing.
        <TextInput
          testID="selectable-text"
          value={text}
          readOnly
          multiline
          scrollEnabled={false}
          style={styles.text}
        />
      ) : (
        <AppText testID="selectable-text" selectable style={styles.text}>
          {text}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    ...typeScale.input,
    lineHeight: textLength(26),
    minHeight: 96,
    padding: space.md,
    color: color.text,
    backgroundColor: color.page,
    borderRadius: radius.input,
  },
});
