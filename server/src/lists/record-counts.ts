import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection.ts';
import { allOf, isOneOf, type Condition } from '../db/expressions.ts';
import { firstKeys } from '../db/index-scans.ts';
import { partitionsOf, scanCandidates, scanSortIndex } from './scans.ts';
import type { Selection } from './selection.ts';

/** Counting scans much further than a page does, so more candidates are worth reading. */
export const MAX_COUNTED = 2000;

interface StatusCount {
  status: string;
  count: number;
}

/** How many records have one of these statuses, from the counters that triggers maintain. */
export function storedCount(
  table: 'quotationCounts' | 'orderCounts',
  statuses: readonly string[],
  condition: Condition,
): RawBuilder<number> {
  return sql`(select cast(coalesce(sum("count"), 0) as bigint) from ${sql.id(table)}
    where ${allOf(isOneOf('status', statuses), condition)})`;
}

function countUpToCap(db: Db, selection: Selection, status: string, cap: number): RawBuilder<unknown> {
  // Asking for the index's own order keeps PostgreSQL from scanning the table for a rare status.
  const partitions = partitionsOf({ ...selection, statuses: [status] }).map(
    (partition) => sql`select 1 from (
      select 1 ${scanSortIndex(db, partition, ['createdAt'])} order by "createdAt" limit ${sql.lit(cap)}
    ) as "partition"`,
  );
  return sql`select ${sql.lit(status)} as "status", count(*) as "count"
    from (${sql.join(partitions, sql` union all `)} limit ${sql.lit(cap)}) as "capped"`;
}

/** The number of selected rows in each status, counting no further than `cap`. A status with none may be left out. */
export async function countRecords(db: Db, selection: Selection, cap: number): Promise<StatusCount[]> {
  const candidates = selection.search?.candidates;
  const serials =
    candidates && (await firstKeys(db, sql`${candidates} order by "key" desc`, MAX_COUNTED + 1));
  const amongCandidates = serials?.length
    ? await sql<StatusCount>`select "status", count(*) as "count"
        ${scanCandidates(db, selection, serials)} group by "status"`.execute(db)
    : { rows: [] };

  // If there are more candidates than were read, only a status that has reached the cap is settled.
  const readAll = serials && serials.length <= MAX_COUNTED;
  const settled = amongCandidates.rows.filter(({ count }) => readAll || count >= cap);
  const unsettled = readAll
    ? []
    : selection.statuses.filter((each) => !settled.some(({ status }) => status === each));
  const selects = unsettled.map((status) => countUpToCap(db, selection, status, cap));
  const scanned = selects.length
    ? await sql<StatusCount>`${sql.join(selects, sql` union all `)}`.execute(db)
    : { rows: [] };
  return [...settled, ...scanned.rows].map(({ status, count }) => ({ status, count: Math.min(count, cap) }));
}
