import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PlainView } from '@/components/ui/Plain';
import { color, radius, space } from '@/constants/theme';

interface LineHeadingProps {
  number: number;
  title: string;
  titleLines?: number;
  detail?: string;
  /** After the title: an icon or buttons. */
  children?: ReactNode;
}

export function LineHeading({ number, title, titleLines, detail, children }: LineHeadingProps): ReactElement {
  return (
    <PlainView style={styles.row}>
      <PlainView style={styles.tile}>
        <AppText variant="label" tone="accent">
          {number}
        </AppText>
      </PlainView>
      <PlainView style={styles.words}>
        <AppText variant="strong" numberOfLines={titleLines}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="meta" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </PlainView>
      {children}
    </PlainView>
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
