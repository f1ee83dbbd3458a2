import { sql } from 'kysely';
import { createTable, isPostgres, type Column, type Unmigrated } from './tables.ts';

/** `timing` is, for example, `after update of "status"`. `statements` may read `old` and `new`. */
export async function createTrigger(
  db: Unmigrated,
  trigger: { name: string; table: string; timing: string; statements: string[]; when?: string },
): Promise<void> {
  const { name, table, timing, statements, when } = trigger;
  const head = `create trigger "${name}" ${timing} on "${table}" for each row ${when ? `when (${when})` : ''}`;
  const body = `begin ${statements.join('; ')};`;
  if (isPostgres(db)) {
    await sql
      .raw(`create function "${name}"() returns trigger language plpgsql as $$ ${body} return null; end $$`)
      .execute(db);
    await sql.raw(`${head} execute function "${name}"()`).execute(db);
  } else {
    await sql.raw(`${head} ${body} end`).execute(db);
  }
}

export async function dropTrigger(db: Unmigrated, name: string): Promise<void> {
  const statement = isPostgres(db) ? `drop function "${name}" cascade` : `drop trigger "${name}"`;
  await sql.raw(statement).execute(db);
}

/** Makes the database itself refuse to change or remove the table's rows. */
export async function makeAppendOnly(db: Unmigrated, table: string): Promise<void> {
  const refusal = `'${table} is append-only'`;
  const statements = [isPostgres(db) ? `raise exception ${refusal}` : `select raise(abort, ${refusal})`];
  for (const event of ['update', 'delete']) {
    await createTrigger(db, { name: `${table}_no_${event}`, table, timing: `before ${event}`, statements });
  }
  if (isPostgres(db)) {
    await sql
      .raw(
        `create trigger "${table}_no_truncate" before truncate on "${table}" execute function "${table}_no_delete"()`,
      )
      .execute(db);
  }
}

/**
 * Creates `countsTable`, holding the number of rows of `table` for each combination of `columns` (null is
 * counted as ''), and keeps it right inside every write's own transaction.
 */
export async function keepCounts(
  db: Unmigrated,
  table: string,
  countsTable: string,
  columns: string[],
): Promise<void> {
  const groups = Object.fromEntries(columns.map((column): [string, Column] => [column, 'text']));
  await createTable(db, countsTable, { ...groups, count: 'integer' }, columns);

  const names = columns.map((column) => `"${column}"`).join(', ');
  const groupOf = (row: 'old' | 'new'): string =>
    columns.map((column) => `coalesce(${row}."${column}", '')`).join(', ');
  // Counters are locked in one order, so that opposite moves cannot deadlock.
  const add = (changes: string): string[] => [
    `insert into "${countsTable}" (${names}, "count")
     select * from (${changes}) as changes where true order by ${columns.map((_, index) => index + 1).join(', ')}
     on conflict (${names}) do update set "count" = "${countsTable}"."count" + excluded."count"`,
  ];

  await createTrigger(db, {
    name: `${countsTable}_insert`,
    table,
    timing: 'after insert',
    statements: add(`values (${groupOf('new')}, 1)`),
  });
  await createTrigger(db, {
    name: `${countsTable}_update`,
    table,
    timing: `after update of ${names}`,
    when: `(${groupOf('old')}) <> (${groupOf('new')})`,
    statements: add(`values (${groupOf('old')}, -1), (${groupOf('new')}, 1)`),
  });
}
