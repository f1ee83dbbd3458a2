import { quoteActionProblem, type QuoteAction } from '@rqa/domain/quotation-actions';
import { QUOTE_MOVES, type QuoteMove, type QuoteStatus } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { Updateable } from 'kysely';
import { reportChange, type Change } from '../core/changes.ts';
import { notFound, refuseIf } from '../core/errors.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import type { Writing } from '../core/write.ts';
import type { Tables } from '../db/tables/index.ts';
import type { StoreRow } from '../db/tables/people.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';
import { lockStoreShared } from '../stores/stores.ts';
import { maySeeQuotation, readQuotation } from './detail.ts';
import { queueChange } from './queue.ts';
import { statusOf } from './stored-status.ts';
import { listRowOf } from './summaries.ts';

export type LockedQuotation = QuotationRow & { status: QuoteStatus };
type Changes = Updateable<Tables['quotations']>;

/** Answers 404 unless the caller may see it, then 409 if `updatedAt` is given and stale. */
export async function lockQuotation(tx: Writing, id: string, updatedAt?: number): Promise<LockedQuotation> {
  const visible = (row: QuotationRow): boolean => maySeeQuotation(tx.caller, row);
  const locked = await lockRecord(tx, 'quotations', id, { updatedAt, visible });
  return { ...locked, status: statusOf(locked.status) };
}

/** Also answers 422 if the quotation does not take this action. */
export async function lockForMove(
  tx: Writing,
  id: string,
  updatedAt: number,
  action: QuoteAction,
): Promise<LockedQuotation> {
  const locked = await lockQuotation(tx, id, updatedAt);
  refuseIf(quoteActionProblem(locked, action));
  return locked;
}

/** Call it before locking the quotation itself. */
export async function lockStoreOf(tx: Writing, quotationId: string): Promise<StoreRow> {
  const owner = await tx.db
    .selectFrom('quotations')
    .select('storeId')
    .where('id', '=', quotationId)
    .executeTakeFirst();
  if (!owner) throw notFound('quotation');
  return lockStoreShared(tx, owner.storeId);
}

/** Audits and announces what was just done to a quotation, and reads it as it now stands. */
export async function reportQuotation(
  tx: Writing,
  id: string,
  change: Pick<Change, 'action' | 'note' | 'audited'> & { from: QuoteStatus | null },
): Promise<QuotationDetail> {
  const quotation = await readQuotation(tx, id);
  quotation.timeline.push(
    await reportChange(tx, { subjectType: 'quotation', row: listRowOf(quotation), ...change }),
  );
  return quotation;
}

/** Saves the changes and reports them under this action. */
export async function changeQuotation(
  tx: Writing,
  locked: LockedQuotation,
  action: QuoteAction,
  changes: Changes,
  note?: string,
): Promise<QuotationDetail> {
  await saveRecord(tx, 'quotations', locked, changes);
  return reportQuotation(tx, locked.id, {
    action: `quotation.${action}`,
    from: locked.status,
    note: note || null,
  });
}

/** The one way in which a quotation's status changes. */
export function moveQuotation(
  tx: Writing,
  locked: LockedQuotation,
  move: QuoteMove,
  { changes, note }: { changes?: Changes; note?: string } = {},
): Promise<QuotationDetail> {
  const status = QUOTE_MOVES[move].to;
  const decided = (move === 'approve' || move === 'reject') && { decidedAt: tx.now() };
  const moved = { ...changes, ...decided, ...queueChange(locked, status, tx.now()), status };
  return changeQuotation(tx, locked, move, moved, note);
}
