import { QUOTE_MOVES, quoteMoveProblem, type QuoteMove } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { Updateable } from 'kysely';
import { reportChange, type Change } from '../core/changes.ts';
import { refuseIf } from '../core/errors.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import type { Writing } from '../core/write.ts';
import type { Tables } from '../db/tables/index.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';
import { maySeeQuotation, readQuotation } from './detail.ts';
import { queueChange } from './queue.ts';
import { listRowOf } from './summaries.ts';

/** Holds a quotation for a move: 404 unless the caller may see it, 409 if stale, 422 if its status forbids it. */
export async function lockForMove(
  tx: Writing,
  id: string,
  updatedAt: number,
  move: QuoteMove,
): Promise<QuotationRow> {
  const visible = (row: QuotationRow): boolean => maySeeQuotation(tx.caller, row);
  const locked = await lockRecord(tx, 'quotations', id, { updatedAt, visible });
  refuseIf(quoteMoveProblem(locked.status, move));
  return locked;
}

/** Audits and announces what was just done to a quotation, and reads it as it now stands. */
export async function reportQuotation(
  tx: Writing,
  id: string,
  change: Pick<Change, 'action' | 'note' | 'audited'> & { from: QuotationRow['status'] | null },
): Promise<QuotationDetail> {
  const quotation = await readQuotation(tx, id);
  quotation.timeline.push(
    await reportChange(tx, { subjectType: 'quotation', row: listRowOf(quotation), ...change }),
  );
  return quotation;
}

/** The one way in which a quotation's status changes. */
export async function moveQuotation(
  tx: Writing,
  locked: QuotationRow,
  move: QuoteMove,
  { changes, note }: { changes?: Updateable<Tables['quotations']>; note?: string } = {},
): Promise<QuotationDetail> {
  const status = QUOTE_MOVES[move].to;
  await saveRecord(tx, 'quotations', locked, {
    ...changes,
    ...queueChange(locked, status, tx.now()),
    status,
  });
  return reportQuotation(tx, locked.id, {
    action: `quotation.${move}`,
    from: locked.status,
    note: note || null,
  });
}
