import { transact } from '../db/transaction.ts';
import type { Call, Context } from './context.ts';
import { storeAnswer, storedAnswer } from './idempotency.ts';

/** The context inside a transaction: `db` is its handle, and `now()` stands still. */
export type Writing<Outer extends Context = Call> = Outer & {
  /** Runs once the transaction has committed, and never if it fails. For socket events. */
  afterCommit: (effect: () => void) => void;
};

/**
 * Runs a use case in one transaction. What `work` returns is the answer, and must be plain JSON.
 *
 * A repeat with the same idempotency key always fails, on the use case's own checks or on storing its answer. It is
 * rolled back and given the first answer. Since the first locks its rows until it commits, this is also right
 * when both arrive at once, and a first attempt pays for no look-up.
 */
export async function write<Outer extends Context & { idempotencyKey?: string | null }, Answer>(
  outer: Outer,
  work: (tx: Writing<Outer>) => Promise<Answer>,
): Promise<Answer> {
  const { idempotencyKey } = outer;
  const effects: (() => void)[] = [];
  let answer: Answer;
  try {
    answer = await transact(outer.db, async (db) => {
      const now = outer.now();
      const tx: Writing<Outer> = { ...outer, db, now: () => now, afterCommit: (run) => effects.push(run) };
      const result = await work(tx);
      if (idempotencyKey) await storeAnswer(tx, idempotencyKey, result);
      return result;
    });
  } catch (error) {
    const first = idempotencyKey ? await storedAnswer(outer, idempotencyKey) : undefined;
    if (first === undefined) throw error;
    return JSON.parse(first) as Answer;
  }
  for (const effect of effects) effect();
  return answer;
}
