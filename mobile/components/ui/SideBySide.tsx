import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { space, textLength } from '@/constants/theme';

interface SideBySideProps {
  children: ReactNode;
  /** The least width of each child at normal text size. Without it, each takes its content's width and a share of the rest. */
  minWidth?: number;
}

/** Buttons, fields or tiles that share a row, and wrap when the screen is narrow or the text is large. */
export function SideBySide({ children, minWidth }: SideBySideProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const basis = minWidth !== undefined && { flexBasis: textLength(minWidth * fontScale) };
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, basis]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
