import type { Page } from '@rqa/domain/schemas/common';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalidFields } from '../core/errors.ts';
import type { Db } from '../db/connection.ts';
import { perShape, prepared } from '../db/prepared.ts';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

/** The one or two columns to sort by, which together must be unique. Rows must hold each under its name. */
export interface Ordering {
  keys: Record<string, 'integer' | 'text'>;
  direction: 'asc' | 'desc';
}

export const NEWEST_FIRST: Ordering = { keys: { createdAt: 'integer', id: 'text' }, direction: 'desc' };

/** The keys of the last row of the page before. */
export interface Position {
  firstKey?: string | number | undefined;
  secondKey?: string | number | undefined;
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
  const [firstKey, secondKey] = values.map((value, index) =>
    types[index] === 'integer' ? Number(value) : value,
  );
  return { firstKey, secondKey };
}

/** True for the rows that come after the position. */
export function pastPosition({ firstKey, secondKey }: Position, ordering: Ordering): RawBuilder<SqlBool> {
  if (firstKey === undefined) return sql`true`;
  const columns = Object.keys(ordering.keys).map((key) => sql.ref(key));
  const comparison = sql.raw(ordering.direction === 'asc' ? '>' : '<');
  return sql`(${sql.join(columns)}) ${comparison} (${sql.join([firstKey, secondKey].slice(0, columns.length))})`;
}

export function cursorAfter(keys: unknown[], ordering: Ordering): string {
  return Buffer.from([nameOf(ordering), ...keys].join('|')).toString('base64url');
}

/** A prepared query that is read a page at a time, by key, so that a deep page costs the same as the first. */
export function paged<Args extends object, Schema, Table extends keyof Schema, Row>(
  ordering: Ordering,
  build: (db: Db, args: Args) => SelectQueryBuilder<Schema, Table, Row>,
): (db: Db, page: PageRequest, args: Args) => Promise<Page<Row>> {
  const queryFor = perShape((limit: number) =>
    prepared((db, args: Args & Position) => {
      let query = build(db, args).where(pastPosition(args, ordering));
      for (const key of Object.keys(ordering.keys)) query = query.orderBy(sql.ref(key), ordering.direction);
      return query.limit(sql.lit(limit + 1));
    }),
  );
  return async (db, { cursor, limit }, args) => {
    const { rows } = await queryFor(limit)(db, Object.assign(readCursor(cursor, ordering), args));
    // The extra row shows that there is another page.
    const last = rows.length > limit && (rows[limit - 1] as Record<string, unknown>);
    const nextCursor = last
      ? cursorAfter(
          Object.keys(ordering.keys).map((key) => last[key]),
          ordering,
        )
      : null;
    return { items: rows.slice(0, limit) as Row[], nextCursor };
  };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
