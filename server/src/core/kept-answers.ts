import { sql } from 'kysely';
import { preparedWrite } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import type { Context } from './context.ts';
import { DAY } from './durations.ts';

const KEPT_FOR = DAY;

const insertAnswer = preparedWrite(
  (db, { expiredAt, ...kept }: Tables['keptAnswers'] & { expiredAt: number }) =>
    db
      .insertInto('keptAnswers')
      .values(kept)
      .onConflict((conflict) =>
        conflict.column('retryKey').doUpdateSet({
          // An answer that has not expired makes this null, which the table refuses.
          answer: sql`case when "keptAnswers"."createdAt" <= ${expiredAt} then excluded."answer" end`,
          createdAt: kept.createdAt,
        }),
      ),
);

/** Fails the transaction if an answer is already kept under this key. */
export async function keepAnswer({ db, now }: Context, retryKey: string, result: unknown): Promise<void> {
  const answer = JSON.stringify(result ?? null);
  await insertAnswer(db, {
    retryKey,
    answer,
    createdAt: now(),
    expiredAt: now() - KEPT_FOR,
  });
}

export async function keptAnswer({ db, now }: Context, retryKey: string): Promise<string | undefined> {
  const kept = await db
    .selectFrom('keptAnswers')
    .select('answer')
    .where('retryKey', '=', retryKey)
    .where('createdAt', '>', now() - KEPT_FOR)
    .executeTakeFirst();
  return kept?.answer;
}

export async function forgetOldAnswers({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('keptAnswers')
    .where('createdAt', '<=', now() - KEPT_FOR)
    .execute();
}
