import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** Chips that wrap or, with `scroll`, keep to one line that runs through the screen's gutters. */
export function ChipRow({ scroll, ...row }: Omit<ViewProps, 'style'> & { scroll?: boolean }): ReactElement {
  if (!scroll) return <View {...row} style={[styles.row, styles.wrapping]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...row} style={[styles.row, styles.inset]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  inset: { paddingHorizontal: space.gutter },
});
