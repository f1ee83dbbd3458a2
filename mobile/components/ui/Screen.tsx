import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { column } from './column';
import { KeyboardSafe } from './KeyboardSafe';
import { PlainView } from './Plain';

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
      {header ?? <PlainView style={{ height: insets.top }} />}
      <PlainView style={[styles.fill, sides]}>
        <PlainView style={[styles.body, column]}>{children}</PlainView>
      </PlainView>
      {footer ? (
        <PlainView style={[styles.footer, sides, { paddingBottom: insets.bottom }]}>
          <PlainView style={[styles.footerContent, column]}>{footer}</PlainView>
        </PlainView>
      ) : null}
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, position: 'relative' },
  footer: { backgroundColor: color.card, borderTopWidth: 1, borderTopColor: color.hairline },
  footerContent: { paddingHorizontal: space.gutter, paddingVertical: space.sm + 2, gap: space.sm },
});
