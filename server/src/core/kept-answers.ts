import type { Context } from './context.ts';
import { DAY } from './durations.ts';

const KEPT_FOR = DAY;

/** Throws if an answer is already kept under this key. */
export async function keepAnswer({ db, now }: Context, retryKey: string, result: unknown): Promise<void> {
  await db
    .insertInto('keptAnswers')
    .values({ retryKey, answer: JSON.stringify(result ?? null), createdAt: now() })
    .onConflict((conflict) =>
      conflict
        .column('retryKey')
        .doUpdateSet((row) => ({
          answer: row.ref('excluded.answer'),
          createdAt: row.ref('excluded.createdAt'),
        }))
        .where('keptAnswers.createdAt', '<=', now() - KEPT_FOR),
    )
    .returning('createdAt')
    .executeTakeFirstOrThrow();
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
