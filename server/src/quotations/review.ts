import { compareRevisions, emptyRevisionProblem } from '@rqa/domain/comparison';
import { quoteMoveProblem } from '@rqa/domain/quotation-flow';
import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { QuotationDetail, RevisionBody } from '@rqa/domain/schemas/quotations';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { invalidFields } from '../core/errors.ts';
import { lockRecord } from '../core/records.ts';
import { write } from '../core/write.ts';
import { readQuotation } from './detail.ts';
import { lockForMove, moveQuotation } from './moves.ts';
import { rememberPrices } from './past-prices.ts';
import { appendRevision, currentRevisionOf, priceNextRevision, revisionColumns } from './revisions.ts';

type AdminCall = Call<AdminCaller>;

/** Starts the review of a submitted quotation. In any other status it changes nothing. */
export function openQuotation(call: AdminCall, id: string): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockRecord(tx, 'quotations', id);
    if (quoteMoveProblem(locked.status, 'open')) return readQuotation(tx, id);
    return moveQuotation(tx, locked, 'open', { changes: { reviewerId: tx.caller.id } });
  });
}

export function approveQuotation(call: AdminCall, id: string, body: LoadedVersion): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'approve');
    const approved = await moveQuotation(tx, locked, 'approve');
    await rememberPrices(tx, approved);
    return approved;
  });
}

export function rejectQuotation(call: AdminCall, id: string, body: ReasonBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'reject');
    return moveQuotation(tx, locked, 'reject', { changes: { rejectReason: body.reason }, note: body.reason });
  });
}

export function reviseQuotation(call: AdminCall, id: string, body: RevisionBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'revise');
    const current = await currentRevisionOf(tx, locked);
    const { lines, requestedDate = current.requestedDate, note = '' } = body;
    const content = await priceNextRevision(tx, locked, current, { ...current, lines, requestedDate });
    const problem = emptyRevisionProblem(compareRevisions(current, content), note);
    if (problem) throw invalidFields({ note: problem });

    const number = current.number + 1;
    await appendRevision(tx, { quotationId: id, number }, content, note);
    const changes = { ...revisionColumns(number, content), resubmitted: 0 as const };
    return moveQuotation(tx, locked, 'revise', { changes, note });
  });
}
