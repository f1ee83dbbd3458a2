import type { AuditAction } from '@rqa/domain/audit';
import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import { GOODS_LABELS, QUOTE_STATUS_LABELS, type GoodsType } from '@rqa/domain/quotation-flow';
import type { OrderListQuery } from '@rqa/domain/schemas/orders';
import type { QuotationListQuery } from '@rqa/domain/schemas/quotations';
import { sql, type RawBuilder } from 'kysely';
import type { Call } from '../core/context.ts';
import { asList, isInList, isOneOf } from '../db/expressions.ts';
import { allOrders } from '../orders/list.ts';
import { allQuotations } from '../quotations/list.ts';
import { STATUS_COLUMN } from '../quotations/stored-status.ts';
import { sheetOf, type Column, type Sheet } from './sheet.ts';

/** From the audit trail, which has the actor's name as it was then. Each of these actions happens once at most. */
function audited<Value>(
  field: 'actorName' | 'at',
  subjectId: string,
  ...actions: AuditAction[]
): RawBuilder<Value | null> {
  return sql`(select ${sql.id(field)} from "auditEvents"
    where "subjectId" = ${sql.ref(subjectId)} and ${isOneOf('action', actions)} limit 1)`;
}

interface DealRow {
  ref: string;
  storeCode: string;
  storeName: string;
  customerLabel: string;
  type: GoodsType;
  currency: string;
  total: string;
}

const STORE = ['stores.code as storeCode', 'stores.name as storeName'] as const;

const DEAL_COLUMNS: Column<DealRow>[] = [
  ['Reference', 'text', (row) => row.ref, 15],
  ['Store code', 'text', (row) => row.storeCode, 11],
  ['Store', 'text', (row) => row.storeName],
  ['Customer', 'text', (row) => row.customerLabel, 28],
  ['Type', 'text', (row) => GOODS_LABELS[row.type], 11],
  ['Currency', 'text', (row) => row.currency, 9],
  ['Total', 'amount', (row) => row.total],
];

export async function quotationSheet(call: Call, query: Omit<QuotationListQuery, 'limit'>): Promise<Sheet> {
  const { db } = call;
  const readRows = (serials: number[]) =>
    db
      .selectFrom('quotations')
      .innerJoin('stores', 'stores.id', 'storeId')
      .select(['quotations.serial', 'ref', 'customerLabel', 'type', 'currency', 'total', ...STORE])
      .select(['quotations.createdAt', 'requestedDate', 'currentRevision', 'decidedAt', 'closedAt'])
      .select(({ selectFrom, fn }) => [
        STATUS_COLUMN,
        fn.coalesce('rejectReason', 'closeReason').as('reason'),
        audited<string>('actorName', 'quotations.id', 'quotation.approve', 'quotation.reject').as(
          'decidedBy',
        ),
        selectFrom('orders').select('orders.ref').whereRef('orders.id', '=', 'orderId').as('orderRef'),
      ])
      .where(isInList(db, 'quotations.serial', asList(db, serials)))
      .execute();

  return sheetOf('Quotations', await allQuotations(call, query), readRows, [
    ...DEAL_COLUMNS,
    ['Status', 'text', (row) => (row.closedAt === null ? QUOTE_STATUS_LABELS[row.status] : 'Closed')],
    ['Revision', 'count', (row) => row.currentRevision],
    ['Submitted', 'time', (row) => row.createdAt],
    ['Requested date', 'date', (row) => row.requestedDate],
    ['Decided by', 'text', (row) => row.decidedBy],
    ['Decided', 'time', (row) => row.decidedAt],
    ['Closed', 'time', (row) => row.closedAt],
    ['Reason', 'text', (row) => row.reason, 36],
    ['Order', 'text', (row) => row.orderRef, 15],
  ]);
}

export async function orderSheet(call: Call, query: Omit<OrderListQuery, 'limit'>): Promise<Sheet> {
  const { db } = call;
  const readRows = (serials: number[]) =>
    db
      .selectFrom('orders')
      .innerJoin('stores', 'stores.id', 'storeId')
      .select(['orders.serial', 'ref', 'customerLabel', 'type', 'currency', 'total', 'status', ...STORE])
      .select(['orders.createdAt', 'promisedDate', 'productionDue', 'carrier', 'trackingRef', 'cancelReason'])
      .select(({ selectFrom }) => [
        selectFrom('units').select('units.name').whereRef('units.id', '=', 'unitId').as('unitName'),
        selectFrom('quotations')
          .select('quotations.ref')
          .whereRef('quotations.id', '=', 'quotationId')
          .as('quotationRef'),
        audited<string>('actorName', 'orders.quotationId', 'quotation.approve').as('approvedBy'),
        audited<number>('at', 'orders.quotationId', 'quotation.approve').as('approvedAt'),
        audited<string>('actorName', 'orders.id', 'order.confirm').as('confirmedBy'),
        audited<number>('at', 'orders.id', 'order.dispatch').as('dispatchedAt'),
      ])
      .where(isInList(db, 'orders.serial', asList(db, serials)))
      .execute();

  return sheetOf('Orders', await allOrders(call, query), readRows, [
    ...DEAL_COLUMNS,
    ['Status', 'text', (row) => ORDER_STAGE_LABELS[row.status]],
    ['Quotation', 'text', (row) => row.quotationRef, 15],
    ['Approved by', 'text', (row) => row.approvedBy],
    ['Approved', 'time', (row) => row.approvedAt],
    ['Confirmed by', 'text', (row) => row.confirmedBy],
    ['Confirmed', 'time', (row) => row.createdAt],
    ['Unit', 'text', (row) => row.unitName],
    ['Production due', 'date', (row) => row.productionDue],
    ['Promised date', 'date', (row) => row.promisedDate],
    ['Dispatched', 'time', (row) => row.dispatchedAt],
    ['Carrier', 'text', (row) => row.carrier],
    ['Tracking reference', 'text', (row) => row.trackingRef],
    ['Reason for cancelling', 'text', (row) => row.cancelReason, 36],
  ]);
}
