import { LIMITS } from '@rqa/domain/limits';
import { QUOTE_STATUSES, type QuoteSort } from '@rqa/domain/quotation-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type {
  QuotationFilters,
  QuotationListQuery,
  QuotationSummary,
  StatusCounts,
} from '@rqa/domain/schemas/quotations';
import { sql } from 'kysely';
import type { Call } from '../core/context.ts';
import type { RawJson } from '../core/raw-json.ts';
import { allOf } from '../db/expressions.ts';
import { allSerials } from '../lists/all-serials.ts';
import type { Ordering } from '../lists/paging.ts';
import { countRecords } from '../lists/record-counts.ts';
import { recordList, sortedBy } from '../lists/record-list.ts';
import { selectionOf, type SelectionRequest } from '../lists/selection.ts';
import { decisionFilters } from './decision-dates.ts';
import { CLOSED_STATUSES, closedStatus, type StoredStatus } from './stored-status.ts';
import { selectSummaries } from './summaries.ts';

const ORDERINGS: Record<QuoteSort, Ordering> = {
  newest: sortedBy({ createdAt: 'integer' }, 'desc'),
  waiting: sortedBy({ queuePosition: 'integer' }, 'asc'),
  due: sortedBy({ requestedDate: 'text' }, 'asc'),
  total: sortedBy({ currency: 'text', totalHundredths: 'integer' }, 'desc'),
};

const findPage = recordList('quotations', selectSummaries);

const EVERY_STATUS = [...QUOTE_STATUSES, ...CLOSED_STATUSES];

/** A status filter leaves closed quotations out, unless they are asked for. With no filter, all are listed. */
function storedStatusesFor({
  status,
  closed,
  toCheck,
}: Pick<QuotationListQuery, 'status' | 'closed' | 'toCheck'>): StoredStatus[] {
  if (toCheck) return storedStatusesFor({ status, closed }).filter((stored) => stored === 'approved');
  const named = status?.length ? status : undefined;
  if (closed) return named?.map(closedStatus) ?? CLOSED_STATUSES;
  return named ?? (closed === false ? [...QUOTE_STATUSES] : EVERY_STATUS);
}

type ListRequest = Omit<QuotationListQuery, 'limit' | 'sort'>;

/** A store gets only its own, whatever `storeId` it asks for. */
async function requestFor(call: Call, query: ListRequest): Promise<SelectionRequest> {
  return {
    ...query,
    statuses: storedStatusesFor(query),
    storeId: call.caller.kind === 'admin' ? query.storeId : call.caller.partyId,
    filters: { toCheck: query.toCheck, ...(await decisionFilters(call, query)) },
  };
}

export async function listQuotations(
  call: Call,
  query: QuotationListQuery,
): Promise<RawJson<Page<QuotationSummary>>> {
  return findPage(call, await requestFor(call, query), ORDERINGS[query.sort], query);
}

export async function allQuotations(call: Call, query: Omit<QuotationListQuery, 'limit'>): Promise<number[]> {
  return allSerials(call, 'quotations', await requestFor(call, query), ORDERINGS[query.sort]);
}

/** Exact by store and type. Any other filter needs rows to be read, so those counts are capped. */
export async function countQuotations(call: Call, filters: QuotationFilters): Promise<StatusCounts> {
  const { db } = call;
  const { storeId, type, from, to, decidedFrom, decidedTo, toCheck } = filters;
  const selection = await selectionOf(call, 'quotations', await requestFor(call, filters));
  const cap = from || to || decidedFrom || decidedTo || toCheck || selection.search ? LIMITS.countCap : null;
  const found = cap
    ? await countRecords(db, selection, cap)
    : await db
        .selectFrom('quotationCounts')
        .select(({ fn, cast }) => ['status', cast<number>(fn.sum('count'), 'bigint').as('count')])
        .where(allOf(storeId && sql`"storeId" = ${storeId}`, type && sql`"type" = ${type}`))
        .groupBy('status')
        .execute();
  const countOf = (stored: StoredStatus): number => found.find((row) => row.status === stored)?.count ?? 0;
  const counts = Object.fromEntries(QUOTE_STATUSES.map((status) => [status, countOf(status)]));
  const closed = CLOSED_STATUSES.reduce((sum, stored) => sum + countOf(stored), 0);
  return { counts: counts as StatusCounts['counts'], closed: Math.min(closed, cap ?? closed), cap };
}
