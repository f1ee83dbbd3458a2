import { LIMITS } from '@rqa/domain/limits';
import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import type { QueueQuery, ReviewQueue } from '@rqa/domain/schemas/review-queue';
import { sql, type RawBuilder } from 'kysely';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { allOf, isOneOf, rowByRow, type Condition } from '../db/expressions.ts';
import { withIndex } from '../db/index-scans.ts';
import { isSelected } from '../lists/scans.ts';
import { selectionOf } from '../lists/selection.ts';

/** How long a quotation is left to the colleague who opened it. */
const LEFT_TO_COLLEAGUE = 10 * MINUTE;

type Entry = NonNullable<ReviewQueue['next']>;

/**
 * The queue's one rule: resubmissions first, then the longest wait; after them, what a colleague has just opened;
 * last, what this admin skipped, in the order of skipping.
 */
export async function readQueue(call: Call<AdminCaller>, query: QueueQuery): Promise<ReviewQueue> {
  const { db, caller } = call;
  const { except, skipped = [], ...filters } = query;
  const selection = await selectionOf(call, 'quotations', { statuses: UNDECIDED_STATUSES, ...filters });
  const inOrder = (limit: number, condition?: Condition): RawBuilder<unknown> => sql`
    from ${withIndex(db, 'quotations', ['resubmitted', 'waitingSince'])}
    where ${isOneOf('status', UNDECIDED_STATUSES)}
      and ${rowByRow(allOf(isSelected(selection), except && sql`"id" <> ${except}`, condition))}
    order by "resubmitted" desc, "waitingSince", "serial" limit ${sql.lit(limit)}`;
  const entries = async (limit: number, condition: Condition): Promise<Entry[]> =>
    (await sql<Entry>`select "id", "ref" ${inOrder(limit, condition)}`.execute(db)).rows;

  const { rows } = await sql<Pick<ReviewQueue, 'waiting' | 'waitingSince'>>`
    select count(*) as "waiting", min("waitingSince") as "waitingSince"
    from (select "waitingSince" ${inOrder(LIMITS.queueCount)}) as "queue"`.execute(db);
  const { waiting = 0, waitingSince = null } = rows[0] ?? {};

  const isSkipped = skipped.length > 0 ? sql`"id" in (${sql.join(skipped)})` : sql`false`;
  const withColleague = sql`"openedBy" <> ${caller.id} and "openedAt" > ${call.now() - LEFT_TO_COLLEAGUE}`;
  const bySkipping = (first: Entry, second: Entry): number =>
    skipped.indexOf(first.id) - skipped.indexOf(second.id);
  const next =
    (await entries(1, sql`not (${isSkipped}) and not coalesce(${withColleague}, false)`))[0] ??
    (await entries(1, sql`not (${isSkipped})`))[0] ??
    (await entries(LIMITS.skipped, isSkipped)).sort(bySkipping)[0];
  return { next: next ?? null, waiting, waitingSince };
}
