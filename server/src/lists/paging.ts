import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalidFields } from '../core/errors.ts';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

/** The columns to sort by, which together must be unique. Rows must hold each under its name without the table. */
export interface Ordering {
  keys: Record<string, 'integer' | 'text'>;
  direction: 'asc' | 'desc';
}

export const NEWEST_FIRST: Ordering = { keys: { createdAt: 'integer', id: 'text' }, direction: 'desc' };

const fieldsOf = ({ keys }: Ordering): string[] => Object.keys(keys).map((key) => key.replace(/^.*\./, ''));

/** A cursor names its ordering, so that one from another list or sort is refused rather than misread. */
const nameOf = (ordering: Ordering): string => `${fieldsOf(ordering)[0]} ${ordering.direction}`;

function readCursor(cursor: string, ordering: Ordering): (string | number)[] {
  const [name, ...values] = Buffer.from(cursor, 'base64url').toString().split('|');
  const types = Object.values(ordering.keys);
  const fits = (value: string, index: number): boolean =>
    (types[index] === 'integer' ? /^\d{1,16}$/ : /^[\w-]+$/).test(value);
  if (name !== nameOf(ordering) || values.length !== types.length || !values.every(fits)) {
    throw invalidFields({ cursor: 'Not a cursor from this list' });
  }
  return values.map((value, index) => (types[index] === 'integer' ? Number(value) : value));
}

/** True for the rows that come after the cursor. */
export function pastCursor(cursor: string, ordering: Ordering): RawBuilder<SqlBool> {
  const columns = sql.join(Object.keys(ordering.keys).map((key) => sql.ref(key)));
  const comparison = sql.raw(ordering.direction === 'asc' ? '>' : '<');
  return sql`(${columns}) ${comparison} (${sql.join(readCursor(cursor, ordering))})`;
}

/** Takes up to `limit + 1` rows: the extra one shows that there is another page. */
export function toPage<Row>(rows: Row[], ordering: Ordering, limit: number): Page<Row> {
  if (rows.length <= limit) return { items: rows, nextCursor: null };
  const last = rows[limit - 1] as Record<string, unknown>;
  const cursor = [nameOf(ordering), ...fieldsOf(ordering).map((field) => last[field])].join('|');
  return { items: rows.slice(0, limit), nextCursor: Buffer.from(cursor).toString('base64url') };
}

/** One page of a query, found by key, so that a deep page costs the same as the first. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  ordering: Ordering,
  { cursor, limit }: PageRequest,
): Promise<Page<Row>> {
  if (cursor) query = query.where(pastCursor(cursor, ordering));
  for (const key of Object.keys(ordering.keys)) query = query.orderBy(sql.ref(key), ordering.direction);
  return toPage((await query.limit(limit + 1).execute()) as Row[], ordering, limit);
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
