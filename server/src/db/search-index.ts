// `searchText` columns have a trigram index: an FTS5 table named `<table>Search` on SQLite, pg_trgm on PostgreSQL.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import type { Bindable } from './prepared.ts';

/** Tests one row's `searchText`, without the index. */
export function containsText(db: Db, needle: Bindable<string>): RawBuilder<SqlBool> {
  return sql`${sql.raw(isPostgres(db) ? 'strpos' : 'instr')}("searchText", ${needle}) > 0`;
}

/** The needle as an argument of `like` on PostgreSQL, or of `match` on SQLite. */
export function indexPattern(db: Db, needle: string): string {
  return isPostgres(db) ? `%${needle.replace(/[\\%_]/g, '\\$&')}%` : `"${needle.replaceAll('"', '""')}"`;
}

/** Selects, as `key`, the serials of the rows whose `searchText` contains a needle of three characters or more. */
export function indexedMatches(db: Db, table: string, needle: string): RawBuilder<unknown> {
  const [index, pattern] = [sql.id(`${table}Search`), indexPattern(db, needle)];
  return isPostgres(db)
    ? sql`select "serial" as "key" from ${sql.id(table)} where "searchText" like ${pattern}`
    : sql`select rowid as "key" from ${index} where ${index} match ${pattern}`;
}
