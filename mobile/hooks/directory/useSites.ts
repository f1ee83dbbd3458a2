import type { Store, Unit } from '@rqa/domain/schemas/directory';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { directoryQuery } from './useDirectory';

export function useAllStores(enabled = true): UseQueryResult<Store[]> {
  return useQuery({ ...directoryQuery('stores'), enabled });
}

export function useAllUnits(enabled = true): UseQueryResult<Unit[]> {
  return useQuery({ ...directoryQuery('units'), enabled });
}
