import { queryClient } from '@/config/queryClient';
import { fetchHealth } from '@/services/api/auth';

const APP_STARTED_AT = Date.now();

/** Whether a query's data came from the offline cache, and has not been fetched since the app started. */
export function isRestored({ dataUpdatedAt }: { dataUpdatedAt: number }): boolean {
  return dataUpdatedAt > 0 && dataUpdatedAt < APP_STARTED_AT;
}

/**
 * For a screen that has crashed, perhaps on a bad cache entry: drops what came from the offline cache, once the
 * server is known to be there to replace it. The result says whether anything was dropped.
 */
export async function dropRestoredData(): Promise<boolean> {
  const restored = () => queryClient.getQueryCache().findAll({ predicate: ({ state }) => isRestored(state) });
  if (
    restored().length === 0 ||
    !(await fetchHealth().then(
      () => true,
      () => false,
    ))
  )
    return false;
  for (const { queryKey } of restored()) void queryClient.resetQueries({ queryKey, exact: true });
  return true;
}
