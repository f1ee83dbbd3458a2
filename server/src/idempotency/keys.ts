import type { SettleBody, Settlement } from '@rqa/domain/schemas/idempotency';
import type { Caller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { DAY } from '../core/durations.ts';
import { Refusal } from '../core/errors.ts';
import { sha256 } from '../core/ids.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import { transact } from '../db/transaction.ts';

const KEY_LIFETIME = 30 * DAY;

/** A write's Idempotency-Key. */
export interface Idempotency {
  /** A hash of the key and its caller, since a request to settle the key gives nothing else. */
  keyHash: string;
  /** A hash of the key, the caller, the route and the body. Only a request with the same hash is a repeat. */
  requestHash: string;
  /** Reads the record that a repeat answers with. */
  reread: (recordId: string) => Promise<unknown>;
}

export const hashOfKey = (key: unknown, caller: Caller): string => sha256(JSON.stringify([key, caller.id]));

const insertKey = prepared((db, row: Placeholders<Tables['idempotencyKeys']>) =>
  db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.column('keyHash').doNothing()),
);

function findKey({ db }: Context, keyHash: string): Promise<Tables['idempotencyKeys'] | undefined> {
  return db.selectFrom('idempotencyKeys').selectAll().where('keyHash', '=', keyHash).executeTakeFirst();
}

export async function refuseIfCancelled(context: Context, { keyHash }: Idempotency): Promise<void> {
  if ((await findKey(context, keyHash))?.requestHash !== null) return;
  throw new Refusal(422, 'settled', 'This Idempotency-Key was settled as never done. Use a new one.');
}

/** Marks the key as used, in the write's transaction. Throws for a repeat, and for a cancelled key. */
export async function storeKey(tx: Context, idempotency: Idempotency, answer: unknown): Promise<void> {
  const { keyHash, requestHash } = idempotency;
  const row = {
    requestHash,
    recordId: (answer as { id?: string } | undefined)?.id ?? null,
    createdAt: tx.now(),
  };
  const { numAffectedRows } = await insertKey(tx.db, { ...row, keyHash });
  if (numAffectedRows) return;
  await refuseIfCancelled(tx, idempotency);
  // The key has been used. With another route or body this is a write of its own; a repeat fails here.
  await insertKey(tx.db, { ...row, keyHash: null });
}

/** The first attempt of this request, if it succeeded. */
export function findFirstAttempt(
  { db }: Context,
  { requestHash }: Idempotency,
): Promise<{ recordId: string | null } | undefined> {
  return db
    .selectFrom('idempotencyKeys')
    .select('recordId')
    .where('requestHash', '=', requestHash)
    .executeTakeFirst();
}

/**
 * Says whether the caller's write with this key was done, and cancels the key if it was not. The write and this
 * insert the same unique value, so whichever commits first decides.
 */
export async function settleKey(call: Call, { key, ageMs }: SettleBody): Promise<Settlement> {
  const keyHash = hashOfKey(key, call.caller);
  const now = call.now();
  const found = await transact(call.db, async (db) => {
    await insertKey(db, { keyHash, requestHash: null, recordId: null, createdAt: now });
    return findKey({ ...call, db }, keyHash);
  });
  if (found?.requestHash) return { outcome: 'done', recordId: found.recordId };
  // The key of a write from before this moment may have been stored and since lost.
  const horizon = Math.max(now - KEY_LIFETIME, call.company.restoredAt ?? 0);
  return { outcome: now - ageMs > horizon ? 'never' : 'unknown', recordId: null };
}

export async function expireIdempotencyKeys({ db, now }: Context): Promise<void> {
  await transact(db, (trx) =>
    trx
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<=', now() - KEY_LIFETIME)
      .execute(),
  );
}
