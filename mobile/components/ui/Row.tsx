import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** A line of pills, texts or icons that wraps rather than cuts. `spread` pushes the first and last to the edges. */
export function Row({ spread, style, ...rest }: ViewProps & { spread?: boolean }): ReactElement {
  return <View {...rest} style={[styles.row, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    maxWidth: '100%',
  },
  spread: { justifyContent: 'space-between' },
});
