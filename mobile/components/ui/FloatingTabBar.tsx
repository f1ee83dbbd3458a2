import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { color, radius, shadow, size, space } from '@/constants/theme';
import { AppText } from './AppText';
import { useTabBarOffset } from './clearance';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TabEntry<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  /** Unread items. */
  count?: number;
}

interface FloatingTabBarProps<Key extends string> {
  tabs: readonly TabEntry<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  onMenuPress: () => void;
}

const NARROWEST_WITH_LABELS = 375;

export function FloatingTabBar<Key extends string>({
  tabs,
  activeKey,
  onSelect,
  onMenuPress,
}: FloatingTabBarProps<Key>): ReactElement {
  const bottom = useTabBarOffset();
  const labelled = useWindowDimensions().width >= NARROWEST_WITH_LABELS;
  return (
    <View role="navigation" style={[styles.dock, { bottom }]}>
      <View style={[styles.fade, { bottom: -bottom }]} />
      <View role="tablist" style={[styles.capsule, styles.tabs]}>
        {tabs.map(({ key, label, icon, activeIcon, count = 0 }) => {
          const active = key === activeKey;
          const ink = active ? color.inverse : color.barIdle;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={count > 0 ? `${label}, ${count} unread` : label}
              onPress={() => onSelect(key)}
              style={[styles.slot, styles.tab]}
            >
              <View>
                <Icon name={active ? activeIcon : icon} size={22} color={ink} />
                <CountBadge count={count} style={styles.badge} />
              </View>
              {labelled && (
                <AppText variant="tab" style={{ color: ink }}>
                  {label}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
      <Touchable aria-label="Menu" onPress={onMenuPress} style={[styles.capsule, styles.slot, styles.menu]}>
        <Icon name="menu" size={22} color={color.inverse} />
        {labelled && (
          <AppText variant="tab" tone="inverse">
            Menu
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: size.tabBarInset,
    right: size.tabBarInset,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  // Rows fade out behind the capsules, so no scraps of text show around them.
  fade: {
    position: 'absolute',
    top: size.tabBar / 2,
    left: -size.tabBarInset,
    right: -size.tabBarInset,
    backgroundColor: color.page,
    boxShadow: shadow.fade,
    pointerEvents: 'none',
  },
  capsule: {
    minHeight: size.tabBar,
    borderRadius: radius.round,
    backgroundColor: color.bar,
    boxShadow: shadow.floating,
  },
  tabs: { flex: 1, maxWidth: 420, flexDirection: 'row', paddingHorizontal: space.sm },
  slot: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  tab: { flexGrow: 1 },
  menu: { width: size.tabBar },
  badge: { position: 'absolute', top: -6, right: -12 },
});
