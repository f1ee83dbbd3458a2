import type { AdminRole } from '@rqa/domain/roles';
import type { PartyKind } from '../db/tables/people.ts';

export interface AdminCaller {
  kind: 'admin';
  id: string;
  name: string;
  email: string;
  role: AdminRole;
  signInId: string;
}

/** A store's or unit's tool. `id` and `name` are those of its key; `partyId` is the store or unit. */
export interface PartnerCaller {
  kind: PartyKind;
  id: string;
  name: string;
  partyId: string;
}

export type Caller = AdminCaller | PartnerCaller;

/** Who may use a route or socket event, and what its handler then knows of the caller. */
export interface CallerByAccess {
  public: null;
  admin: AdminCaller;
  super_admin: AdminCaller;
  store: PartnerCaller;
  unit: PartnerCaller;
  partner: PartnerCaller;
  admin_or_partner: Caller;
}
export type Access = keyof CallerByAccess;

export const ACCESS_RULES: Record<Access, { who: string; admits: (caller: Caller) => boolean }> = {
  public: { who: 'anyone', admits: () => true },
  admin: { who: 'an admin', admits: (caller) => caller.kind === 'admin' },
  super_admin: {
    who: 'a super admin',
    admits: (caller) => caller.kind === 'admin' && caller.role === 'super_admin',
  },
  store: { who: "a store's key", admits: (caller) => caller.kind === 'store' },
  unit: { who: "a unit's key", admits: (caller) => caller.kind === 'unit' },
  partner: { who: "a store's or unit's key", admits: (caller) => caller.kind !== 'admin' },
  admin_or_partner: { who: "an admin, or a store's or unit's key", admits: () => true },
};
