import { BEFORE_READY_STAGES, WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import type { QuoteStatus } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { Dashboard, DashboardQuery } from '@rqa/domain/schemas/overview';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { AUDIT_COLUMNS } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { allOf, isOneOf } from '../db/expressions.ts';
import { throughIndex } from '../db/listed-table.ts';
import { pastProductionDue } from '../orders/list.ts';
import { loadOrders } from '../orders/summaries.ts';

const OVERDUE_SHOWN = 5;
const ACTIVITY_SHOWN = 10;

function matching({ storeId, unitId }: DashboardQuery): RawBuilder<SqlBool> {
  return allOf(storeId && sql`"storeId" = ${storeId}`, unitId && sql`"unitId" = ${unitId}`);
}

function overdueRows(call: Context, filters: DashboardQuery): RawBuilder<unknown> {
  return sql`from ${throughIndex(call.db, 'orders', ['status', 'productionDue'])}
    where ${allOf(isOneOf('status', BEFORE_READY_STAGES), pastProductionDue(call), matching(filters))}`;
}

type Counts = Dashboard['counts'] & { overdue: number };

/** Read from the counts that triggers keep. Only the overdue depend on the day, and are counted in their index. */
async function countAll(call: Context, filters: DashboardQuery): Promise<Counts> {
  const kept = (table: string, statuses: readonly string[], wanted: DashboardQuery): RawBuilder<number> =>
    sql`(select cast(coalesce(sum("count"), 0) as bigint) from ${sql.id(table)}
      where ${isOneOf('status', statuses)} and ${matching(wanted)})`;
  // Quotations have no unit, so their counts ignore that filter.
  const quotations = (status: QuoteStatus) => kept('quotationCounts', [status], { storeId: filters.storeId });
  const { rows } = await sql<Counts>`select
    ${quotations('submitted')} as "submitted",
    ${quotations('under_review')} as "underReview",
    ${quotations('approved')} as "awaitingDocuments",
    ${kept('orderCounts', WITH_UNIT_STAGES, filters)} as "inProduction",
    ${kept('orderCounts', ['dispatched'], filters)} as "dispatched",
    (select count(*) ${overdueRows(call, filters)}) as "overdue"`.execute(call.db);
  return rows[0] as Counts;
}

async function longestOverdue(call: Call<AdminCaller>, filters: DashboardQuery): Promise<OrderSummary[]> {
  const orders = await loadOrders(
    call,
    sql`"serial" in (select "serial" ${overdueRows(call, filters)}
      order by "productionDue", "serial" limit ${sql.lit(OVERDUE_SHOWN)})`,
  );
  return orders.sort(
    (a, b) => String(a.productionDue).localeCompare(String(b.productionDue)) || a.serial - b.serial,
  );
}

function recentActivity({ db }: Context, filters: DashboardQuery): Promise<AuditEvent[]> {
  return db
    .selectFrom('auditEvents')
    .select(AUDIT_COLUMNS)
    .where('subjectType', 'in', ['quotation', 'order'])
    .where(matching(filters))
    .orderBy('serial', 'desc')
    .limit(ACTIVITY_SHOWN)
    .execute();
}

export async function readDashboard(call: Call<AdminCaller>, filters: DashboardQuery): Promise<Dashboard> {
  const { overdue, ...counts } = await countAll(call, filters);
  return {
    counts,
    overdue: { count: overdue, items: overdue > 0 ? await longestOverdue(call, filters) : [] },
    activity: await recentActivity(call, filters),
  };
}
