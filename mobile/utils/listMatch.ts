import { dateIn } from '@rqa/domain/calendar';
import { toHundredths } from '@rqa/domain/money';
import { isOverdue } from '@rqa/domain/order-flow';
import { awaitsDecision, type QuoteSort } from '@rqa/domain/quotation-flow';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { QuotationDetail, QuotationSummary } from '@rqa/domain/schemas/quotations';
import { searchMatcher, type SearchFields } from '@rqa/domain/search';

import type { ListChoices } from '@/store/filters';

import { compareCodes } from './ordering';

/** A list's row, a row that came over the socket, or a whole record, which has more to be found by. */
export type ListedRecord = (Omit<QuotationSummary, 'unreadCount'> | Omit<OrderSummary, 'unreadCount'>) &
  Partial<Pick<QuotationDetail, 'requirements' | 'lines'>>;

function searchFieldsOf(record: ListedRecord): SearchFields {
  const { ref, customerLabel, storeName, storeCode, requirements, lines = [] } = record;
  return [
    ...[ref, customerLabel, storeName, storeCode, requirements],
    'firstItem' in record ? record.firstItem : null,
    ...lines.flatMap(({ description, metal, stoneType }) => [description, metal, stoneType]),
    ...('unitId' in record ? [record.unitName, record.trackingRef] : []),
  ];
}

const isClosed = (record: ListedRecord): boolean => 'closedAt' in record && record.closedAt !== null;

/** The server's filters and search, applied to the fields that the device holds. The server has the last word. */
export function matcherFor(
  choices: ListChoices,
  timeZone: string,
  today: string,
): (record: ListedRecord) => boolean {
  const { statuses, storeId, unitId, type, overdue, closed, toCheck, search } = choices;
  const matchesSearch = searchMatcher(search);
  const falls = (at: number | null, from: string | null, to: string | null): boolean =>
    (!from || (at !== null && dateIn(timeZone, at) >= from)) &&
    (!to || (at !== null && dateIn(timeZone, at) <= to));
  return (record) =>
    (statuses.length === 0 || statuses.includes(record.status)) &&
    (closed ? isClosed(record) : statuses.length === 0 || !isClosed(record)) &&
    (!storeId || record.storeId === storeId) &&
    (!unitId || ('unitId' in record && record.unitId === unitId)) &&
    (!overdue || ('unitId' in record && isOverdue(record, today))) &&
    (!toCheck || ('documentsToCheck' in record && record.documentsToCheck > 0)) &&
    (!type || record.type === type) &&
    falls(record.createdAt, choices.from, choices.to) &&
    falls('decidedAt' in record ? record.decidedAt : null, choices.decidedFrom, choices.decidedTo) &&
    (search === '' || matchesSearch(searchFieldsOf(record)));
}

const dueDateOf = (record: ListedRecord): string =>
  'promisedDate' in record ? record.promisedDate : record.requestedDate;

/** Undecided quotations by their wait, then the decided ones, newest first. */
function queuePositionOf(record: ListedRecord): number {
  if (!('waitingSince' in record)) return 0;
  return awaitsDecision(record.status) ? record.waitingSince : Number.MAX_SAFE_INTEGER - record.waitingSince;
}

/** The server's sorts. References stand in for its serial numbers, which break ties. */
export const COMPARE_BY: Record<QuoteSort, (a: ListedRecord, b: ListedRecord) => number> = {
  newest: (a, b) => b.createdAt - a.createdAt || compareCodes(b.ref, a.ref),
  waiting: (a, b) => queuePositionOf(a) - queuePositionOf(b) || compareCodes(a.ref, b.ref),
  due: (a, b) => compareCodes(dueDateOf(a), dueDateOf(b)) || compareCodes(a.ref, b.ref),
  total: (a, b) =>
    compareCodes(b.currency, a.currency) ||
    toHundredths(b.total) - toHundredths(a.total) ||
    compareCodes(b.ref, a.ref),
};
