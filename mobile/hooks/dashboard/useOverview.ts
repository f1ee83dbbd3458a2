import type { Dashboard } from '@rqa/domain/schemas/overview';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { fetchFigures } from '@/services/api/dashboard';
import { toListParams, type ListChoices } from '@/store/filters';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useToday } from '@/hooks/device/useClock';
import { useInView } from '@/hooks/device/useInView';

export function figuresQuery(choices: ListChoices): UseQueryOptions<Dashboard> {
  const params = toListParams(choices);
  return {
    queryKey: cacheKeys.dashboard.figures(params),
    queryFn: ({ signal }) => fetchFigures(params, signal),
  };
}

/** Behind another screen it neither refetches nor re-renders; it catches up on return. */
export function useFigures(choices: ListChoices): UseQueryResult<Dashboard> {
  const today = useToday();
  const countedOn = useRef(today);
  // Orders fall overdue at midnight, and no event says so.
  useEffect(() => {
    if (countedOn.current !== today) refreshQueries(cacheKeys.dashboard.all);
    countedOn.current = today;
  }, [today]);

  return useQuery({ ...figuresQuery(choices), subscribed: useInView() });
}
