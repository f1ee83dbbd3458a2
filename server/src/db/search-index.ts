import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import type { Bindable } from './prepared.ts';

/** Tests one row, with no index. */
export function holdsText(db: Db, column: string, needle: Bindable<string>): RawBuilder<SqlBool> {
  return sql`${sql.raw(isPostgres(db) ? 'strpos' : 'instr')}(${sql.ref(column)}, ${needle}) > 0`;
}

export interface SearchTerm {
  needle: string;
  /** The needle as the trigram index takes it. */
  pattern: string;
}

export function searchTerm(db: Db, needle: string): SearchTerm {
  const pattern = isPostgres(db)
    ? `%${needle.replace(/[\\%_]/g, '\\$&')}%`
    : `"${needle.replaceAll('"', '""')}"`;
  return { needle, pattern };
}

/** Selects, as `key`, the serials of the rows whose `searchText` holds a term of three characters or more. */
export function indexedMatches(db: Db, table: string, pattern: Bindable<string>): RawBuilder<unknown> {
  if (isPostgres(db))
    return sql`select "serial" as "key" from ${sql.id(table)} where "searchText" like ${pattern}`;
  const index = sql.id(`${table}Search`);
  return sql`select rowid as "key" from ${index} where ${index} match ${pattern}`;
}
