import { compareRevisions, emptyRevisionProblem } from '@rqa/domain/comparison';
import { quoteActionProblem, revisingAction } from '@rqa/domain/quotation-actions';
import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { QuotationDetail, RevisionBody } from '@rqa/domain/schemas/quotations';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { invalidFields, refuseIf } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { changeQuotation, lockForMove, lockQuotation, moveQuotation } from './moves.ts';
import { rememberPrices } from './past-prices.ts';
import { appendRevision, currentRevisionOf, priceNextRevision, revisionColumns } from './revisions.ts';

type AdminCall = Call<AdminCaller>;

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

/** While the store still has the last revision, this amends it with a further one. */
export function reviseQuotation(call: AdminCall, id: string, body: RevisionBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockQuotation(tx, id, body.updatedAt);
    const action = revisingAction(locked);
    refuseIf(quoteActionProblem(locked, action));
    const current = await currentRevisionOf(tx, locked);
    const { lines, requestedDate = current.requestedDate, note = '' } = body;
    const content = await priceNextRevision(tx, locked, current, { ...current, lines, requestedDate });
    const problem = emptyRevisionProblem(compareRevisions(current, content), note);
    if (problem) throw invalidFields({ note: problem });

    const number = current.number + 1;
    await appendRevision(tx, { quotationId: id, number }, content, note);
    const changes = {
      ...revisionColumns(number, content, tx.now()),
      resubmitted: 0 as const,
      tookNumbers: null,
    };
    return action === 'amend'
      ? changeQuotation(tx, locked, action, changes, note)
      : moveQuotation(tx, locked, action, { changes, note });
  });
}
