import { TZDate } from '@date-fns/tz';
import { shiftDate } from '@rqa/domain/calendar';
import { GOODS_TYPES } from '@rqa/domain/quotation-flow';
import type { Page } from '@rqa/domain/schemas/common';
import type { ListFilters } from '@rqa/domain/schemas/quotations';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf, isAmong, isOneOf, type Condition } from '../db/expressions.ts';
import { mergeInOrder, throughSerials, throughSortIndex } from '../db/listed-table.ts';
import { holdsText, indexedMatches } from '../db/search-index.ts';
import { pastCursor, toPage, type Ordering, type PageRequest } from './paging.ts';
import { needleFor } from './search-text.ts';

// A page is found in one of two ways. Usually the sort indexes are walked, one stretch for each status and
// type, and merged. A rare search term or a narrow date range would make that walk long, so their own index
// is asked first, and if it names few enough rows, those are sorted instead.

/** Sorting this many rows costs about as much as a walk for something just too common to shortlist. */
export const SHORTLIST = 1000;
/** Counting walks much further than a page does, so a longer shortlist pays. */
const SHORTLIST_FOR_COUNTS = 2000;

/** Which rows of a table made by `createListedTable` are wanted. */
export interface ListSelection extends ListFilters {
  table: 'quotations' | 'orders';
  statuses: readonly string[];
  unitId?: string | undefined;
  /** A further test, made row by row. It should come with statuses that few rows have. */
  condition?: Expression<SqlBool> | undefined;
}

export interface ListOrdering extends Ordering {
  column: string;
}

/** `column` must be one of the table's `sortColumns`. */
export function sortedBy(column: string, type: 'integer' | 'text', direction: 'asc' | 'desc'): ListOrdering {
  return { column, keys: { [column]: type, serial: 'integer' }, direction };
}

const typesOf = ({ type }: ListSelection): readonly string[] => (type ? [type] : GOODS_TYPES);

function ownerOf({ storeId, unitId }: ListSelection): string | null {
  if (storeId) return 'storeId';
  return unitId ? 'unitId' : null;
}

const MOST_DAYS_REMEMBERED = 2000;
/** Working one out from the time zone's rules costs as much as finding the page. */
const dayStarts = new Map<string, number>();

function startOfDay(date: string, timeZone: string): number {
  const known = dayStarts.get(date + timeZone);
  if (known !== undefined) return known;
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const start = new TZDate(year, month - 1, day, timeZone).getTime();
  if (dayStarts.size >= MOST_DAYS_REMEMBERED) dayStarts.clear();
  dayStarts.set(date + timeZone, start);
  return start;
}

/** The tests that the index by creation time answers, other than status and type. */
function ownerAndDates({ timeZone }: Context, { storeId, unitId, from, to }: ListSelection): Condition {
  return allOf(
    storeId && sql`"storeId" = ${storeId}`,
    unitId && sql`"unitId" = ${unitId}`,
    from && sql`"createdAt" >= ${startOfDay(from, timeZone)}`,
    to && sql`"createdAt" < ${startOfDay(shiftDate(to, 1), timeZone)}`,
  );
}

/** Every test but status and type. */
function rowTests(context: Context, selection: ListSelection): Condition {
  const needle = needleFor(selection.q);
  const matches = needle && holdsText(context.db, 'searchText', needle);
  return allOf(ownerAndDates(context, selection), matches, selection.condition);
}

/** The `from … where` of the rows with these statuses, read by creation time. */
function byCreation(
  { db }: Context,
  selection: ListSelection,
  statuses: readonly string[],
  tests: Condition,
): RawBuilder<unknown> {
  const source = throughSortIndex(db, selection.table, ownerOf(selection), 'createdAt');
  return sql`from ${source} where ${allOf(isOneOf('status', statuses), isOneOf('type', typesOf(selection)), tests)}`;
}

/** The serials that the query finds, or null if there are more than `most`. */
async function shortlistOf(db: Db, query: RawBuilder<unknown>, most: number): Promise<number[] | null> {
  // As one string, which is far cheaper to hand over than a row for each.
  const { rows } = await sql<{ serials: string | null; count: number }>`
    select string_agg(cast("serial" as text), ',') as "serials", count(*) as "count"
    from (${query} limit ${sql.lit(most + 1)}) as "found"`.execute(db);
  const { serials, count } = rows[0] ?? { serials: null, count: 0 };
  return count > most ? null : (serials?.split(',').map(Number) ?? []);
}

