import { compareRevisions, tookTheNumbers, type RevisionContent } from '@rqa/domain/comparison';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, ResubmissionBody, SubmissionBody } from '@rqa/domain/schemas/quotations';
import { startThread } from '../chat/new-thread.ts';
import type { PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { forbidden } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { nextReference } from '../core/references.ts';
import { write, type Writing } from '../core/write.ts';
import { toFlag } from '../db/columns.ts';
import type { StoreRow } from '../db/tables/people.ts';
import { addDocument } from '../documents/attach.ts';
import { notifyAdmins } from '../notifications/notify.ts';
import { lockStoreShared } from '../stores/stores.ts';
import { lockForMove, moveQuotation, reportQuotation } from './moves.ts';
import { joinQueue } from './queue.ts';
import {
  appendRevision,
  currentRevisionOf,
  priceNextRevision,
  priceRevision,
  revisionColumns,
} from './revisions.ts';

/** `deed` starts the text, as in "Zaveri Bazaar submitted". The total and the customer follow it. */
export function announceSubmission(tx: Writing, quotation: QuotationDetail, deed: string): Promise<void> {
  const { id, ref, customerLabel, total, currency, resubmitted } = quotation;
  return notifyAdmins(tx, {
    category: resubmitted ? 'pending_approval' : 'new_quote',
    subjectType: 'quotation',
    subjectId: id,
    ref,
    text: `${deed} ${showMoney(total, currency)} for ${customerLabel}`,
  });
}

/** Stores a new, submitted quotation with its thread and first revision. The caller reports it. */
export async function insertQuotation(
  tx: Writing,
  store: StoreRow,
  { customerLabel, type, currency }: Pick<SubmissionBody, 'customerLabel' | 'type' | 'currency'>,
  content: RevisionContent,
  { restartedFromId, note = '' }: { restartedFromId?: string; note?: string } = {},
): Promise<{ id: string; ref: string }> {
  const id = newId();
  const ref = await nextReference(tx, 'Q');
  const subject = { subjectType: 'quotation', subjectId: id, ref } as const;
  await tx.db
    .insertInto('quotations')
    .values({
      id,
      ref,
      storeId: store.id,
      customerLabel,
      type,
      currency,
      status: 'submitted',
      resubmitted: 0,
      restartedFromId,
      threadId: await startThread(tx, { ...subject, audience: 'store', partyId: store.id }),
      searchText: '',
      ...revisionColumns(1, content, tx.now()),
      ...joinQueue(tx.now()),
      createdAt: tx.now(),
      updatedAt: tx.now(),
    })
    .execute();
  await appendRevision(tx, { quotationId: id, number: 1 }, content, note);
  return { id, ref };
}

export function submitQuotation(call: Call<PartnerCaller>, body: SubmissionBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const store = await lockStoreShared(tx, tx.caller.partyId);
    if (!store.active) throw forbidden('This store is deactivated, so it cannot submit quotations');
    const content = priceRevision({ ...body, requirements: body.requirements ?? '' }, body);
    const { id } = await insertQuotation(tx, store, body, content);

    const quotation = await reportQuotation(tx, id, { action: 'quotation.submit', from: null });
    await announceSubmission(tx, quotation, `${store.name} submitted`);
    for (const document of body.documents ?? []) {
      quotation.documents.push(await addDocument(tx, quotation, document));
    }
    return quotation;
  });
}

/** The store's answer to a revision. Sending the admin's lines unchanged accepts them. */
export function resubmitQuotation(
  call: Call<PartnerCaller>,
  id: string,
  body: ResubmissionBody,
): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const locked = await lockForMove(tx, id, body.updatedAt, 'resubmit');
    const current = await currentRevisionOf(tx, locked);
    const {
      lines,
      requestedDate = current.requestedDate,
      requirements = current.requirements,
      note = '',
    } = body;
    const content = await priceNextRevision(tx, locked, current, { lines, requestedDate, requirements });

    const number = current.number + 1;
    await appendRevision(tx, { quotationId: id, number }, content, note);
    const changes = {
      ...revisionColumns(number, content, tx.now()),
      resubmitted: 1 as const,
      tookNumbers: toFlag(tookTheNumbers(compareRevisions(current, content))),
      reviewerId: null,
      openedBy: null,
      openedAt: null,
    };
    const quotation = await moveQuotation(tx, locked, 'resubmit', { changes, note });
    await announceSubmission(tx, quotation, `${quotation.storeName} resubmitted`);
    return quotation;
  });
}
