import type { Dashboard } from '@rqa/domain/schemas/overview';

import { apiGet } from './client';
import type { ListParams } from './paging';

export function fetchFigures(params: ListParams, signal?: AbortSignal): Promise<Dashboard> {
  return apiGet('/dashboard', params, signal);
}
