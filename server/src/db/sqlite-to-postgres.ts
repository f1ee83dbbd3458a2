import type Sqlite from 'better-sqlite3';
import { sql, type Kysely } from 'kysely';
import type { Db } from './connection.ts';

type Row = Record<string, unknown>;

// PostgreSQL takes 65,535 values in a statement, and no table has 60 columns.
const ROWS_A_STATEMENT = 1000;

/** Keeps every other process out of the file until it is closed. */
export function lockExclusively(source: Sqlite.Database): void {
  source.pragma('busy_timeout = 1000');
  source.pragma('locking_mode = EXCLUSIVE');
  try {
    source.exec('begin exclusive');
  } catch (cause) {
    throw new Error(`${source.name} is in use. Stop the server first.`, { cause });
  }
}

/** Copies every table in one transaction. Both databases must be fully migrated. */
export async function copyTables(
  source: Sqlite.Database,
  target: Db,
  onProgress: (table: string, done: number, all: number) => void,
): Promise<void> {
  const targetTables = new Map((await target.introspection.getTables()).map((table) => [table.name, table]));
  // The order of creation puts each table after those that it refers to.
  const names = source
    .prepare("select name from sqlite_schema where type = 'table' order by rowid")
    .pluck()
    .all() as string[];

  await (target as unknown as Kysely<Record<string, Row>>).transaction().execute(async (trx) => {
    await trx.deleteFrom('secrets').execute();
    for (const name of names.filter((each) => targetTables.has(each))) {
      const table = sql.id(name);
      const all = source.prepare(`select count(*) from "${name}"`).pluck().get() as number;
      let done = 0;
      const batch: Row[] = [];

      // The tables that triggers keep are copied too, so the triggers must not count the rows again.
      await sql`alter table ${table} disable trigger user`.execute(trx);
      for (const row of source.prepare<[], Row>(`select * from "${name}"`).iterate()) {
        batch.push(row);
        if (++done < all && batch.length < ROWS_A_STATEMENT) continue;
        await trx.insertInto(name).values(batch.splice(0)).execute();
        onProgress(name, done, all);
      }
      await sql`alter table ${table} enable trigger user`.execute(trx);

      if (targetTables.get(name)?.columns.some((column) => column.name === 'serial')) {
        await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'serial'), max("serial")) from ${table}`.execute(
          trx,
        );
      }
      await sql`analyze ${table}`.execute(trx);
    }
  });
}
