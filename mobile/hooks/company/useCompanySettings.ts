import type { AccessReview, TimeZoneChoices } from '@rqa/domain/schemas/company';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWrite, type ActionLink, type Write } from '@/hooks/actions/useWrite';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import {
  fetchAccessReview,
  fetchTimeZones,
  postAccessConfirmation,
  postTimeZone,
} from '@/services/api/company';
import { checkAccess } from '@/store/sessionLifecycle';

export const COMPANY = { type: 'company', id: 'company', name: 'Company' } as const;

function useCompanyWrite<Input>(
  label: string,
  post: (input: Input, key: string) => Promise<unknown>,
  link: ActionLink,
): Write<Input> {
  const showLatest = (): void => {
    checkAccess();
    refreshQueries(cacheKeys.company.all);
  };
  return useWrite({
    ...link,
    subject: { ...COMPANY, part: label },
    label,
    send: (input: Input, key) => post(input, key).then(() => COMPANY),
    onSaved: showLatest,
    onRefused: showLatest,
  });
}

export function useTimeZones(): UseQueryResult<TimeZoneChoices> {
  return useQuery({
    queryKey: cacheKeys.company.timeZones,
    queryFn: ({ signal }) => fetchTimeZones(signal),
    meta: { transient: true },
  });
}

export function useTimeZoneChange(link: ActionLink): Write<string> {
  return useCompanyWrite('Time zone change', postTimeZone, link);
}

export function useAccessReview(): UseQueryResult<AccessReview> {
  return useQuery({
    queryKey: cacheKeys.company.access,
    queryFn: ({ signal }) => fetchAccessReview(signal),
    staleTime: 0,
    meta: { transient: true },
  });
}

/** Takes the time of the restore that was reviewed. */
export function useAccessConfirmation(link: ActionLink): Write<number | null> {
  return useCompanyWrite('Confirmation', postAccessConfirmation, link);
}
