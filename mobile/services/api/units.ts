import type { Unit } from '@rqa/domain/schemas/directory';

import { apiAllPages } from './paging';

export function fetchAllUnits(signal?: AbortSignal): Promise<Unit[]> {
  return apiAllPages('/units', signal);
}
