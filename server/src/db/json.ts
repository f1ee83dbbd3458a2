import { sql, type Expression, type RawBuilder } from 'kysely';
import * as postgres from 'kysely/helpers/postgres';
import * as sqlite from 'kysely/helpers/sqlite';
import type { Flag } from './columns.ts';
import { isPostgres, type Db } from './connection.ts';

/** A select that names each of its columns. */
export type Select<Row extends object = object> = Parameters<typeof sqlite.jsonArrayFrom<Row>>[0];

/** The rows of a select as the text of a JSON array. */
export function jsonText(db: Db, select: Select): RawBuilder<string> {
  return sql`cast(${(isPostgres(db) ? postgres : sqlite).jsonArrayFrom(select)} as text)`;
}

/** The same, for an answer that is sent as raw JSON. SQLite returns bytes, which saves decoding and encoding them. */
export function jsonToSend(db: Db, select: Select): RawBuilder<string | Buffer> {
  return isPostgres(db) ? jsonText(db, select) : sql`cast(${sqlite.jsonArrayFrom(select)} as blob)`;
}

// The next two make columns for such a select. They use SQLite's binary JSON, since JSON text would be quoted again.

export function jsonBoolean(db: Db, flag: Expression<Flag>): RawBuilder<boolean> {
  return isPostgres(db) ? sql`(${flag} = 1)` : sql`jsonb(iif(${flag}, 'true', 'false'))`;
}

export function jsonObject<Row extends object>(db: Db, select: Select<Row>): RawBuilder<Row | null> {
  return isPostgres(db)
    ? sql`${postgres.jsonObjectFrom(select)}`
    : sql`jsonb(${sqlite.jsonObjectFrom(select)})`;
}
