import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { refuseIf } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { saveRecord } from '../core/records.ts';
import { write, type Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { selectDocuments } from '../documents/read.ts';
import { changeQuotation, lockForMove, lockStoreOf, reportQuotation, type LockedQuotation } from './moves.ts';
import { currentRevisionOf } from './revisions.ts';
import { closedStatus } from './stored-status.ts';
import { announceSubmission, insertQuotation } from './submission.ts';

type AdminCall = Call<AdminCaller>;

function closedColumns({ now }: Writing, { status }: LockedQuotation, closeReason: string) {
  return { status: closedStatus(status), closedAt: now(), closeReason };
}

export function closeQuotation(call: AdminCall, id: string, body: ReasonBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'close');
    return changeQuotation(tx, locked, 'close', closedColumns(tx, locked, body.reason), body.reason);
  });
}

export function reopenQuotation(call: AdminCall, id: string, body: LoadedVersion): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'reopen');
    return changeQuotation(tx, locked, 'reopen', {
      status: locked.status,
      closedAt: null,
      closeReason: null,
    });
  });
}

async function copyDocuments({ db, now }: Writing, fromId: string, quotationId: string): Promise<void> {
  const documents = await selectDocuments(db, fromId).execute();
  const pending = { quotationId, state: 'pending', rejectReason: null, updatedAt: now() } as const;
  await insertRows(
    db,
    'documents',
    documents.map(({ kind, fileId, uploadedAt }) => ({ id: newId(), kind, fileId, uploadedAt, ...pending })),
  );
}

/** Answers with the new quotation. The original's lock and `restartedAsId` make sure that there is only one. */
export function restartQuotation(call: AdminCall, id: string, body: ReasonBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const { reason } = body;
    const store = await lockStoreOf(tx, id);
    const original = await lockForMove(tx, id, body.updatedAt, 'restart');
    if (!store.active) refuseIf('Cannot start this quotation again: its store is deactivated');

    const { lines, total, requestedDate, requirements } = await currentRevisionOf(tx, original);
    const content = { lines, total, requestedDate, requirements };
    const copy = await insertQuotation(tx, store, original, content, { restartedFromId: id, note: reason });
    await copyDocuments(tx, id, copy.id);

    const closes = original.status === 'approved' && original.closedAt === null;
    await saveRecord(tx, 'quotations', original, {
      restartedAsId: copy.id,
      ...(closes && closedColumns(tx, original, reason)),
    });
    const from = original.status;
    if (closes) await reportQuotation(tx, id, { action: 'quotation.close', from, note: reason });
    await reportQuotation(tx, id, { action: 'quotation.restart', from, note: `${copy.ref}: ${reason}` });

    const note = `Started again from ${original.ref}`;
    const quotation = await reportQuotation(tx, copy.id, { action: 'quotation.submit', from: null, note });
    await announceSubmission(tx, quotation, `${tx.caller.name} started ${original.ref} again at`);
    return quotation;
  });
}
