import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Unmigrated } from './columns.ts';
import { isPostgres, type Db } from './connection.ts';
import { createTrigger } from './triggers.ts';

export const TRIGRAMS = sql`tokenize='trigram case_sensitive 1'`;

/** Indexes the trigrams of `searchText`, in a table whose key is `serial`. */
export async function createSearchIndex(db: Unmigrated, table: string): Promise<void> {
  const index = `${table}Search`;
  if (isPostgres(db)) {
    await sql`create extension if not exists pg_trgm`.execute(db);
    await sql`create index ${sql.id(index)} on ${sql.id(table)} using gin ("searchText" gin_trgm_ops)`.execute(
      db,
    );
    return;
  }

  await sql`create virtual table ${sql.id(index)} using fts5(
    "searchText", content=${sql.lit(table)}, content_rowid='serial', ${TRIGRAMS}
  )`.execute(db);
  const add = `insert into "${index}" (rowid, "searchText") values (new."serial", new."searchText")`;
  const drop = `insert into "${index}" ("${index}", rowid, "searchText") values ('delete', old."serial", old."searchText")`;
  await createTrigger(db, { name: `${index}_insert`, table, timing: 'after insert', statements: [add] });
  await createTrigger(db, {
    name: `${index}_update`,
    table,
    timing: 'after update of "searchText"',
    statements: [drop, add],
  });
}

/** Tests one row, with no index. */
export function holdsText(db: Db, column: string, needle: string): RawBuilder<SqlBool> {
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
export function indexedMatches(db: Db, table: string, pattern: string): RawBuilder<unknown> {
  if (isPostgres(db))
    return sql`select "serial" as "key" from ${sql.id(table)} where "searchText" like ${pattern}`;
  const index = sql.id(`${table}Search`);
  return sql`select rowid as "key" from ${index} where ${index} match ${pattern}`;
}
