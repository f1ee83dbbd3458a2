import { sql } from 'kysely';
import { prepared, type Placeholders } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import type { Context } from './context.ts';
import { DAY } from './durations.ts';

const KEY_LIFETIME = DAY;

const insertAnswer = prepared(
  (db, { expiredAt, ...stored }: Placeholders<Tables['keptAnswers'] & { expiredAt: number }>) =>
    db
      .insertInto('keptAnswers')
      .values(stored)
      .onConflict((conflict) =>
        conflict.column('retryKey').doUpdateSet({
          // An answer that has not expired makes this null, which the table refuses.
          answer: sql`case when "keptAnswers"."createdAt" <= ${expiredAt} then excluded."answer" end`,
          createdAt: stored.createdAt,
        }),
      ),
);

/** Fails the transaction if an answer is already stored under this key. */
export async function storeAnswer({ db, now }: Context, key: string, result: unknown): Promise<void> {
  const answer = JSON.stringify(result ?? null);
  await insertAnswer(db, {
    retryKey: key,
    answer,
    createdAt: now(),
    expiredAt: now() - KEY_LIFETIME,
  });
}

export async function storedAnswer({ db, now }: Context, key: string): Promise<string | undefined> {
  const stored = await db
    .selectFrom('keptAnswers')
    .select('answer')
    .where('retryKey', '=', key)
    .where('createdAt', '>', now() - KEY_LIFETIME)
    .executeTakeFirst();
  return stored?.answer;
}

export async function expireIdempotencyKeys({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('keptAnswers')
    .where('createdAt', '<=', now() - KEY_LIFETIME)
    .execute();
}
