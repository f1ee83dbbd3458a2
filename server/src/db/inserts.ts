import { sql, type Insertable } from 'kysely';
import { isPostgres, type Db } from './connection.ts';
import { perShape, preparedWrite } from './prepared.ts';
import type { Tables } from './tables/index.ts';

const insertInto = perShape(({ table, columns }: { table: string; columns: string[] }) =>
  preparedWrite((db, { json }: { json: string }) => {
    const names = sql.join(columns.map((column) => sql.id(column)));
    const rows = isPostgres(db)
      ? sql`select ${names} from json_populate_recordset(null::${sql.id(table)}, ${json})`
      : sql`select ${sql.join(columns.map((column) => sql`"value" ->> ${sql.lit(column)}`))} from jsonb_each(${json})`;
    return sql`insert into ${sql.id(table)} (${names}) ${rows}`;
  }),
);

/**
 * Inserts rows that all have the first one's columns. They travel as JSON, so any number share one statement. In a
 * transaction, a failure may be reported by a later statement or by the commit.
 */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [first] = rows;
  if (first) await insertInto({ table, columns: Object.keys(first) })(db, { json: JSON.stringify(rows) });
}
