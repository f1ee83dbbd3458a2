import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';

export function quotationRowSample(number: number, fields: Partial<QuotationSummary> = {}): QuotationSummary {
  return {
    id: `quotation-${number}`,
    ref: `Q-2027-${String(number).padStart(5, '0')}`,
    storeId: 'store-1',
    storeName: 'Zaveri Bazaar',
    storeCode: 'S01',
    customerLabel: 'Meera Iyer',
    type: 'jewellery',
    requestedDate: '2027-03-31',
    currency: 'INR',
    total: '125000.50',
    status: 'submitted',
    currentRevision: 1,
    reviewer: null,
    resubmitted: false,
    tookNumbers: null,
    waitingSince: number,
    revisedAt: number,
    firstItem: 'Gold ring',
    lineCount: 1,
    closedAt: null,
    closeReason: null,
    threadId: `thread-${number}`,
    unreadCount: 0,
    createdAt: number,
    updatedAt: number,
    ...fields,
  };
}

export function inboxEntryOf(fields: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: 'entry-1',
    adminId: 'admin-asha',
    category: 'new_quote',
    subjectType: 'quotation',
    subjectId: 'quotation-1',
    ref: 'Q-2027-00001',
    text: 'Zaveri Bazaar submitted a quotation',
    read: false,
    createdAt: Date.now(),
    ...fields,
  };
}
