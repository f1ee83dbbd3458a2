import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, radius, space } from '@/constants/theme';
import { AppText } from './AppText';
import { column } from './column';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Asked for by the cross, the backdrop, Escape and Android's back button. */
  onClose: () => void;
  /** Called once it has gone. On iOS another sheet, a picker or the share dialog can open only then. */
  onHidden?: () => void;
  /** Pinned under the scrolling body, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Sheet({ title, footer, children, testID, ...overlay }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  // Most sheets are never opened, and even a closed overlay takes time to mount.
  const [wasOpened, setWasOpened] = useState(overlay.visible);
  if (overlay.visible && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;
  return (
    <Overlay label={title} {...overlay}>
      <View
        testID={testID}
        style={[styles.sheet, column, { marginTop: insets.top + space.xl, paddingBottom: insets.bottom }]}
      >
        <View style={styles.head}>
          <AppText variant="title" heading={2}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={overlay.onClose} />
        </View>
        <ScrollArea style={styles.scroller} contentStyle={styles.body}>
          {children}
        </ScrollArea>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: color.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xxs,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: color.hairline,
  },
});
