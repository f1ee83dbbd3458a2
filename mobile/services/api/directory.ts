import type {
  InviteBody,
  InvitedMember,
  IssuedKey,
  PartnerKey,
  StaffMember,
  Store,
  Unit,
} from '@rqa/domain/schemas/directory';

import { apiPatch, apiPath, apiPost } from './client';
import { apiAllPages } from './paging';

/** Stores, units and staff have the same routes under their own names. */
export interface Directories {
  stores: Store;
  units: Unit;
  staff: StaffMember;
}
export type DirectoryName = keyof Directories;
export type SiteDirectory = 'stores' | 'units';

export function fetchDirectory<Name extends DirectoryName>(
  name: Name,
  signal?: AbortSignal,
): Promise<Directories[Name][]> {
  return apiAllPages(`/${name}`, signal);
}

export function addToDirectory<Name extends DirectoryName>(
  name: Name,
  body: object,
  key: string,
): Promise<Directories[Name]> {
  return apiPost(`/${name}`, body, key);
}

export function editInDirectory<Name extends DirectoryName>(
  name: Name,
  id: string,
  body: object,
  key: string,
): Promise<Directories[Name]> {
  return apiPatch(apiPath`/${name}/${id}`, body, key);
}

export function inviteMember(body: InviteBody, key: string): Promise<InvitedMember> {
  return apiPost('/staff', body, key);
}

export function signOutMember(id: string, key: string): Promise<StaffMember> {
  return apiPost(apiPath`/staff/${id}/sign-out`, {}, key);
}

export function fetchPartnerKeys(
  name: SiteDirectory,
  id: string,
  signal?: AbortSignal,
): Promise<PartnerKey[]> {
  return apiAllPages(apiPath`/${name}/${id}/keys`, signal);
}

export function issuePartnerKey(name: SiteDirectory, id: string, label: string): Promise<IssuedKey> {
  return apiPost(apiPath`/${name}/${id}/keys`, { label });
}

export function revokePartnerKey(id: string, key: string): Promise<PartnerKey> {
  return apiPost(apiPath`/keys/${id}/revoke`, {}, key);
}
