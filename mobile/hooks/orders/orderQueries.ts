import type { EligibleUnit, OrderDetail } from '@rqa/domain/schemas/orders';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchEligibleUnits, fetchOrder } from '@/services/api/orders';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useServerEvent } from '@/hooks/cache/useServerEvent';

export function useOrderDetail(id: string): UseQueryResult<OrderDetail> {
  return useQuery({ queryKey: cacheKeys.orders.detail(id), queryFn: () => fetchOrder(id) });
}

/** The units that can take the order. Their loads follow every other order's changes. */
export function useEligibleUnits(id: string): UseQueryResult<EligibleUnit[]> {
  const queryKey = cacheKeys.orders.eligibleUnits(id);
  const follow = ({ subjectType }: { subjectType: string }): void => {
    if (subjectType === 'order') refreshQueries(queryKey);
  };
  useServerEvent('status:changed', follow);
  useServerEvent('record:changed', follow);
  return useQuery({ queryKey, queryFn: ({ signal }) => fetchEligibleUnits(id, signal), staleTime: 0 });
}
