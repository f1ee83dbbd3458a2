import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { column } from './column';
import { KeyboardSafe } from './KeyboardSafe';

export interface ScreenProps {
  /** A BrandHeader or InnerHeader, with any banner under it. Headers pad for the status bar themselves. */
  header?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  background?: 'page' | 'card';
  children: ReactNode;
  testID?: string;
}

/** The frame of a screen whose body does its own scrolling, such as a list. Others use ScrollScreen. */
export function Screen({ header, footer, background = 'page', children, testID }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardSafe role="main" testID={testID} style={[styles.fill, { backgroundColor: color[background] }]}>
      {header ?? <View style={{ height: insets.top }} />}
      <View style={[styles.fill, sides]}>
        <View style={[styles.body, column]}>{children}</View>
      </View>
      {footer ? (
        <View style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <View style={[styles.footerContent, column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1 },
  footer: { backgroundColor: color.card, borderTopWidth: 1, borderTopColor: color.hairline },
  footerContent: { paddingHorizontal: space.gutter, paddingVertical: space.sm + 2, gap: space.sm },
});
