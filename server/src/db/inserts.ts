import { sql, type Insertable } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { perShape, prepared, type Placeholders } from './prepared.ts';
import type { Tables } from './tables/index.ts';

const insertInto = perShape(({ table, columns }: { table: string; columns: string[] }) =>
  prepared((db, { json }: Placeholders<{ json: string }>) => {
    const names = sql.join(columns.map((column) => sql.id(column)));
    const rows = isPostgres(db)
      ? sql`select ${names} from json_populate_recordset(null::${sql.id(table)}, ${json})`
      : sql`select ${sql.join(columns.map((column) => sql`"value" ->> ${sql.lit(column)}`))} from jsonb_each(${json})`;
    return sql`insert into ${sql.id(table)} (${names}) ${rows}`;
  }),
);

/** Inserts rows that all have the first one's columns. They are sent as JSON, so any number share one statement. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [first] = rows;
  if (first) await insertInto({ table, columns: Object.keys(first) })(db, { json: JSON.stringify(rows) });
}
