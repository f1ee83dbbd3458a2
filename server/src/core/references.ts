import { dateIn } from '@rqa/domain/calendar';
import type { Context } from './context.ts';
import type { Writing } from './write.ts';

const LETTERS = ['Q', 'O'] as const;
type Letter = (typeof LETTERS)[number];

async function advanceCounter(tx: Writing<Context>, letter: Letter, by: number): Promise<string> {
  const prefix = `${letter}-${dateIn(tx.timeZone, tx.now()).slice(0, 4)}`;
  const { last } = await tx.db
    .insertInto('referenceCounters')
    .values({ prefix, last: by })
    .onConflict((conflict) =>
      conflict.column('prefix').doUpdateSet((row) => ({ last: row('referenceCounters.last', '+', by) })),
    )
    .returning('last')
    .executeTakeFirstOrThrow();
  return `${prefix}-${String(last).padStart(5, '0')}`;
}

/** The year's next reference, such as Q-2027-00001. A transaction that fails leaves no gap. */
export function nextReference(tx: Writing<Context>, letter: Letter): Promise<string> {
  return advanceCounter(tx, letter, 1);
}

/** Leaves this many of the year's references unused, for quotations and for orders. */
export async function skipReferences(tx: Writing<Context>, count: number): Promise<void> {
  for (const letter of LETTERS) await advanceCounter(tx, letter, count);
}
