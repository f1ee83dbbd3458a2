import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';

import { FloatingTabBar } from '@/components/ui/FloatingTabBar';
import { MenuPanel, type MenuEntry } from '@/components/ui/MenuPanel';
import { useUnreadChatCount } from '@/hooks/chat/useChats';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';

import { DETACH_COVERED_TABS, HiddenWhenCovered } from './covering';
import { CrashBoundary } from './CrashBoundary';
import type { StackName, TabName, TabParams } from './routes';
import { TAB_NAMES, TAB_SCREENS } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

const MENU: MenuEntry<StackName>[] = [
  { key: 'Stores', label: 'Stores', icon: 'storefront-outline', hue: 'sky' },
  { key: 'Units', label: 'Units', icon: 'construct-outline', hue: 'amber' },
  { key: 'Staff', label: 'Staff', icon: 'people-outline', hue: 'violet' },
  { key: 'Settings', label: 'Settings', icon: 'settings-outline', hue: 'accent' },
];

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const [menuOpen, setMenuOpen] = useState(false);
  const isSuperAdmin = useIsSuperAdmin();
  const unread = useUnreadChatCount();
  const tabs = state.routes.map(({ key, name }) => ({
    key,
    label: name,
    count: name === 'Chats' ? unread : 0,
    icon: TAB_SCREENS[name as TabName].icon,
    activeIcon: TAB_SCREENS[name as TabName].activeIcon,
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
        entries={MENU.filter(({ key }) => key !== 'Staff' || isSuperAdmin)}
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
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TAB_SCREENS[name].component as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
