import { TZDate } from '@date-fns/tz';
import { shiftDate } from '@rqa/domain/calendar';
import { GOODS_TYPES } from '@rqa/domain/quotation-flow';
import type { ListFilters } from '@rqa/domain/schemas/quotations';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { LruMap } from 'toad-cache';
import type { Context } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf, isInList, isOneOf, rowByRow, type Condition } from '../db/expressions.ts';
import { throughSerials, throughSortIndex } from '../db/listed-table.ts';
import type { Placeholders } from '../db/prepared.ts';
import { holdsText } from '../db/search-index.ts';
import { needleFor } from './search-text.ts';

export type ListedTable = 'quotations' | 'orders';

export interface WantedRecords extends ListFilters {
  statuses: readonly string[];
  unitId?: string | undefined;
  /** For orders: production is due before this date. It should come with statuses that few rows have. */
  dueBefore?: string | undefined;
}

/** The part of a selection that is written into its statements, so that the planner sees it. */
export interface Kinds {
  table: ListedTable;
  statuses: readonly string[];
  types: readonly string[];
}

/** The part that is bound. */
export interface Tests {
  storeId: string | undefined;
  unitId: string | undefined;
  createdFrom: number | undefined;
  createdBefore: number | undefined;
  dueBefore: string | undefined;
  needle: string | undefined;
}

/** The same values, as a prepared query gets them. */
export type BoundTests = Placeholders<Partial<Tests>>;

export interface Selection {
  kinds: Kinds;
  tests: Tests;
}

/** Working one out from the time zone's rules costs as much as finding the page. */
const dayStarts = new LruMap<number>(2000);

function startOfDay(date: string, timeZone: string): number {
  const known = dayStarts.get(date + timeZone);
  if (known !== undefined) return known;
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const start = new TZDate(year, month - 1, day, timeZone).getTime();
  dayStarts.set(date + timeZone, start);
  return start;
}

export function selectionOf({ timeZone }: Context, table: ListedTable, wanted: WantedRecords): Selection {
  const { statuses, type, storeId, unitId, from, to, dueBefore, q } = wanted;
  return {
    kinds: { table, statuses: [...statuses].sort(), types: type ? [type] : GOODS_TYPES },
    tests: {
      storeId,
      unitId,
      createdFrom: from ? startOfDay(from, timeZone) : undefined,
      createdBefore: to ? startOfDay(shiftDate(to, 1), timeZone) : undefined,
      dueBefore,
      needle: needleFor(q) ?? undefined,
    },
  };
}

export function passes(db: Db, tests: Partial<Tests> | BoundTests): RawBuilder<SqlBool> {
  const { storeId, unitId, createdFrom, createdBefore, dueBefore, needle } = tests;
  return allOf(
    storeId && sql`"storeId" = ${storeId}`,
    unitId && sql`"unitId" = ${unitId}`,
    createdFrom !== undefined && sql`"createdAt" >= ${createdFrom}`,
    createdBefore !== undefined && sql`"createdAt" < ${createdBefore}`,
    dueBefore && sql`"productionDue" < ${dueBefore}`,
    needle && holdsText(db, 'searchText', needle),
  );
}

/** The date range with the owner, which an index by creation time can seek. Null when no date is given. */
export function dateRangeOf<Given extends Partial<Tests> | BoundTests>(
  tests: Given,
): Pick<Given, 'storeId' | 'unitId' | 'createdFrom' | 'createdBefore'> | null {
  const { storeId, unitId, createdFrom, createdBefore } = tests;
  return (createdFrom ?? createdBefore) === undefined
    ? null
    : { storeId, unitId, createdFrom, createdBefore };
}

const isOfKinds = ({ statuses, types }: Kinds): Condition =>
  allOf(isOneOf('status', statuses), isOneOf('type', types));

/** One for each status and type, which is a stretch of every sort index. */
export function stretchesOf({ table, statuses, types }: Kinds): Kinds[] {
  return statuses.flatMap((status) => types.map((type) => ({ table, statuses: [status], types: [type] })));
}

/** Finds one stretch, or nothing if none of its rows passes these tests, which saves walking it to its end. */
function isStretchWithAny(db: Db, kinds: Kinds, tests: BoundTests): Condition {
  const first = sql`${bySortIndex(db, { kinds, tests }, 'createdAt')} order by "createdAt" limit 1`;
  return allOf(sql`"status" = (select "status" ${first})`, isOneOf('type', kinds.types));
}

/** The `from … where` of the selected rows, read through the index of a sort column. `seek` narrows them further. */
export function bySortIndex(
  db: Db,
  { kinds, tests }: { kinds: Kinds; tests: BoundTests },
  sortColumn: string,
  seek?: Condition,
): RawBuilder<unknown> {
  const { storeId, unitId, needle, ...dates } = tests;
  const owner = storeId ? 'storeId' : unitId ? 'unitId' : null;
  const seeksDates = sortColumn === 'createdAt';
  const unsought = !seeksDates && dateRangeOf(tests);
  const conditions = allOf(
    unsought ? isStretchWithAny(db, kinds, unsought) : isOfKinds(kinds),
    // Of two bounds on one column, SQLite seeks to the first.
    seek,
    seeksDates ? passes(db, dates) : rowByRow(passes(db, dates)),
    passes(db, { storeId, unitId, needle }),
  );
  return sql`from ${throughSortIndex(db, kinds.table, owner, sortColumn)} where ${conditions}`;
}

/** The `from … where` of the selected rows that are on a shortlist, which is bound as a list. */
export function byShortlist(
  db: Db,
  { kinds, tests }: { kinds: Kinds; tests: BoundTests },
  serials: unknown,
): RawBuilder<unknown> {
  return sql`from ${throughSerials(db, kinds.table)}
    where ${allOf(isInList(db, 'serial', serials), rowByRow(allOf(isOfKinds(kinds), passes(db, tests))))}`;
}
