import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, size, space } from '@/constants/theme';
import { column } from './column';

interface HeaderBarProps {
  left?: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

/** The white bar behind both headers. The title is centred on the screen for as long as there is room. */
export function HeaderBar({ left, right, children }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [rightWidth, setRightWidth] = useState<number>(size.touch);
  return (
    <View
      style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.row, column]}>
        <View style={[styles.left, { flexBasis: rightWidth }]}>{left}</View>
        <View style={styles.middle}>{children}</View>
        <View style={styles.right} onLayout={({ nativeEvent }) => setRightWidth(nativeEvent.layout.width)}>
          {right}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.card, borderBottomWidth: 1, borderBottomColor: color.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
    minHeight: 56,
  },
  left: { minWidth: size.touch, flexShrink: 1000, flexDirection: 'row' },
  middle: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  right: {
    minWidth: size.touch,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 6,
  },
});
