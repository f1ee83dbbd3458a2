import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { isPostgres, type Db } from './connection.ts';

export type Condition = Expression<unknown> | '' | false | null | undefined;

/** Empty conditions are left out. */
export function allOf(...conditions: Condition[]): RawBuilder<SqlBool> {
  const given = conditions.filter(Boolean);
  return given.length > 0 ? sql`${sql.join(given, sql` and `)}` : sql`true`;
}

/** For constants, which are written into the statement so that the planner sees them. */
export function isOneOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (${sql.join(values.map((value) => sql.lit(value)))})`;
}

/** `column in (...)` with one parameter, made by `asList`, so that lists of every length share a statement. */
export function isInList(
  db: Db,
  column: string,
  list: unknown,
  type: 'bigint' | 'text' = 'bigint',
): RawBuilder<SqlBool> {
  if (!isPostgres(db)) return sql`${sql.ref(column)} in (select value from json_each(${list}))`;
  // In a subquery, or PostgreSQL would plan the statement again for each list.
  const array = sql.raw(`${type}[]`);
  return sql`${sql.ref(column)} = any(cast((select cast(${list} as ${array})) as ${array}))`;
}

export function asList(db: Db, values: readonly (string | number)[]): unknown {
  return isPostgres(db) ? values : JSON.stringify(values);
}

/** Hides conditions from the planner, so that it tests them on each row and chooses no index for them. */
export function rowByRow(tests: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  return sql`coalesce(${tests}, false)`;
}

export function atMost(db: Db, value: Expression<number>, most: number): RawBuilder<number> {
  return sql`${sql.raw(isPostgres(db) ? 'least' : 'min')}(${value}, ${sql.lit(most)})`;
}

/**
 * For `$call`: locks the selected rows until the transaction ends, against all writers (`update`) or only
 * against those that would change them (`share`). A SQLite transaction already locks the whole database.
 */
export function lockRows(
  db: Db,
  strength: 'update' | 'share' = 'update',
): <Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
) => SelectQueryBuilder<Schema, Table, Row> {
  return (query) => {
    if (!isPostgres(db)) return query;
    return strength === 'share' ? query.forShare() : query.forNoKeyUpdate();
  };
}
