import type { Store } from '@rqa/domain/schemas/directory';

import { apiAllPages } from './paging';

export function fetchAllStores(signal?: AbortSignal): Promise<Store[]> {
  return apiAllPages('/stores', signal);
}
