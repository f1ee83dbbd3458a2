import { TZDate } from '@date-fns/tz';
import { shiftDate } from '@rqa/domain/calendar';
import type { Page } from '@rqa/domain/schemas/common';
import type { ListFilters } from '@rqa/domain/schemas/quotations';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../core/context.ts';
import { holdsText } from '../db/search-index.ts';
import { pastCursor, toPage, type Ordering, type PageRequest } from './paging.ts';
import { needleFor } from './search-text.ts';

/** Which rows of a table made by `createListedTable` are wanted. */
export interface ListSelection extends ListFilters {
  table: 'quotations' | 'orders';
  statuses: readonly string[];
  unitId?: string | undefined;
  /** A further test, made row by row. It should come with statuses that few rows have. */
  condition?: Expression<SqlBool> | undefined;
}

/** `column` must be one of the table's `sortColumns`. */
export function sortedBy(column: string, type: 'integer' | 'text', direction: 'asc' | 'desc'): Ordering {
  return { keys: { [column]: type, serial: 'integer' }, direction };
}

function startOfDay(date: string, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return new TZDate(year, month - 1, day, timeZone).getTime();
}

function conditionsOf({ db, timeZone }: Context, selection: ListSelection): Expression<SqlBool> {
  const { statuses, storeId, unitId, type, from, to, condition } = selection;
  const needle = needleFor(selection.q);
  const conditions = [
    statuses.length > 0 ? sql`"status" in (${sql.join(statuses)})` : sql`1 = 0`,
    storeId && sql`"storeId" = ${storeId}`,
    unitId && sql`"unitId" = ${unitId}`,
    type && sql`"type" = ${type}`,
    from && sql`"createdAt" >= ${startOfDay(from, timeZone)}`,
    to && sql`"createdAt" < ${startOfDay(shiftDate(to, 1), timeZone)}`,
    needle && holdsText(db, 'searchText', needle),
    condition,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** One page of quotations or orders. `load` reads the full rows of the serials found, in any order. */
export async function listRecords<Row extends { serial: number }>(
  context: Context,
  selection: ListSelection,
  ordering: Ordering,
  { cursor, limit }: PageRequest,
  load: (serials: number[]) => Promise<Row[]>,
): Promise<Page<Row>> {
  const keys = Object.keys(ordering.keys).map((key) => sql.ref(key));
  const { rows } = await sql<{ serial: number }>`
    select ${sql.join(keys)} from ${sql.table(selection.table)}
    where ${conditionsOf(context, selection)} ${cursor ? sql`and ${pastCursor(cursor, ordering)}` : sql``}
    order by ${sql.join(keys.map((key) => sql`${key} ${sql.raw(ordering.direction)}`))}
    limit ${limit + 1}`.execute(context.db);
  const { items, nextCursor } = toPage(rows, ordering, limit);
  const loaded = new Map((await load(items.map((item) => item.serial))).map((row) => [row.serial, row]));
  return { items: items.flatMap((item) => loaded.get(item.serial) ?? []), nextCursor };
}

/** The number of selected rows in each status that has any, counting no further than `cap`. */
export async function countRecords(
  context: Context,
  selection: ListSelection,
  cap: number,
): Promise<{ status: string; count: number }[]> {
  const { rows } = await sql<{ status: string; count: number }>`
    select "status", count(*) as "count" from ${sql.table(selection.table)}
    where ${conditionsOf(context, selection)} group by "status"`.execute(context.db);
  return rows.map(({ status, count }) => ({ status, count: Math.min(count, cap) }));
}
