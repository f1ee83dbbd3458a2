import { LIMITS } from '@rqa/domain/limits';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import { sql, type SelectQueryBuilder } from 'kysely';
import { unreadCountIn } from '../chat/unread.ts';
import type { Db } from '../db/connection.ts';
import { atMost } from '../db/expressions.ts';
import { jsonBoolean } from '../db/json.ts';
import type { Bindable } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';

const OWN_COLUMNS = [
  'orders.id',
  'orders.createdAt',
  'orders.updatedAt',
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
] as const;

const LATEST_PERCENT = sql<number | null>`(
  select case when "stage" = "orders"."status" then "percent" end from "productionUpdates" as "updates"
  where "orderId" = "orders"."id" order by "updates"."createdAt" desc, "updates"."id" desc limit 1)`;

/** Selects list rows. `unitActive` is a JSON value, so the rows must be read as JSON. */
export function selectOrders(
  db: Db,
  readerId: Bindable<string> | undefined,
): SelectQueryBuilder<Tables, 'orders' | 'stores', OrderSummary> {
  const inAllThreads = sql<number>`cast(coalesce(sum(${unreadCountIn('threads.id', readerId)}), 0) as bigint)`;
  const unread = sql<number>`(
    select ${atMost(db, inAllThreads, LIMITS.countCap)} from "threads"
    where "threads"."subjectId" in ("orders"."id", "orders"."quotationId"))`;
  return db
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select(OWN_COLUMNS)
    .select(['stores.name as storeName', 'stores.code as storeCode'])
    .select((row) => {
      const unit = row.selectFrom('units').whereRef('id', '=', 'unitId');
      return [
        unit.select('name').as('unitName'),
        unit.select((found) => jsonBoolean(db, found.ref('units.active')).as('active')).as('unitActive'),
      ];
    })
    .select([LATEST_PERCENT.as('percent'), unread.as('unreadCount')]);
}
