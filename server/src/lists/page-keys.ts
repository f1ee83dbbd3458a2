// Finds which rows are on a page, as their sort keys. README.md has an overview and a sample query.
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection.ts';
import { allOf } from '../db/expressions.ts';
import { firstKeys, mergeInOrder } from '../db/index-scans.ts';
import type { Bindable } from '../db/prepared.ts';
import { pastPosition, type Ordering, type Position } from './paging.ts';
import { partitionsOf, scanCandidates, scanSortIndex } from './scans.ts';
import type { Selection } from './selection.ts';

/** Sorting this many rows costs about as much as scanning for something that is slightly more common. */
export const MAX_CANDIDATES = 1000;
/** How many matches are sampled to find a row past the end of the page. */
const SAMPLE = 250;

export interface KeysQuery {
  selection: Selection;
  ordering: Ordering;
  limit: number;
  position: Position<Bindable<string | number>>;
}

/** What is known of a page before it is read. */
export interface Narrowing {
  /** The serials of all the rows that could be on it. */
  candidates?: number[];
  /** A row that lies past its end, where the scan can stop. */
  end?: Position;
}

export const orderOf = ({ keys, direction }: Ordering): RawBuilder<unknown> =>
  sql.join(Object.keys(keys).map((key) => sql`${sql.ref(key)} ${sql.raw(direction)}`));

/** Selects the sort keys of the page's rows, and of one more row, which shows that another page follows. */
export function selectKeys(
  db: Db,
  { selection, ordering, limit, position }: KeysQuery,
  { candidates, end }: Narrowing = {},
): RawBuilder<Record<string, string | number>> {
  const keys = Object.keys(ordering.keys);
  const reversed: Ordering = { ...ordering, direction: ordering.direction === 'asc' ? 'desc' : 'asc' };
  const bounds = allOf(pastPosition(position, ordering), end && pastPosition(end, reversed));
  const scans = candidates
    ? [sql`${scanCandidates(db, selection, candidates)} and ${bounds}`]
    : partitionsOf(selection).map((partition) => scanSortIndex(db, partition, keys, bounds));
  const selects = scans.map((scan) => sql`select ${sql.join(keys.map((key) => sql.ref(key)))} ${scan}`);
  return mergeInOrder(db, selects, orderOf(ordering), limit + 1);
}

/** The first of the search's candidates, from the end of history at which this sort tends to start. */
async function searchCandidates(db: Db, { selection, ordering }: KeysQuery): Promise<number[] | null> {
  if (!selection.search?.candidates) return null;
  const direction = 'queuePosition' in ordering.keys ? 'desc' : ordering.direction;
  return firstKeys(
    db,
    sql`${selection.search.candidates} order by "key" ${sql.raw(direction)}`,
    MAX_CANDIDATES + 1,
  );
}

/** The first rows in the date range, unless the sort's own index can seek it. */
async function dateCandidates(db: Db, { selection, ordering }: KeysQuery): Promise<number[] | null> {
  const { storeId, unitId, createdFrom, createdBefore } = selection.filters;
  if ('createdAt' in ordering.keys || (createdFrom ?? createdBefore) === undefined) return null;
  const range = { ...selection, filters: { storeId, unitId, createdFrom, createdBefore }, search: undefined };
  return firstKeys(
    db,
    sql`select "serial" as "key" ${scanSortIndex(db, range, ['createdAt'])}`,
    MAX_CANDIDATES + 1,
  );
}

export async function narrow(db: Db, query: KeysQuery): Promise<Narrowing> {
  if (query.selection.statuses.length === 0) return { candidates: [] };
  const matches = await searchCandidates(db, query);
  if (matches && matches.length <= MAX_CANDIDATES) return { candidates: matches };
  const inRange = await dateCandidates(db, query);
  if (inRange && inRange.length <= MAX_CANDIDATES) return { candidates: inRange };
  if (!matches) return {};

  // If a few of the matches overfill the page, the true page ends no later than theirs.
  const [limit, sample] = [query.limit + 1, matches.slice(0, SAMPLE)];
  const pastEnd = (await selectKeys(db, { ...query, limit }, { candidates: sample }).execute(db)).rows[limit];
  if (!pastEnd) return {};
  const [firstKey, secondKey, thirdKey] = Object.values(pastEnd);
  return { end: { firstKey, secondKey, thirdKey } };
}
