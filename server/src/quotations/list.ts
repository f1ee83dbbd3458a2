import { LIMITS } from '@rqa/domain/limits';
import { QUOTE_STATUSES, type QuoteSort } from '@rqa/domain/quotation-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type {
  ListFilters,
  QuotationListQuery,
  QuotationSummary,
  StatusCounts,
} from '@rqa/domain/schemas/quotations';
import { sql } from 'kysely';
import type { Call, Context } from '../core/context.ts';
import type { RawJson } from '../core/raw-json.ts';
import { allOf } from '../db/expressions.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import { countRecords } from '../lists/record-counts.ts';
import { recordList, sortedBy, type ListOrdering } from '../lists/record-list.ts';
import { needleFor } from '../lists/search-text.ts';
import { selectionOf } from '../lists/selection.ts';
import { selectSummaries } from './summaries.ts';

const ORDERINGS: Record<QuoteSort, ListOrdering> = {
  newest: sortedBy('createdAt', 'integer', 'desc'),
  waiting: sortedBy('queuePosition', 'integer', 'asc'),
  due: sortedBy('requestedDate', 'text', 'asc'),
  total: sortedBy('totalHundredths', 'integer', 'desc'),
};

const findPage = recordList('quotations', selectSummaries);

/** A store gets only its own, whatever `storeId` it asks for. */
export function listQuotations(
  call: Call,
  query: QuotationListQuery,
): Promise<RawJson<Page<QuotationSummary>>> {
  const storeId = call.caller.kind === 'admin' ? query.storeId : call.caller.partyId;
  const statuses = query.status?.length ? query.status : QUOTE_STATUSES;
  return findPage(call, { ...query, statuses, storeId }, ORDERINGS[query.sort], query);
}

const findStoredCounts = prepared(
  (db, { storeId, type }: Placeholders<Pick<ListFilters, 'storeId' | 'type'>>) =>
    db
      .selectFrom('quotationCounts')
      .select(({ fn, cast }) => ['status', cast<number>(fn.sum('count'), 'bigint').as('count')])
      .where(allOf(storeId && sql`"storeId" = ${storeId}`, type && sql`"type" = ${type}`))
      .groupBy('status'),
);

/** Exact by store and type. A search or a date range needs rows to be read, so those counts are capped. */
export async function countQuotations(context: Context, filters: ListFilters): Promise<StatusCounts> {
  const cap = filters.from || filters.to || needleFor(filters.q) ? LIMITS.countCap : null;
  const { db } = context;
  const found =
    cap === null
      ? (await findStoredCounts(db, { storeId: filters.storeId, type: filters.type })).rows
      : await countRecords(
          db,
          selectionOf(context, 'quotations', { statuses: QUOTE_STATUSES, ...filters }),
          cap,
        );
  const counts = QUOTE_STATUSES.map((status) => [
    status,
    found.find((row) => row.status === status)?.count ?? 0,
  ]);
  return { counts: Object.fromEntries(counts) as StatusCounts['counts'], cap };
}
