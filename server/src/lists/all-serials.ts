import { LIMITS } from '@rqa/domain/limits';
import { sql } from 'kysely';
import type { Call } from '../core/context.ts';
import { refuseIf } from '../core/errors.ts';
import { firstKeys } from '../db/index-scans.ts';
import { narrow, orderOf, selectKeys } from './page-keys.ts';
import { readCursor, type Ordering } from './paging.ts';
import { selectionOf, type ListedTable, type SelectionRequest } from './selection.ts';

/** A whole list, for an export. One statement reads it, so a row that moves meanwhile is neither lost nor doubled. */
export async function allSerials(
  call: Call,
  table: ListedTable,
  request: SelectionRequest,
  ordering: Ordering,
): Promise<number[]> {
  const { db } = call;
  const limit = LIMITS.exportRows;
  const selection = await selectionOf(call, table, request);
  const query = { selection, ordering, limit, position: readCursor(undefined, ordering) };
  const narrowing = await narrow(db, query);
  if (narrowing.candidates?.length === 0) return [];

  const keys = sql`select "serial" as "key" from (${selectKeys(db, query, narrowing)}) as "listed"
    order by ${orderOf(ordering)}`;
  const serials = await firstKeys(db, keys, limit + 1);
  if (serials.length > limit) {
    refuseIf(
      `An export holds at most ${limit.toLocaleString('en-US')} rows. Choose a shorter range of dates.`,
    );
  }
  return serials;
}
