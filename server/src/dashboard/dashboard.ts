import { dateIn } from '@rqa/domain/calendar';
import { BEFORE_READY_STAGES, WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { Dashboard, DashboardQuery } from '@rqa/domain/schemas/overview';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { AUDIT_COLUMNS } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf, isOneOf } from '../db/expressions.ts';
import { throughIndex } from '../db/listed-table.ts';
import { reusable } from '../db/reusable.ts';
import { pastProductionDue } from '../orders/list.ts';
import { loadOrders } from '../orders/summaries.ts';

const OVERDUE_SHOWN = 5;
const ACTIVITY_SHOWN = 10;

function matching({ storeId, unitId }: DashboardQuery): RawBuilder<SqlBool> {
  return allOf(storeId && sql`"storeId" = ${storeId}`, unitId && sql`"unitId" = ${unitId}`);
}

type Filters = DashboardQuery & { today: string };

function overdueRows(db: Db, filters: Filters): RawBuilder<unknown> {
  return sql`from ${throughIndex(db, 'orders', ['status', 'productionDue'])}
    where ${allOf(isOneOf('status', BEFORE_READY_STAGES), pastProductionDue(filters.today), matching(filters))}`;
}

type Counts = Dashboard['counts'] & { overdue: number };

/** Read from the counts that triggers keep. Only the overdue depend on the day, and are counted in their index. */
const countAll = reusable((db, filters: Filters) => {
  const kept = (table: string, statuses: readonly string[], wanted: DashboardQuery): RawBuilder<number> =>
    sql`(select cast(coalesce(sum("count"), 0) as bigint) from ${sql.id(table)}
      where ${isOneOf('status', statuses)} and ${matching(wanted)})`;
  // Quotations have no unit, so their counts ignore that filter.
  const quotations = (status: QuoteStatus) => kept('quotationCounts', [status], { storeId: filters.storeId });
  return sql<Counts>`select
    ${quotations('submitted')} as "submitted",
    ${quotations('under_review')} as "underReview",
    ${quotations('approved')} as "awaitingDocuments",
    ${kept('orderCounts', WITH_UNIT_STAGES, filters)} as "inProduction",
    ${kept('orderCounts', ['dispatched'], filters)} as "dispatched",
    (select count(*) ${overdueRows(db, filters)}) as "overdue"`;
});

const findLongestOverdue = reusable(
  (db, filters: Filters) => sql<{ serial: number }>`
    select "serial" ${overdueRows(db, filters)} order by "productionDue", "serial" limit ${sql.lit(OVERDUE_SHOWN)}`,
);

const findActivity = reusable((db, filters: DashboardQuery) =>
  db
    .selectFrom('auditEvents')
    .select(AUDIT_COLUMNS)
    .where(isOneOf('subjectType', ['quotation', 'order']))
    .where(matching(filters))
    .orderBy('serial', 'desc')
    .limit(sql.lit(ACTIVITY_SHOWN)),
);

async function longestOverdue(call: Call<AdminCaller>, filters: Filters): Promise<OrderSummary[]> {
  const serials = (await findLongestOverdue(call.db, filters)).rows.map(({ serial }) => serial);
  const orders = await loadOrders(call, { serials });
  return orders.sort((a, b) => serials.indexOf(a.serial) - serials.indexOf(b.serial));
}

export async function readDashboard(call: Call<AdminCaller>, query: DashboardQuery): Promise<Dashboard> {
  const filters = { today: dateIn(call.timeZone, call.now()), ...query };
  const { overdue, ...counts } = (await countAll(call.db, filters)).rows[0] as Counts;
  return {
    counts,
    overdue: { count: overdue, items: overdue > 0 ? await longestOverdue(call, filters) : [] },
    activity: (await findActivity(call.db, query)).rows,
  };
}
