import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';

/** The distance from the foot of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, size.tabBarInset);
}

/** The padding after which the end of a scrolling page is clear of the tab bar, or else of the home bar. */
export function useBottomClearance(underTabBar: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const offset = useTabBarOffset();
  return space.md + (underTabBar ? offset + size.tabBar : bottom);
}
