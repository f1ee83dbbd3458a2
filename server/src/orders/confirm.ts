import { showDate } from '@rqa/domain/calendar';
import { missingDocumentsProblem } from '@rqa/domain/documents';
import { showMoney } from '@rqa/domain/money';
import type { ConfirmOrderBody, OrderDetail } from '@rqa/domain/schemas/orders';
import { startThread } from '../chat/new-thread.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { refuseIf, staleWrite } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { nextReference } from '../core/references.ts';
import { write } from '../core/write.ts';
import { selectDocuments } from '../documents/read.ts';
import { refreshSearchText } from '../lists/search-text.ts';
import { lockForMove, lockStoreOf, moveQuotation } from '../quotations/moves.ts';
import { requiredDocumentsOf } from '../stores/stores.ts';
import { reportOrder } from './moves.ts';

/** Of two admins who confirm at once, the second finds the quotation changed. */
export function confirmOrder(
  call: Call<AdminCaller>,
  quotationId: string,
  body: ConfirmOrderBody,
): Promise<OrderDetail> {
  return write(call, async (tx) => {
    const store = await lockStoreOf(tx, quotationId);
    const quotation = await lockForMove(tx, quotationId, body.updatedAt, 'convert');
    const { customerLabel, type, currency, total, totalHundredths } = quotation;
    const documents = await selectDocuments(tx.db, quotationId).execute();
    if ((body.documentCount ?? documents.length) !== documents.length) throw staleWrite();
    refuseIf(missingDocumentsProblem(requiredDocumentsOf(store)[type], documents));

    const id = newId();
    const ref = await nextReference(tx, 'O');
    const promisedDate = body.promisedDate ?? quotation.requestedDate;
    await moveQuotation(tx, quotation, 'convert', { changes: { orderId: id }, note: ref });
    await tx.db
      .insertInto('orders')
      .values({
        id,
        ref,
        quotationId,
        storeId: store.id,
        customerLabel,
        type,
        currency,
        total,
        totalHundredths,
        promisedDate,
        status: 'confirmed',
        confirmedBy: tx.caller.id,
        threadId: await startThread(tx, {
          subjectType: 'order',
          subjectId: id,
          ref,
          audience: 'store',
          partyId: store.id,
        }),
        searchText: '',
        unitSearchText: '',
        createdAt: tx.now(),
        updatedAt: tx.now(),
      })
      .execute();
    await refreshSearchText(tx.db, 'orders', id);

    const text = `${tx.caller.name} confirmed ${showMoney(total, currency)} for ${customerLabel}`;
    return reportOrder(tx, { id, status: null }, [
      {
        action: 'order.confirm',
        note: `Promised for ${showDate(promisedDate)}`,
        alert: { category: 'order_confirmed', text },
      },
    ]);
  });
}
