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

type Target = Kysely<Record<string, Row>>;
type OnProgress = (table: string, done: number, all: number) => void;

/** The tables that hold data. Search indexes are left out, since PostgreSQL builds its own. */
export function dataTablesOf(source: Sqlite.Database): string[] {
  const tables = `select name from pragma_table_list
    where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*' order by name`;
  return source.prepare<[], string>(tables).pluck().all();
}

/** Rows may refer to later rows or tables, so foreign keys are checked once, after all rows are in. */
async function withoutForeignKeys(trx: Target, work: () => Promise<void>): Promise<void> {
  const { rows } = await sql<{ remove: string; add: string }>`select
      format('alter table %s drop constraint %I', conrelid::regclass, conname) as "remove",
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
    from pg_constraint where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))`.execute(
    trx,
  );
  for (const { remove } of rows) await sql.raw(remove).execute(trx);
  await work();
  for (const { add } of rows) await sql.raw(add).execute(trx);
}

async function copyTable(
  source: Sqlite.Database,
  trx: Target,
  name: string,
  onProgress: OnProgress,
): Promise<void> {
  const table = sql.id(name);
  const all = source.prepare(`select count(*) from "${name}"`).pluck().get() as number;
  const rows = source.prepare<[], Row>(`select * from "${name}"`);
  let done = 0;
  const batch: Row[] = [];

  // The tables that triggers maintain are copied too, so the triggers must not count the rows again.
  await sql`alter table ${table} disable trigger user`.execute(trx);
  // An empty database still has the rows that its migrations and first opening made.
  await trx.deleteFrom(name).execute();
  for (const row of rows.iterate()) {
    batch.push(row);
    if (++done < all && batch.length < ROWS_A_STATEMENT) continue;
    await trx.insertInto(name).values(batch.splice(0)).execute();
    onProgress(name, done, all);
  }
  await sql`alter table ${table} enable trigger user`.execute(trx);

  if (rows.columns().some((column) => column.name === 'serial')) {
    await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, 'serial'), max("serial")) from ${table}`.execute(
      trx,
    );
  }
  await sql`analyze ${table}`.execute(trx);
}

/** Copies every table in one transaction, and fails if the target lacks one. Both must be at the same migration. */
export async function copyTables(source: Sqlite.Database, target: Db, onProgress: OnProgress): Promise<void> {
  await (target as unknown as Target).transaction().execute((trx) =>
    withoutForeignKeys(trx, async () => {
      for (const name of dataTablesOf(source)) await copyTable(source, trx, name, onProgress);
    }),
  );
}
