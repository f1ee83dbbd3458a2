import { sql, type RawBuilder } from 'kysely';
import { createSortIndex, dropSortIndex } from './frozen/listed-table.ts';
import { searchText } from './frozen/search-text.ts';
import { createIndex, isPostgres, type Unmigrated } from './frozen/tables.ts';
import { createTrigger, dropTrigger, makeAppendOnly } from './frozen/triggers.ts';

/** Rows are rebuilt this many at a time, so that memory does not grow with the company. */
const BATCH = 200;

/** The columns of each table that name whom a row belongs to. */
const OWNERS = { quotations: ['storeId'], orders: ['storeId', 'unitId'], messages: ['threadId'] };
type Table = keyof typeof OWNERS;

/** `lines` is a JSON array that holds the description, metal and stone of each line. */
type Source = { id: string; lines: string | null } & Record<string, string | null>;

async function dropSearchIndex(db: Unmigrated, table: Table): Promise<void> {
  const index = `${table}Search`;
  if (isPostgres(db)) return db.schema.dropIndex(index).execute();
  await dropTrigger(db, `${index}_insert`);
  if (table !== 'messages') await dropTrigger(db, `${index}_update`);
  await db.schema.dropTable(index).execute();
}

/** On SQLite it also indexes the end of each owner's id, so that one lookup can match both words and owners. */
async function createSearchIndex(db: Unmigrated, table: Table): Promise<void> {
  const index = `${table}Search`;
  if (isPostgres(db)) {
    await sql.raw(`create index "${index}" on "${table}" using gin ("searchText" gin_trgm_ops)`).execute(db);
    return;
  }

  const entryOf = (row: string): string => {
    const owners = OWNERS[table].map((column) => `substr(${row}."${column}", -8)`);
    return `${row}.rowid, ${row}."searchText", concat_ws(' ', ${owners.join(', ')})`;
  };
  const columns = 'rowid, "searchText", "owners"';
  const options = "content='', tokenize='trigram case_sensitive 1'";
  await sql.raw(`create virtual table "${index}" using fts5("searchText", "owners", ${options})`).execute(db);
  await sql.raw(`insert into "${index}" (${columns}) select ${entryOf(table)} from ${table}`).execute(db);

  const add = `insert into "${index}" (${columns}) values (${entryOf('new')})`;
  await createTrigger(db, { name: `${index}_insert`, table, timing: 'after insert', statements: [add] });
  if (table === 'messages') return;
  await createTrigger(db, {
    name: `${index}_update`,
    table,
    timing: `after update of "${['searchText', ...OWNERS[table]].join('", "')}"`,
    statements: [`insert into "${index}" ("${index}", ${columns}) values ('delete', ${entryOf('old')})`, add],
  });
}

/** Sets each of `columns` to the search text of the fields that it names. `source` selects those from `"row"`. */
async function rebuild(
  db: Unmigrated,
  table: Table,
  source: RawBuilder<unknown>,
  columns: Record<string, string[]>,
): Promise<void> {
  const names = Object.keys(columns);
  const fieldsOf = (row: Source, field: string): (string | null)[] =>
    field === 'lines' ? (JSON.parse(row.lines ?? '[]') as (string | null)[][]).flat() : [row[field] ?? null];
  const textsOf = (row: Source): string[] =>
    Object.values(columns).map((fields) => searchText(fields.flatMap((field) => fieldsOf(row, field))));

  await dropSearchIndex(db, table);
  for (let after: string | undefined = ''; after !== undefined;) {
    const { rows }: { rows: Source[] } = await sql<Source>`
      select "row"."id", ${source} where "row"."id" > ${after} order by "row"."id" limit ${sql.lit(BATCH)}`.execute(
      db,
    );
    after = rows.at(-1)?.id;
    if (rows.length === 0) continue;
    const values = rows.map((row) => sql`(${sql.join([row.id, ...textsOf(row)])})`);
    await sql`with "texts" ("id", ${sql.join(names.map((name) => sql.id(name)))}) as (values ${sql.join(values)})
      update ${sql.id(table)} set ${sql.join(names.map((name) => sql`${sql.id(name)} = "texts".${sql.id(name)}`))}
      from "texts" where "texts"."id" = ${sql.id(table)}."id"`.execute(db);
  }
  await createSearchIndex(db, table);
}

async function rebuildRecords(db: Unmigrated): Promise<void> {
  const [list, each] = isPostgres(db) ? ['json_agg', 'json_build_array'] : ['json_group_array', 'json_array'];
  const contentOf = (quotation: string): RawBuilder<unknown> =>
    sql.raw(`(
      select "requirements" from "revisions"
      where "quotationId" = "${quotation}"."id" and "number" = "${quotation}"."currentRevision"
    ) as "requirements", (
      select cast(${list}(${each}("description", "metal", "stoneType") order by "position") as text) from "lineItems"
      where "quotationId" = "${quotation}"."id" and "revision" = "${quotation}"."currentRevision"
    ) as "lines"`);

  await rebuild(
    db,
    'quotations',
    sql`"ref", "customerLabel", ${contentOf('row')} from "quotations" as "row"`,
    {
      searchText: ['ref', 'customerLabel', 'requirements', 'lines'],
    },
  );
  await sql`alter table "orders" add column "unitSearchText" text not null default ''`.execute(db);
  const orders = sql`"row"."ref", "quotation"."ref" as "quotationRef", "row"."customerLabel", "trackingRef",
    ${contentOf('quotation')}
    from "orders" as "row" join "quotations" as "quotation" on "quotation"."id" = "row"."quotationId"`;
  await rebuild(db, 'orders', orders, {
    searchText: ['ref', 'quotationRef', 'customerLabel', 'trackingRef', 'requirements', 'lines'],
    unitSearchText: ['ref', 'requirements', 'lines'],
  });
}

/** Only the derived `searchText` changes, and the guards are back before the migration commits. */
async function rebuildMessages(db: Unmigrated): Promise<void> {
  await dropTrigger(db, 'messages_no_update');
  await dropTrigger(db, 'messages_no_delete');
  const source = sql`"body", "files"."name" from "messages" as "row" left join "files" on "files"."id" = "fileId"`;
  await rebuild(db, 'messages', source, { searchText: ['body', 'name'] });
  await makeAppendOnly(db, 'messages');
}

/**
 * Rebuilds the search text for the rule that matches words in any order. It now covers requirements and lines, and
 * leaves out the store's name, so that a rename changes no record. Totals are indexed within their currency.
 */
export async function up(db: Unmigrated): Promise<void> {
  for (const table of ['quotations', 'orders'] as const) {
    for (const owner of [null, ...OWNERS[table]]) {
      await dropSortIndex(db, table, owner, 'totalHundredths');
      const columns = ['status', 'type', 'currency', 'totalHundredths', 'serial', 'createdAt'];
      await createIndex(db, table, owner ? [owner, ...columns] : columns);
    }
    // A search tests a row's owners along with its text, so the index that it scans covers them.
    await dropSortIndex(db, table, null, 'createdAt');
    const covered = table === 'orders' ? ['productionDue', ...OWNERS.orders] : OWNERS.quotations;
    await createSortIndex(db, table, null, 'createdAt', covered);
  }
  await rebuildRecords(db);
  await rebuildMessages(db);
}
