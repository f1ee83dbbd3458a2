import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { color } from '@/constants/theme';
import { useAlerts } from '@/hooks/notifications/useAlerts';
import { useLiveUpdates } from '@/hooks/cache/useLiveUpdates';
import { useOnline } from '@/hooks/device/useOnline';
import { useOutboxSender } from '@/hooks/chat/useOutbox';
import { afterFirstScreen } from '@/services/device/firstScreen';

import { HiddenWhenCovered, STACK_COVERING } from './covering';
import { CrashBoundary } from './CrashBoundary';
import { loadLazyScreens } from './lazy';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { STACK_ROUTES, type StackName, type StackParams } from './routes';
import { STACK_SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.accent, background: color.page },
};

const STACK_ENTRIES = Object.entries(STACK_SCREENS) as [StackName, ComponentType][];

/** Work that lasts as long as the sign-in. It is apart, so that it never re-renders the navigator. */
function BackgroundWork(): null {
  useLiveUpdates();
  useAlerts();
  useOutboxSender();
  const online = useOnline();
  // Fetched ahead, so that every screen opens at once, and opens offline too.
  useEffect(() => afterFirstScreen(() => void loadLazyScreens().catch(() => undefined)), [online]);
  return null;
}

export function SignedInApp(): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: (options, route) => `${options?.title ?? route?.name} · Quotation Admin` }}
    >
      <BackgroundWork />
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...STACK_COVERING }}
        screenLayout={({ children, navigation }) => (
          <HiddenWhenCovered>
            <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
              {children}
            </CrashBoundary>
          </HiddenWhenCovered>
        )}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {STACK_ENTRIES.map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ title: STACK_ROUTES[name].title }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
