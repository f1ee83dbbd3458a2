import { sql, type Expression, type SqlBool } from 'kysely';
import { readerOf } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { asList, isInList } from '../db/expressions.ts';

/** Which rows a list's loader reads: one by its id, or a page by its serials. */
export type WantedRows = { id: string } | { serials: number[] };

export interface LoaderArgs {
  id?: string;
  serials?: unknown;
  readerId: string | undefined;
}

export function loaderArgs({ db, caller }: Call, wanted: WantedRows): LoaderArgs {
  const readerId = readerOf(caller);
  return 'id' in wanted ? { id: wanted.id, readerId } : { serials: asList(db, wanted.serials), readerId };
}

export function isWanted(db: Db, table: string, { id, serials }: LoaderArgs): Expression<SqlBool> {
  return id ? sql`${sql.ref(`${table}.id`)} = ${id}` : isInList(db, 'serial', serials);
}
