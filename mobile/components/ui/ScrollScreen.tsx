import type { ReactElement, Ref } from 'react';
import { RefreshControl, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { color, space } from '@/constants/theme';
import { useBottomClearance } from './clearance';
import { Screen, type ScreenProps } from './Screen';
import { ScrollArea, type ScrollHandle } from './ScrollArea';
import { useRefreshing } from './useRefreshing';

interface ScrollScreenProps extends ScreenProps {
  underTabBar?: boolean;
  /** Turns on pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollHandle>;
}

/** A screen whose children are stacked, with gutters and gaps, in one scrolling column. */
export function ScrollScreen({
  underTabBar = false,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
  ...screen
}: ScrollScreenProps): ReactElement {
  const clearance = useBottomClearance(underTabBar);
  const { refreshing, refresh } = useRefreshing(onRefresh);
  return (
    <Screen {...screen}>
      <ScrollArea
        ref={scrollRef}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={color.accent}
              colors={[color.accent]}
            />
          )
        }
        contentStyle={[styles.content, { paddingBottom: screen.footer ? space.md : clearance }, contentStyle]}
      >
        {children}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.gutter, gap: space.gutter },
});
