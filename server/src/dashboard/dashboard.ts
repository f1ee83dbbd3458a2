import { dateIn } from '@rqa/domain/calendar';
import { BEFORE_READY_STAGES, WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import type { Dashboard, DashboardQuery } from '@rqa/domain/schemas/overview';
import { sql, type RawBuilder } from 'kysely';
import { AUDIT_COLUMNS } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf, isOneOf } from '../db/expressions.ts';
import { mergeInOrder, withIndex } from '../db/index-scans.ts';
import { preparedSelects } from '../db/prepared-selects.ts';
import type { Placeholders } from '../db/prepared.ts';
import { matchesFilters } from '../lists/filters.ts';
import { storedCount } from '../lists/record-counts.ts';
import { selectOrders } from '../orders/summaries.ts';

const OVERDUE_SHOWN = 5;
const ACTIVITY_SHOWN = 10;

type Filters = DashboardQuery & { dueBefore: string };

function overdueRows(
  db: Db,
  statuses: readonly string[],
  filters: Placeholders<Filters>,
): RawBuilder<unknown> {
  return sql`from ${withIndex(db, 'orders', ['status', 'productionDue'])}
    where ${allOf(isOneOf('status', statuses), matchesFilters(filters))}`;
}

/** Triggers maintain the counts by status. The overdue count depends on the day, so it is read from an index. */
const selectCounts = (db: Db, filters: Placeholders<Filters>) => {
  const { storeId, unitId } = filters;
  // Quotations have no unit, so their counts ignore that filter.
  const quotations = (status: QuoteStatus) =>
    storedCount('quotationCounts', [status], matchesFilters({ storeId }));
  const orders = (stages: readonly string[]) =>
    storedCount('orderCounts', stages, matchesFilters({ storeId, unitId }));
  return db.selectNoFrom([
    quotations('submitted').as('submitted'),
    quotations('under_review').as('underReview'),
    quotations('approved').as('awaitingDocuments'),
    orders(WITH_UNIT_STAGES).as('inProduction'),
    orders(['dispatched']).as('dispatched'),
    sql<number>`(select count(*) ${overdueRows(db, BEFORE_READY_STAGES, filters)})`.as('overdue'),
  ]);
};

const findFigures = preparedSelects(
  (db, { readerId, ...filters }: Placeholders<Filters & { readerId: string }>) => {
    const longestOverdue = mergeInOrder(
      db,
      BEFORE_READY_STAGES.map(
        (status) => sql`select "productionDue", "serial" ${overdueRows(db, [status], filters)}`,
      ),
      sql`"productionDue", "serial"`,
      OVERDUE_SHOWN,
    );
    return {
      counts: selectCounts(db, filters),
      overdue: selectOrders(db, readerId)
        .where(sql<boolean>`"serial" in (select "serial" from (${longestOverdue}) as "longest")`)
        .orderBy('productionDue')
        .orderBy('serial'),
      activity: db
        .selectFrom('auditEvents')
        .select(AUDIT_COLUMNS)
        .where(isOneOf('subjectType', ['quotation', 'order']))
        .where(matchesFilters({ storeId: filters.storeId, unitId: filters.unitId }))
        .orderBy('serial', 'desc')
        .limit(sql.lit(ACTIVITY_SHOWN)),
    };
  },
);

export async function readDashboard(call: Call<AdminCaller>, query: DashboardQuery): Promise<Dashboard> {
  const dueBefore = dateIn(call.timeZone, call.now());
  const found = await findFigures(call.db, { readerId: call.caller.id, dueBefore, ...query });
  const { overdue: count, ...counts } = found.counts[0] as (typeof found.counts)[number];
  return { counts, overdue: { count, items: found.overdue }, activity: found.activity };
}
