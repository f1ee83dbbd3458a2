import type { DirectoryChange } from '@rqa/domain/schemas/events';

import { appStore } from '@/store/appStore';
import { checkAccess } from '@/store/sessionLifecycle';

import { cacheKeys } from './cacheKeys';
import { refreshQueries } from './recordCache';

/** Refreshes whatever shows this store, unit or admin. */
export function showEntryChange({ directory, id, added }: DirectoryChange): void {
  refreshQueries(cacheKeys[directory].all);
  if (directory === 'staff') {
    if (id === appStore.getState().session.admin?.id) checkAccess();
    return;
  }
  // Quotations and orders show their store's and unit's names and required documents, and the units that can take them.
  if (!added || directory === 'units') refreshQueries(cacheKeys.orders.all);
  if (!added) for (const { all } of [cacheKeys.quotations, cacheKeys.dashboard]) refreshQueries(all);
}
