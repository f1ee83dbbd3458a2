import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalidFields } from '../core/errors.ts';
import type { Bindable } from '../db/prepared.ts';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

/** The one to three columns to sort by, which together must be unique. Rows must hold each under its name. */
export interface Ordering {
  keys: Record<string, 'integer' | 'text'>;
  direction: 'asc' | 'desc';
}

export const NEWEST_FIRST: Ordering = { keys: { createdAt: 'integer', id: 'text' }, direction: 'desc' };

/** The keys of the last row of the page before. */
export interface Position<Key = string | number> {
  firstKey?: Key | undefined;
  secondKey?: Key | undefined;
  thirdKey?: Key | undefined;
}

/** A cursor names its ordering, so that one from another list or sort is refused rather than misread. */
const nameOf = ({ keys, direction }: Ordering): string => `${Object.keys(keys)[0]} ${direction}`;

export function readCursor(cursor: string | undefined, ordering: Ordering): Position {
  if (!cursor) return {};
  const [name, ...values] = Buffer.from(cursor, 'base64url').toString().split('|');
  const types = Object.values(ordering.keys);
  const fits = (value: string, index: number): boolean =>
    (types[index] === 'integer' ? /^\d{1,16}$/ : /^[\w-]+$/).test(value);
  if (name !== nameOf(ordering) || values.length !== types.length || !values.every(fits)) {
    throw invalidFields({ cursor: 'Not a cursor from this list' });
  }
  const [firstKey, secondKey, thirdKey] = values.map((value, index) =>
    types[index] === 'integer' ? Number(value) : value,
  );
  return { firstKey, secondKey, thirdKey };
}

/** True for the rows that come after the position. */
export function pastPosition(
  { firstKey, secondKey, thirdKey }: Position<Bindable<string | number>>,
  ordering: Ordering,
): RawBuilder<SqlBool> {
  if (firstKey === undefined) return sql`true`;
  const columns = Object.keys(ordering.keys).map((key) => sql.ref(key));
  const comparison = sql.raw(ordering.direction === 'asc' ? '>' : '<');
  return sql`(${sql.join(columns)}) ${comparison} (${sql.join([firstKey, secondKey, thirdKey].slice(0, columns.length))})`;
}

export function cursorAfter(keys: unknown[], ordering: Ordering): string {
  return Buffer.from([nameOf(ordering), ...keys].join('|')).toString('base64url');
}

/** Narrows a query to the page after a position, with one extra row to show whether another page follows. */
export function selectPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  ordering: Ordering,
  position: Position<Bindable<string | number>>,
  limit: number,
): SelectQueryBuilder<Schema, Table, Row> {
  return Object.keys(ordering.keys)
    .reduce((sorted, key) => sorted.orderBy(sql.ref(key), ordering.direction), query)
    .where(pastPosition(position, ordering))
    .limit(sql.lit(limit + 1));
}

/** Makes a page of the rows that `selectPage` found. */
export function toPage<Row>(rows: Row[], ordering: Ordering, limit: number): Page<Row> {
  const last = rows[limit - 1] as Record<string, unknown>;
  const keys = rows.length > limit && Object.keys(ordering.keys).map((key) => last[key]);
  return { items: rows.slice(0, limit), nextCursor: keys ? cursorAfter(keys, ordering) : null };
}

/** Reads one page by key, so that a deep page costs the same as the first. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  ordering: Ordering,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  const rows = await selectPage(query, ordering, readCursor(cursor, ordering), limit).execute();
  return toPage(rows as Row[], ordering, limit);
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
