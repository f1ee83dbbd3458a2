import { BEFORE_READY_STAGES, WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { Dashboard, DashboardQuery } from '@rqa/domain/schemas/overview';
import { AUDIT_COLUMNS } from '../audit/audit-log.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { isAmong } from '../db/expressions.ts';
import { pastProductionDue } from '../orders/list.ts';
import { loadOrders } from '../orders/summaries.ts';
import { countQuotations } from '../quotations/list.ts';

const OVERDUE_SHOWN = 5;
const ACTIVITY_SHOWN = 10;

async function countOrders(
  { db }: Context,
  filters: DashboardQuery,
): Promise<Pick<Dashboard['counts'], 'inProduction' | 'dispatched'>> {
  return db
    .selectFrom('orderCounts')
    .select(({ fn, cast, lit }) => [
      cast<number>(
        fn.coalesce(fn.sum('count').filterWhere('status', '<>', 'dispatched'), lit(0)),
        'bigint',
      ).as('inProduction'),
      cast<number>(
        fn.coalesce(fn.sum('count').filterWhere('status', '=', 'dispatched'), lit(0)),
        'bigint',
      ).as('dispatched'),
    ])
    .where('status', 'in', [...WITH_UNIT_STAGES, 'dispatched'])
    .where((row) => row.and(filters))
    .executeTakeFirstOrThrow();
}

/** The number of overdue orders, and the longest overdue of them. */
async function overdueOrders(
  call: Call<AdminCaller>,
  filters: DashboardQuery,
): Promise<Dashboard['overdue']> {
  const overdue = call.db
    .selectFrom('orders')
    .where('status', 'in', BEFORE_READY_STAGES)
    .where(pastProductionDue(call))
    .where((row) => row.and(filters));
  const { count } = await overdue
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count === 0) return { count, items: [] };

  const first = await overdue
    .select('serial')
    .orderBy('productionDue')
    .orderBy('serial')
    .limit(OVERDUE_SHOWN)
    .execute();
  const serials = first.map(({ serial }) => serial);
  const items = await loadOrders(call, isAmong(call.db, 'serial', serials));
  return { count, items: items.sort((a, b) => serials.indexOf(a.serial) - serials.indexOf(b.serial)) };
}

function recentActivity({ db }: Context, filters: DashboardQuery): Promise<AuditEvent[]> {
  return db
    .selectFrom('auditEvents')
    .select(AUDIT_COLUMNS)
    .where('subjectType', 'in', ['quotation', 'order'])
    .where((row) => row.and(filters))
    .orderBy('serial', 'desc')
    .limit(ACTIVITY_SHOWN)
    .execute();
}

/** Quotations have no unit, so their counts ignore that filter. */
export async function readDashboard(call: Call<AdminCaller>, filters: DashboardQuery): Promise<Dashboard> {
  const { counts } = await countQuotations(call, { storeId: filters.storeId });
  return {
    counts: {
      submitted: counts.submitted,
      underReview: counts.under_review,
      awaitingDocuments: counts.approved,
      ...(await countOrders(call, filters)),
    },
    overdue: await overdueOrders(call, filters),
    activity: await recentActivity(call, filters),
  };
}
