// The two ways to read a selection's rows. README.md says when each is used.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/connection.ts';
import { allOf, asList, isInList, isOneOf, rowByRow, type Condition } from '../db/expressions.ts';
import { withIndex, withPrimaryKey } from '../db/index-scans.ts';
import { matchesFilters } from './filters.ts';
import type { Selection } from './selection.ts';

/** Whether a row is selected. */
export function isSelected({ statuses, types, filters, search }: Selection): RawBuilder<SqlBool> {
  return allOf(
    isOneOf('status', statuses),
    isOneOf('type', types),
    matchesFilters(filters),
    search?.condition,
  );
}

/** One selection for each status and type. A sort index holds the rows of each together and in order. */
export function partitionsOf(selection: Selection): Selection[] {
  return selection.statuses.flatMap((status) =>
    selection.types.map((type) => ({ ...selection, statuses: [status], types: [type] })),
  );
}

/** The `from … where` that reads the selected rows through a sort index, starting at `start`. */
export function scanSortIndex(
  db: Db,
  selection: Selection,
  sortColumns: string[],
  start?: Condition,
): RawBuilder<unknown> {
  const { storeId, unitId, ...others } = selection.filters;
  const owner = storeId ? ['storeId'] : unitId ? ['unitId'] : [];
  const index = [...new Set([...owner, 'status', 'type', ...sortColumns, 'serial', 'createdAt'])];
  const conditions = allOf(
    // Of two bounds on one column, SQLite seeks to the first.
    start,
    isSelected({ ...selection, filters: { storeId, unitId }, search: undefined }),
    // PostgreSQL would otherwise leave the sort's index for the one that suits a date range.
    sortColumns.includes('createdAt') ? matchesFilters(others) : rowByRow(matchesFilters(others)),
    selection.search && rowByRow(selection.search.condition),
  );
  return sql`from ${withIndex(db, selection.table, index)} where ${conditions}`;
}

/** The `from … where` that reads only these candidates, by primary key. */
export function scanCandidates(db: Db, selection: Selection, serials: number[]): RawBuilder<unknown> {
  return sql`from ${withPrimaryKey(db, selection.table)}
    where ${isInList(db, 'serial', asList(db, serials))} and ${rowByRow(isSelected(selection))}`;
}
