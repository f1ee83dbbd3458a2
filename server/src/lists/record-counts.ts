import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/connection.ts';
import { asList } from '../db/expressions.ts';
import { perShape, prepared, type Placeholders } from '../db/prepared.ts';
import {
  byShortlist,
  bySortIndex,
  stretchesOf,
  type Kinds,
  type Selection,
  type Tests,
} from './selection.ts';
import { searchShortlist } from './shortlists.ts';

/** Counting walks much further than a page does, so a longer shortlist pays. */
const SHORTLIST_FOR_COUNTS = 2000;

interface StatusCount {
  status: string;
  count: number;
}

const queryFor = perShape(({ kinds, cap }: { kinds: Kinds; cap: number }) =>
  prepared((db, tests: Placeholders<Tests & { shortlist?: unknown }>) => {
    if (tests.shortlist) {
      return sql<StatusCount>`select "status", count(*) as "count"
        ${byShortlist(db, { kinds, tests }, tests.shortlist)} group by "status"`;
    }
    const countUpToCap = (status: string): RawBuilder<unknown> => {
      // Asking for the index's own order keeps PostgreSQL from scanning the table for a rare status.
      const stretches = stretchesOf({ ...kinds, statuses: [status] }).map(
        (one) => sql`select 1 from (
          select 1 ${bySortIndex(db, { kinds: one, tests }, 'createdAt')} order by "createdAt" limit ${sql.lit(cap)}
        ) as "stretch"`,
      );
      return sql`select ${sql.lit(status)} as "status", count(*) as "count"
        from (${sql.join(stretches, sql` union all `)} limit ${sql.lit(cap)}) as "capped"`;
    };
    return sql<StatusCount>`${sql.join(kinds.statuses.map(countUpToCap), sql` union all `)}`;
  }),
);

/** The number of selected rows in each status, counting no further than `cap`. A status with none may be left out. */
export async function countRecords(db: Db, selection: Selection, cap: number): Promise<StatusCount[]> {
  const serials = await searchShortlist(db, selection, SHORTLIST_FOR_COUNTS);
  if (serials?.length === 0) return [];
  const { kinds, tests } = selection;
  const shortlist = serials ? asList(db, serials) : undefined;
  const { rows } = await queryFor({ kinds, cap })(db, { shortlist, ...tests });
  return rows.map(({ status, count }) => ({ status, count: Math.min(count, cap) }));
}
