import { dateIn } from '@rqa/domain/calendar';
import type { Context } from './context.ts';
import type { Writing } from './write.ts';

/** The year's next reference, such as Q-2027-00001. A transaction that fails leaves no gap. */
export async function nextReference(tx: Writing<Context>, letter: 'Q' | 'O'): Promise<string> {
  const prefix = `${letter}-${dateIn(tx.timeZone, tx.now()).slice(0, 4)}`;
  const { last } = await tx.db
    .insertInto('referenceCounters')
    .values({ prefix, last: 1 })
    .onConflict((conflict) =>
      conflict.column('prefix').doUpdateSet((row) => ({ last: row('referenceCounters.last', '+', 1) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return `${prefix}-${String(last).padStart(5, '0')}`;
}
