import type { IssuedKey, PartnerKey } from '@rqa/domain/schemas/directory';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchPartnerKeys,
  issuePartnerKey,
  revokePartnerKey,
  type SiteDirectory,
} from '@/services/api/directory';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useAction, type Action } from '@/hooks/actions/useAction';

interface PartnerKeys {
  keys: UseQueryResult<PartnerKey[]>;
  /** Takes the label. Its answer holds the secret, and so is never cached. */
  issue: Action<string, IssuedKey>;
  /** Takes the key's id. */
  revoke: Action<string, PartnerKey>;
}

export function usePartnerKeys(directory: SiteDirectory, siteId: string): PartnerKeys {
  const queryKey = cacheKeys[directory].keys(siteId);
  const refresh = (): void => refreshQueries(queryKey);
  return {
    keys: useQuery({
      queryKey,
      queryFn: ({ signal }) => fetchPartnerKeys(directory, siteId, signal),
      staleTime: 0,
    }),
    issue: useAction({
      send: (label: string) => issuePartnerKey(directory, siteId, label),
      repeatable: false,
      onDone: refresh,
      // After a lost reply the key exists, and the list lets it be revoked.
      onFailure: refresh,
    }),
    revoke: useAction({ send: revokePartnerKey, onDone: refresh }),
  };
}
