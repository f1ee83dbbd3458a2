import type { IssuedKey, PartnerKey } from '@rqa/domain/schemas/directory';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWrite, type ActionLink, type Write } from '@/hooks/actions/useWrite';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { editQuery, refreshQueries } from '@/hooks/cache/recordCache';
import {
  fetchPartnerKeys,
  issuePartnerKey,
  revokePartnerKey,
  type SiteDirectory,
} from '@/services/api/directory';
import { createSignal } from '@/utils/signal';

/** The store or unit that has the keys. */
export interface KeyOwner {
  type: SiteDirectory;
  id: string;
  name: string;
}

export interface NewKeyDetails {
  owner: KeyOwner;
  issued: IssuedKey;
}

/** The answer holds the secret, and so goes straight to its sheet and never into the cache. */
export const keyIssued = createSignal<NewKeyDetails>();

const keysOf = ({ type, id }: KeyOwner) => cacheKeys[type].keys(id);

export function usePartnerKeys(owner: KeyOwner): UseQueryResult<PartnerKey[]> {
  return useQuery({
    queryKey: keysOf(owner),
    queryFn: ({ signal }) => fetchPartnerKeys(owner.type, owner.id, signal),
    staleTime: 0,
  });
}

/** Takes the label. */
export function useKeyIssuing(owner: KeyOwner, link: ActionLink): Write<string> {
  return useWrite({
    ...link,
    subject: owner,
    label: 'New key',
    unsettleable: true,
    send: (label: string) => issuePartnerKey(owner.type, owner.id, label),
    onSaved(issued) {
      keyIssued.send({ owner, issued });
      refreshQueries(keysOf(owner));
    },
  });
}

export function useKeyRevocation(owner: KeyOwner, keyId: string, link: ActionLink): Write<void> {
  return useWrite({
    ...link,
    subject: owner,
    label: 'Revocation',
    send: (_nothing: void, key) => revokePartnerKey(keyId, key),
    onSaved: (revoked) =>
      editQuery<PartnerKey[]>(keysOf(owner), (keys) =>
        keys.map((each) => (each.id === keyId ? revoked : each)),
      ),
  });
}
