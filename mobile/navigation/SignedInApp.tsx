import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';

import { loadLazyScript } from '@/components/shared/frames/lazy';
import { MessageBanner } from '@/components/chat/MessageBanner';
import { NewKey } from '@/components/directory/sites/NewKey';
import { color } from '@/constants/theme';
import { useSettling } from '@/hooks/actions/usePendingWrite';
import { useAlerts } from '@/hooks/notifications/useAlerts';
import { useLiveUpdates } from '@/hooks/cache/useLiveUpdates';
import { useOnline } from '@/hooks/device/useOnline';
import { useChatUpdates } from '@/hooks/chat/useChats';
import { useOutboxSender } from '@/hooks/chat/useOutbox';
import { afterFirstScreen } from '@/services/device/firstScreen';

import { HiddenWhenCovered, STACK_COVERING } from './covering';
import { CrashBoundary } from './CrashBoundary';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';
import { STACK_NAMES, STACK_SCREENS } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.accent, background: color.page },
};

/** Work that lasts as long as the sign-in. It is its own component, so that it never re-renders the navigator. */
function BackgroundWork(): null {
  useLiveUpdates();
  useAlerts();
  useChatUpdates();
  useOutboxSender();
  useSettling();
  const online = useOnline();
  // Fetched ahead, so that every screen opens at once, and opens offline too.
  useEffect(() => afterFirstScreen(() => void loadLazyScript().catch(() => undefined)), [online]);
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
        {STACK_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={STACK_SCREENS[name].component as ComponentType}
            options={{ title: STACK_SCREENS[name].title }}
          />
        ))}
      </Stack.Navigator>
      <MessageBanner />
      <NewKey />
    </NavigationContainer>
  );
}
