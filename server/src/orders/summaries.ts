import { LIMITS } from '@rqa/domain/limits';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import { sql, type Expression, type SqlBool } from 'kysely';
import { unreadCountIn } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import type { OrderRow } from '../db/tables/orders.ts';

/** A list row, with the stored values that the detail and the paging need besides. */
export type LoadedOrder = OrderSummary & Pick<OrderRow, 'serial' | 'cancelReason'>;

const OWN_COLUMNS = [
  'orders.id',
  'orders.createdAt',
  'orders.updatedAt',
  'serial',
  'ref',
  'storeId',
  'customerLabel',
  'type',
  'currency',
  'total',
  'status',
  'threadId',
  'quotationId',
  'unitId',
  'unitThreadId',
  'promisedDate',
  'productionDue',
  'carrier',
  'trackingRef',
  'confirmedBy',
  'cancelReason',
] as const;

export async function loadOrders({ db, caller }: Call, which: Expression<SqlBool>): Promise<LoadedOrder[]> {
  const unreadInAllThreads = sql<number>`(
    select cast(coalesce(sum(${unreadCountIn('threads.id', caller)}), 0) as bigint)
    from "threads" where "threads"."subjectId" = "orders"."id")`;
  const rows = await db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .leftJoin('units', 'units.id', 'orders.unitId')
    .select(OWN_COLUMNS)
    .select(['stores.name as storeName', 'stores.code as storeCode', 'units.name as unitName'])
    .select(unreadInAllThreads.as('unreadCount'))
    .where(which)
    .execute();
  return rows.map((row) => ({ ...row, unreadCount: Math.min(row.unreadCount, LIMITS.countCap) }));
}
