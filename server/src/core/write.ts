import { transact } from '../db/transaction.ts';
import { findFirstAttempt, storeKey, type Idempotency } from '../idempotency/keys.ts';
import type { Call, Context } from './context.ts';

/** The context inside a transaction: `db` is its handle, and `now()` stands still. */
export type Writing<Outer extends Context = Call> = Outer & {
  /** Runs once the transaction has committed, and never if it fails. For socket events. */
  afterCommit: (effect: () => void) => void;
};

/**
 * Runs a use case in one transaction. What `work` returns is the answer.
 *
 * A repeat with the same idempotency key always fails, on the use case's own checks or on storing its key. It is
 * rolled back and answers with its record as that now stands. Since the first locks its rows until it commits,
 * this is also right when both arrive at once, and a first attempt pays for no look-up.
 */
export async function write<Outer extends Context & { idempotency?: Idempotency | null }, Answer>(
  outer: Outer,
  work: (tx: Writing<Outer>) => Promise<Answer>,
): Promise<Answer> {
  const { idempotency } = outer;
  const effects: (() => void)[] = [];
  let answer: Answer;
  try {
    answer = await transact(outer.db, async (db) => {
      const now = outer.now();
      const tx: Writing<Outer> = { ...outer, db, now: () => now, afterCommit: (run) => effects.push(run) };
      const result = await work(tx);
      if (idempotency) await storeKey(tx, idempotency, result);
      return result;
    });
  } catch (error) {
    const first = idempotency && (await findFirstAttempt(outer, idempotency));
    if (!first) throw error;
    return (await idempotency.reread(first.recordId ?? '')) as Answer;
  }
  for (const effect of effects) effect();
  return answer;
}
