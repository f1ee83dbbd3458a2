import { LIMITS } from '@rqa/domain/limits';
import { QUOTE_STATUSES, type QuoteSort } from '@rqa/domain/quotation-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type {
  ListFilters,
  QuotationListQuery,
  QuotationSummary,
  StatusCounts,
} from '@rqa/domain/schemas/quotations';
import type { Call, Context } from '../core/context.ts';
import { countRecords, listRecords, sortedBy, type ListOrdering } from '../lists/record-list.ts';
import { needleFor } from '../lists/search-text.ts';
import { loadSummaries } from './summaries.ts';

const ORDERINGS: Record<QuoteSort, ListOrdering> = {
  newest: sortedBy('createdAt', 'integer', 'desc'),
  waiting: sortedBy('queuePosition', 'integer', 'asc'),
  due: sortedBy('requestedDate', 'text', 'asc'),
  total: sortedBy('totalHundredths', 'integer', 'desc'),
};

/** A store gets only its own, whatever `storeId` it asks for. */
export function listQuotations(call: Call, query: QuotationListQuery): Promise<Page<QuotationSummary>> {
  const storeId = call.caller.kind === 'admin' ? query.storeId : call.caller.partyId;
  const statuses = query.status?.length ? query.status : QUOTE_STATUSES;
  return listRecords(
    call,
    { ...query, table: 'quotations', statuses, storeId },
    ORDERINGS[query.sort],
    query,
    (serials) => loadSummaries(call, { serials }),
  );
}

function keptCounts(
  { db }: Context,
  { storeId, type }: ListFilters,
): Promise<{ status: string; count: number }[]> {
  return db
    .selectFrom('quotationCounts')
    .select(({ fn, cast }) => ['status', cast<number>(fn.sum('count'), 'bigint').as('count')])
    .where((row) => row.and({ ...(storeId && { storeId }), ...(type && { type }) }))
    .groupBy('status')
    .execute();
}

/** Exact by store and type. A search or a date range needs rows to be read, so those counts are capped. */
export async function countQuotations(context: Context, filters: ListFilters): Promise<StatusCounts> {
  const cap = filters.from || filters.to || needleFor(filters.q) ? LIMITS.countCap : null;
  const found = await (cap === null
    ? keptCounts(context, filters)
    : countRecords(context, { ...filters, table: 'quotations', statuses: QUOTE_STATUSES }, cap));
  const counts = QUOTE_STATUSES.map((status) => [
    status,
    found.find((row) => row.status === status)?.count ?? 0,
  ]);
  return { counts: Object.fromEntries(counts) as StatusCounts['counts'], cap };
}
