import { DOCUMENT_KIND_LABELS, documentsEndedAs } from '@rqa/domain/documents';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import type { NewDocumentBody, QuoteDocument } from '@rqa/domain/schemas/files';
import type { PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { refuseIf } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { write, type Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { usableFileAt } from '../files/access.ts';
import { notifyAdmins } from '../notifications/notify.ts';
import { lockQuotation, reportQuotation } from '../quotations/moves.ts';

export async function addDocument(
  tx: Writing,
  quotation: { id: string; status: QuoteStatus },
  { kind, fileUrl }: NewDocumentBody,
): Promise<QuoteDocument> {
  const { id: fileId, name, mime, sizeBytes } = await usableFileAt(tx, fileUrl);

  const document = {
    id: newId(),
    quotationId: quotation.id,
    kind,
    state: 'pending',
    rejectReason: null,
    uploadedAt: tx.now(),
    updatedAt: tx.now(),
  } as const;
  await insertRows(tx.db, 'documents', [{ fileId, ...document }]);
  await reportQuotation(tx, quotation.id, {
    action: 'document.upload',
    from: quotation.status,
    audited: { from: null, to: document.state },
    note: `${DOCUMENT_KIND_LABELS[kind]}: ${name}`,
  });
  return { ...document, fileUrl, name, mime, sizeBytes };
}

/** The quotation's `updatedAt` stays as it is, so an upload never spoils a decision that an admin is making. */
export function attachDocument(
  call: Call<PartnerCaller>,
  quotationId: string,
  body: NewDocumentBody,
): Promise<QuoteDocument> {
  return write(call, async (tx) => {
    const quotation = await lockQuotation(tx, quotationId);
    const ended = documentsEndedAs(quotation);
    refuseIf(ended && `Cannot add a document to this quotation: its status is ${ended}`);
    const document = await addDocument(tx, quotation, body);
    if (quotation.status === 'approved') {
      await notifyAdmins(tx, {
        category: 'pending_approval',
        subjectType: 'quotation',
        subjectId: quotationId,
        ref: quotation.ref,
        text: `${tx.caller.name} uploaded a document for ${quotation.customerLabel}: ${DOCUMENT_KIND_LABELS[body.kind]}`,
      });
    }
    return document;
  });
}
