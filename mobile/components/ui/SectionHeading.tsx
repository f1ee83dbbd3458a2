import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  /** A plain button or a count, after the line. */
  action?: ReactNode;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <View style={styles.bar} />
        <AppText variant="caps" tone="secondary" heading={2}>
          {title}
        </AppText>
      </View>
      <View style={styles.line} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 28,
    marginTop: space.xs,
    paddingHorizontal: space.xs,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  bar: { width: 3, height: 14, borderRadius: 2, backgroundColor: color.accent },
  line: { flexGrow: 1, height: 1, backgroundColor: color.rule },
});
