import type { Store, Unit } from '@rqa/domain/schemas/directory';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAllStores } from '@/services/api/stores';
import { fetchAllUnits } from '@/services/api/units';

import { cacheKeys } from './cacheKeys';

export function useAllStores(enabled = true): UseQueryResult<Store[]> {
  return useQuery({
    queryKey: cacheKeys.stores.every,
    queryFn: ({ signal }) => fetchAllStores(signal),
    enabled,
  });
}

export function useAllUnits(enabled = true): UseQueryResult<Unit[]> {
  return useQuery({
    queryKey: cacheKeys.units.every,
    queryFn: ({ signal }) => fetchAllUnits(signal),
    enabled,
  });
}
