import { DOCUMENT_KIND_LABELS, documentsEndedAs } from '@rqa/domain/documents';
import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound, refuseIf } from '../core/errors.ts';
import { lockRecord, saveRecord } from '../core/records.ts';
import { write } from '../core/write.ts';
import { lockQuotation, reportQuotation } from '../quotations/moves.ts';
import { toDocument } from './read.ts';

type Verdict = { state: 'verified'; rejectReason: null } | { state: 'rejected'; rejectReason: string };

/** A verdict can be reversed until the quotation ends. Like an upload, it leaves the quotation's `updatedAt` alone. */
function judge(
  call: Call<AdminCaller>,
  id: string,
  updatedAt: number,
  verdict: Verdict,
): Promise<QuoteDocument> {
  return write(call, async (tx) => {
    const found = await tx.db
      .selectFrom('documents')
      .innerJoin('files', 'files.id', 'documents.fileId')
      .select(['quotationId', 'name', 'mime', 'sizeBytes'])
      .where('documents.id', '=', id)
      .executeTakeFirst();
    if (!found) throw notFound('document');

    // Locking the quotation keeps its order from being confirmed on a document that is being rejected.
    const quotation = await lockQuotation(tx, found.quotationId);
    const locked = await lockRecord(tx, 'documents', id, { updatedAt });
    const ended = documentsEndedAs(quotation);
    refuseIf(ended && `Cannot judge this document: its quotation's status is ${ended}`);
    if (locked.state === verdict.state) refuseIf(`This document is already ${locked.state}`);

    const document = await saveRecord(tx, 'documents', locked, verdict);
    await reportQuotation(tx, found.quotationId, {
      action: verdict.state === 'verified' ? 'document.verify' : 'document.reject',
      from: quotation.status,
      audited: { from: locked.state, to: verdict.state },
      note: `${DOCUMENT_KIND_LABELS[locked.kind]}: ${verdict.rejectReason ?? found.name}`,
    });
    return toDocument({ ...found, ...document });
  });
}

export function verifyDocument(
  call: Call<AdminCaller>,
  id: string,
  body: LoadedVersion,
): Promise<QuoteDocument> {
  return judge(call, id, body.updatedAt, { state: 'verified', rejectReason: null });
}

export function rejectDocument(
  call: Call<AdminCaller>,
  id: string,
  body: ReasonBody,
): Promise<QuoteDocument> {
  return judge(call, id, body.updatedAt, { state: 'rejected', rejectReason: body.reason });
}
