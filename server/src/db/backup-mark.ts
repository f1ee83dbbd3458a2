import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { isPostgres, type Db } from './connection.ts';

// A database that came from a backup is recognised however it was put in place. A SQLite backup is marked in the
// file's header, which works at any migration; a PostgreSQL one is known by `company.tableOid`.

const OWN_OID = sql<number>`cast(cast(cast('company' as regclass) as oid) as bigint)`;

export function markAsBackup(copy: Sqlite.Database): void {
  copy.pragma('user_version = 1');
}

/** Whether the database is a backup that has not been used yet. Clears the mark, so call it in a transaction. */
export async function takeBackupMark(db: Db): Promise<boolean> {
  if (!isPostgres(db)) {
    const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
    const marked = rows[0]?.user_version === 1;
    if (marked) await sql`pragma user_version = 0`.execute(db);
    return marked;
  }
  const { tableOid, actual } = await db
    .selectFrom('company')
    .select(['tableOid', OWN_OID.as('actual')])
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (tableOid !== actual) await db.updateTable('company').set({ tableOid: actual }).execute();
  return tableOid !== null && tableOid !== actual;
}