async function searchShortlist(
  { db }: Context,
  { table, q }: ListSelection,
  most: number,
): Promise<number[] | null> {
  const needle = needleFor(q);
  return needle ? shortlistOf(db, indexedMatches(db, table, needle), most) : null;
}

async function dateShortlist(context: Context, selection: ListSelection): Promise<number[] | null> {
  if (!selection.from && !selection.to) return null;
  const inRange = byCreation(context, selection, selection.statuses, ownerAndDates(context, selection));
  return shortlistOf(context.db, sql`select "serial" ${inRange}`, SHORTLIST);
}

/** The `from … where` of the shortlisted rows that pass every test. */
function bySerial(
  { db }: Context,
  selection: ListSelection,
  serials: number[],
  tests: Condition,
): RawBuilder<unknown> {
  const wanted = allOf(isOneOf('status', selection.statuses), isOneOf('type', typesOf(selection)), tests);
  return sql`from ${throughSerials(db, selection.table)} where ${isAmong(db, 'serial', serials)} and ${wanted}`;
}

/** One page of quotations or orders. `load` reads the full rows of the serials found, in any order. */
export async function listRecords<Row extends { serial: number }>(
  context: Context,
  selection: ListSelection,
  ordering: ListOrdering,
  { cursor, limit }: PageRequest,
  load: (serials: number[]) => Promise<Row[]>,
): Promise<Page<Row>> {
  const { db } = context;
  // The cursor comes first, since of two bounds on one column SQLite seeks to the first.
  const tests = allOf(cursor && pastCursor(cursor, ordering), rowTests(context, selection));
  if (selection.statuses.length === 0) return { items: [], nextCursor: null };
  const shortlist =
    (await searchShortlist(context, selection, SHORTLIST)) ??
    (ordering.column === 'createdAt' ? null : await dateShortlist(context, selection));
  if (shortlist?.length === 0) return { items: [], nextCursor: null };

  const [key, direction] = [sql.ref(ordering.column), sql.raw(ordering.direction)];
  const source = throughSortIndex(db, selection.table, ownerOf(selection), ordering.column);
  const stretches = shortlist
    ? [bySerial(context, selection, shortlist, tests)]
    : [...selection.statuses]
        .sort()
        .flatMap((status) =>
          typesOf(selection).map(
            (type) =>
              sql`from ${source} where "status" = ${sql.lit(status)} and "type" = ${sql.lit(type)} and ${tests}`,
          ),
        );
  const selects = stretches.map((stretch) => sql`select ${key}, "serial" ${stretch}`);
  const order = sql`${key} ${direction}, "serial" ${direction}`;
  const { rows } = await mergeInOrder<{ serial: number }>(db, selects, order, limit + 1).execute(db);

  const { items, nextCursor } = toPage(rows, ordering, limit);
  const loaded = new Map((await load(items.map((item) => item.serial))).map((row) => [row.serial, row]));
  return { items: items.flatMap((item) => loaded.get(item.serial) ?? []), nextCursor };
}

/** The number of selected rows in each status, counting no further than `cap`. A status with none may be left out. */
export async function countRecords(
  context: Context,
  selection: ListSelection,
  cap: number,
): Promise<{ status: string; count: number }[]> {
  const shortlist = await searchShortlist(context, selection, SHORTLIST_FOR_COUNTS);
  if (shortlist?.length === 0 || selection.statuses.length === 0) return [];

  const tests = rowTests(context, selection);
  // Asking for the index's own order keeps PostgreSQL from scanning the table for a rare status.
  const countUpToCap = (status: string): RawBuilder<unknown> => sql`
    select ${sql.lit(status)} as "status", count(*) as "count"
    from (select 1 ${byCreation(context, selection, [status], tests)}
      order by "type", "createdAt" limit ${sql.lit(cap)}) as "capped"`;
  const query = shortlist
    ? sql`select "status", count(*) as "count" ${bySerial(context, selection, shortlist, tests)} group by "status"`
    : sql.join(selection.statuses.map(countUpToCap), sql` union all `);
  const { rows } = await query.$castTo<{ status: string; count: number }>().execute(context.db);
  return rows.map(({ status, count }) => ({ status, count: Math.min(count, cap) }));
}
