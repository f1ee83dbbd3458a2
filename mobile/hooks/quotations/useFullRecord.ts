import type { WholeDeal } from '@rqa/domain/full-record';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { fetchWholeThread } from '@/hooks/chat/useCopying';
import { fetchOrder } from '@/services/api/orders';
import { fetchWholeQuotation } from '@/services/api/quotations';
import { shareAsPdf } from '@/services/device/pdfSharing';
import { fullRecordHtml } from '@/utils/fullRecordHtml';

/** Read afresh, since a record for an auditor must not end where the device's cache does. */
async function fetchDeal(quotationId: string, signal: AbortSignal): Promise<WholeDeal> {
  const quotation = await fetchWholeQuotation(quotationId, signal);
  const order = quotation.orderId ? await fetchOrder(quotation.orderId) : null;
  const threads = [
    { id: quotation.threadId, name: `${quotation.ref}, chat with ${quotation.storeName}` },
    ...(order?.threads ?? []).map(({ id, partyName }) => ({
      id,
      name: `${order?.ref}, chat with ${partyName}`,
    })),
  ];
  const chats = await Promise.all(
    threads.map(async ({ id, name }) => ({ name, messages: [...(await fetchWholeThread(id, signal))] })),
  );
  return { quotation, order, chats };
}

/** Makes the PDF of a whole deal, with or without its office notes. Leaving the screen gives it up. */
export function useFullRecord(quotationId: string): UseMutationResult<void, Error, boolean> {
  const loading = useRef<AbortController>(null);
  useEffect(() => () => loading.current?.abort(), []);
  return useMutation({
    async mutationFn(withNotes) {
      const { signal } = (loading.current = new AbortController());
      const deal = await fetchDeal(quotationId, signal);
      if (!signal.aborted)
        await shareAsPdf(fullRecordHtml(deal, withNotes), `${deal.quotation.ref} full record`);
    },
  });
}
