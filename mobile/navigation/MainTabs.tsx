import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';

import { FloatingTabBar, type TabEntry } from '@/components/ui/FloatingTabBar';
import { MenuPanel, type MenuEntry } from '@/components/ui/MenuPanel';
import { useUnreadTotal } from '@/hooks/notifications/useInbox';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';

import { DETACH_COVERED_TABS, HiddenWhenCovered } from './covering';
import { CrashBoundary } from './CrashBoundary';
import type { StackName, TabName, TabParams } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_ICONS: Record<TabName, Pick<TabEntry, 'icon' | 'activeIcon'>> = {
  Dashboard: { icon: 'grid-outline', activeIcon: 'grid' },
  Quotations: { icon: 'document-text-outline', activeIcon: 'document-text' },
  Orders: { icon: 'cube-outline', activeIcon: 'cube' },
  Notifications: { icon: 'notifications-outline', activeIcon: 'notifications' },
};

const MENU: MenuEntry<StackName>[] = [
  { key: 'Stores', label: 'Stores', icon: 'storefront-outline', hue: 'sky' },
  { key: 'Units', label: 'Units', icon: 'construct-outline', hue: 'amber' },
  { key: 'Staff', label: 'Staff', icon: 'people-outline', hue: 'violet' },
  { key: 'Settings', label: 'Settings', icon: 'settings-outline', hue: 'accent' },
];

const TAB_ENTRIES = Object.entries(TAB_SCREENS) as [TabName, ComponentType][];

function Dock({ state, navigation }: BottomTabBarProps): ReactElement {
  const [menuOpen, setMenuOpen] = useState(false);
  const isSuperAdmin = useIsSuperAdmin();
  const unread = useUnreadTotal();
  const tabs = state.routes.map(({ key, name }) => ({
    key,
    label: name,
    count: name === 'Notifications' ? unread : 0,
    ...TAB_ICONS[name as TabName],
  }));

  const select = (key: string): void => {
    // A list listens for this, to scroll to its top when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    const tab = tabs.find((entry) => entry.key === key);
    if (tab) navigation.navigate(tab.label);
  };
  return (
    <>
      <FloatingTabBar
        tabs={tabs}
        activeKey={tabs[state.index]?.key ?? ''}
        onSelect={select}
        onMenuPress={() => setMenuOpen(true)}
      />
      <MenuPanel
        visible={menuOpen}
        entries={MENU.filter(({ key }) => key in STACK_SCREENS && (key !== 'Staff' || isSuperAdmin))}
        onSelect={(name) => navigation.navigate(name)}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      detachInactiveScreens={DETACH_COVERED_TABS}
      screenLayout={({ children }) => (
        <HiddenWhenCovered>
          <CrashBoundary>{children}</CrashBoundary>
        </HiddenWhenCovered>
      )}
      tabBar={(props) => <Dock {...props} />}
    >
      {TAB_ENTRIES.map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
