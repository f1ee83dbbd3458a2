import { sql } from 'kysely';
import { batchedPer } from '../core/batches.ts';
import type { AdminCaller, Caller, PartnerCaller } from '../core/caller.ts';
import type { Context } from '../core/context.ts';
import { accessDisabled, Refusal, signInRequired } from '../core/errors.ts';
import { sha256 } from '../core/ids.ts';
import type { Db } from '../db/connection.ts';
import { asList, isInList } from '../db/expressions.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import { signInIdOf } from './access-tokens.ts';

export const KEY_PREFIX = 'rqa_';

const findSignIns = prepared((db, { ids }: Placeholders<{ ids: unknown }>) =>
  db
    .selectFrom('signIns')
    .innerJoin('admins', 'admins.id', 'signIns.adminId')
    .select(['signIns.id as signInId', 'admins.id', 'name', 'email', 'role', 'active'])
    .where(isInList(db, 'signIns.id', ids, 'text')),
);

/** Every request asks this, so those that arrive together share one query. */
const signInWithId = batchedPer(async (db: Db, ids: readonly string[]) => {
  const { rows } = await findSignIns(db, { ids: asList(db, [...new Set(ids)]) });
  const byId = new Map(rows.map((row) => [row.signInId, row]));
  return ids.map((id) => byId.get(id));
});

async function adminOfSignIn({ db }: Context, signInId: string): Promise<AdminCaller> {
  const admin = await signInWithId(db, signInId);
  if (!admin) throw signInRequired();
  const { id, name, email, role, active } = admin;
  if (!active) throw accessDisabled();
  return { kind: 'admin', id, name, email, role, signInId };
}

const findKey = prepared((db, { id, hash }: Placeholders<{ id?: string; hash?: string }>) =>
  db
    .selectFrom('partnerKeys')
    .select(['partyKind as kind', 'id', 'label as name', 'partyId'])
    .where(id ? sql<boolean>`"id" = ${id}` : sql<boolean>`"hash" = ${hash}`)
    .where('revokedAt', 'is', null),
);

async function partnerOfKey({ db }: Context, key: { id: string } | { hash: string }): Promise<PartnerCaller> {
  const [partner] = (await findKey(db, key)).rows;
  if (!partner) throw new Refusal(401, 'unauthenticated', 'This key is unknown or has been revoked');
  return partner;
}

/** Reads the account or key from the database each time, so that a change of access holds from the next call. */
export async function identify(context: Context, token: string): Promise<Caller> {
  return token.startsWith(KEY_PREFIX)
    ? partnerOfKey(context, { hash: sha256(token) })
    : adminOfSignIn(context, await signInIdOf(context, token));
}

/** The same check for a socket, which may outlive the access token that opened it. */
export function recheck(context: Context, caller: Caller): Promise<Caller> {
  return caller.kind === 'admin'
    ? adminOfSignIn(context, caller.signInId)
    : partnerOfKey(context, { id: caller.id });
}
