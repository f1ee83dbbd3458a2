import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { Providers } from '@/navigation/Providers';

import { signInAs } from './session';

const Stack = createNativeStackNavigator();

function AsAScreen({ children }: { children: ReactNode }) {
  return (
    <Providers>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
}

/** Signs in, then renders as a screen of the app, with its real store, cache and toasts. */
export async function renderSignedIn(element: ReactElement) {
  await signInAs();
  return render(element, { wrapper: AsAScreen });
}

export async function renderHookSignedIn<Result>(hook: () => Result) {
  await signInAs();
  return renderHook(hook, { wrapper: AsAScreen });
}
