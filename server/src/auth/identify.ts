import type { AdminCaller, Caller, PartnerCaller } from '../core/caller.ts';
import type { Context } from '../core/context.ts';
import { accessDisabled, Refusal, signInRequired } from '../core/errors.ts';
import { sha256 } from '../core/ids.ts';
import { reusable } from '../db/reusable.ts';
import { signInIdOf } from './access-tokens.ts';

export const KEY_PREFIX = 'rqa_';

const findSignIn = reusable((db, { signInId }: { signInId: string }) =>
  db
    .selectFrom('signIns')
    .innerJoin('admins', 'admins.id', 'signIns.adminId')
    .select(['admins.id', 'name', 'email', 'role', 'active'])
    .where('signIns.id', '=', signInId),
);

async function adminOfSignIn({ db }: Context, signInId: string): Promise<AdminCaller> {
  const [admin] = (await findSignIn(db, { signInId })).rows;
  if (!admin) throw signInRequired();
  const { active, ...profile } = admin;
  if (!active) throw accessDisabled();
  return { kind: 'admin', ...profile, signInId };
}

async function partnerOfKey({ db }: Context, column: 'id' | 'hash', value: string): Promise<PartnerCaller> {
  const partner = await db
    .selectFrom('partnerKeys')
    .select(['partyKind as kind', 'id', 'label as name', 'partyId'])
    .where(column, '=', value)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!partner) throw new Refusal(401, 'unauthenticated', 'This key is unknown or has been revoked');
  return partner;
}

/** Reads the account or key from the database each time, so that a change of access holds from the next call. */
export async function identify(context: Context, token: string): Promise<Caller> {
  return token.startsWith(KEY_PREFIX)
    ? partnerOfKey(context, 'hash', sha256(token))
    : adminOfSignIn(context, await signInIdOf(context, token));
}

/** The same check for a socket, which may outlive the access token that opened it. */
export function recheck(context: Context, caller: Caller): Promise<Caller> {
  return caller.kind === 'admin'
    ? adminOfSignIn(context, caller.signInId)
    : partnerOfKey(context, 'id', caller.id);
}
