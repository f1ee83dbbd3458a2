import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { color, radius, space } from '@/constants/theme';

interface LineHeadingProps {
  number: number;
  title: string;
  titleLines?: number;
  detail?: string;
  /** After the title: an icon or buttons. */
  children?: ReactNode;
}

export function LineNumber({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.tile}>
      <AppText variant="label" tone="accent">
        {number}
      </AppText>
    </View>
  );
}

export function LineHeading({ number, title, titleLines, detail, children }: LineHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <LineNumber number={number} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={titleLines}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="meta" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tile: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: color.accentTint,
  },
  words: { flex: 1 },
});
