import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, ResubmissionBody, SubmissionBody } from '@rqa/domain/schemas/quotations';
import { startThread } from '../chat/new-thread.ts';
import type { PartnerCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { forbidden } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { nextReference } from '../core/references.ts';
import { write, type Writing } from '../core/write.ts';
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

function announce(tx: Writing, quotation: QuotationDetail): Promise<void> {
  const { id, ref, storeName, customerLabel, total, currency, resubmitted } = quotation;
  return notifyAdmins(tx, {
    category: resubmitted ? 'pending_approval' : 'new_quote',
    subjectType: 'quotation',
    subjectId: id,
    ref,
    text: `${storeName} ${resubmitted ? 'resubmitted' : 'submitted'} ${showMoney(total, currency)} for ${customerLabel}`,
  });
}

export function submitQuotation(call: Call<PartnerCaller>, body: SubmissionBody): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const store = await lockStoreShared(tx, tx.caller.partyId);
    if (!store.active) throw forbidden('This store is deactivated, so it cannot submit quotations');
    const content = priceRevision({ ...body, requirements: body.requirements ?? '' }, body);

    const id = newId();
    const ref = await nextReference(tx, 'Q');
    const subject = { subjectType: 'quotation', subjectId: id, ref } as const;
    await tx.db
      .insertInto('quotations')
      .values({
        id,
        ref,
        storeId: store.id,
        customerLabel: body.customerLabel,
        type: body.type,
        currency: body.currency,
        status: 'submitted',
        resubmitted: 0,
        threadId: await startThread(tx, { ...subject, audience: 'store', partyId: store.id }),
        // Filled in with the first revision.
        searchText: '',
        ...revisionColumns(1, content),
        ...joinQueue(tx.now()),
        createdAt: tx.now(),
        updatedAt: tx.now(),
      })
      .execute();
    await appendRevision(tx, { quotationId: id, number: 1 }, content, '');

    const quotation = await reportQuotation(tx, id, { action: 'quotation.submit', from: null });
    await announce(tx, quotation);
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
    const changes = { ...revisionColumns(number, content), resubmitted: 1 as const, reviewerId: null };
    const quotation = await moveQuotation(tx, locked, 'resubmit', { changes, note });
    await announce(tx, quotation);
    return quotation;
  });
}
