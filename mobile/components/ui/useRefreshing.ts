import { useState } from 'react';

/** Tracks a refresh that the user asked for, so that background refetches show no spinner. */
export function useRefreshing(reload?: () => Promise<unknown>): { refreshing: boolean; refresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    if (!reload) return;
    setRefreshing(true);
    void reload().finally(() => setRefreshing(false));
  };
  return { refreshing, refresh };
}
