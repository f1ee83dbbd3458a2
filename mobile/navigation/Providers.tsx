import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { provideLazyScript } from '@/components/shared/frames/lazy';
import { ToastHost } from '@/components/shared/frames/ToastHost';
import { queryClient } from '@/config/queryClient';
import { appStore } from '@/store/appStore';

provideLazyScript(() => import('./lazyScreens'));

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <StoreProvider store={appStore}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          {children}
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
