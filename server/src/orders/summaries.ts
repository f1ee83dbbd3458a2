import { LIMITS } from '@rqa/domain/limits';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import { sql } from 'kysely';
import { unreadCountIn } from '../chat/unread.ts';
import type { Call } from '../core/context.ts';
import { reusable } from '../db/reusable.ts';
import type { OrderRow } from '../db/tables/orders.ts';
import { isWanted, loaderArgs, type LoaderArgs, type WantedRows } from '../lists/wanted-rows.ts';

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

const findOrders = reusable((db, args: LoaderArgs) => {
  const unreadInAllThreads = sql<number>`(
    select cast(coalesce(sum(${unreadCountIn('threads.id', args.readerId)}), 0) as bigint)
    from "threads" where "threads"."subjectId" = "orders"."id")`;
  return db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .leftJoin('units', 'units.id', 'orders.unitId')
    .select(OWN_COLUMNS)
    .select(['stores.name as storeName', 'stores.code as storeCode', 'units.name as unitName'])
    .select(unreadInAllThreads.as('unreadCount'))
    .where(isWanted(db, 'orders', args));
});

export async function loadOrders(call: Call, wanted: WantedRows): Promise<LoadedOrder[]> {
  const { rows } = await findOrders(call.db, loaderArgs(call, wanted));
  for (const row of rows) row.unreadCount = Math.min(row.unreadCount, LIMITS.countCap);
  return rows;
}
