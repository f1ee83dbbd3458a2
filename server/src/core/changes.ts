import type { AuditAction } from '@rqa/domain/audit';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { RecordChange } from '@rqa/domain/schemas/events';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { audit } from '../audit/audit-log.ts';
import { ROOMS } from '../realtime/hub.ts';
import type { Writing } from './write.ts';

type ChangeTo<Type, Row extends { status: string }> = {
  subjectType: Type;
  /** The list row as it now stands, and nothing more: it is sent to every admin. */
  row: Omit<Row, 'unreadCount'>;
  /** The status before; null for a new record. */
  from: Row['status'] | null;
};

export type Change = (ChangeTo<'quotation', QuotationSummary> | ChangeTo<'order', OrderSummary>) & {
  action: AuditAction;
  note?: string | null;
  /** What the audit event records in place of the two statuses, such as the old and new unit. */
  audited?: { from: string | null; to: string | null };
};

/** The actions that partners are told of. Any other is the office's own business. */
const TOLD_TO_STORES = new Set<AuditAction>([
  'quotation.submit',
  'quotation.open',
  'quotation.approve',
  'quotation.revise',
  'quotation.reject',
  'quotation.resubmit',
  'quotation.convert',
  'quotation.amend',
  'quotation.close',
  'quotation.reopen',
  'quotation.restart',
  'document.upload',
  'document.verify',
  'document.reject',
  'order.confirm',
  'order.assign',
  'order.dates',
  'order.report',
  'order.advance',
  'order.rework',
  'order.dispatch',
  'order.shipment',
  'order.complete',
  'order.cancel',
]);
const TOLD_TO_UNITS = new Set<AuditAction>([...TOLD_TO_STORES, 'order.change_unit', 'order.instruct']);

/** Audits a change to a quotation or order, and after the commit tells the admins, its store and its unit. */
export async function reportChange(tx: Writing, change: Change): Promise<AuditEvent> {
  const { subjectType, row, action, from } = change;
  const unitId = change.subjectType === 'order' ? change.row.unitId : null;
  const audited = await audit(tx, {
    action,
    subjectType,
    subjectId: row.id,
    subjectRef: row.ref,
    ...(change.audited ?? { from, to: row.status }),
    revision: change.subjectType === 'quotation' ? change.row.currentRevision : null,
    note: change.note ?? null,
    storeId: row.storeId,
    unitId,
  });

  const { id: subjectId, ref, status: to, updatedAt } = row;
  const news = { subjectType, subjectId, ref, action, from, to, updatedAt } as RecordChange;
  const event = from === to ? 'record:changed' : 'status:changed';
  const partners = [TOLD_TO_STORES.has(action) && row.storeId, TOLD_TO_UNITS.has(action) && unitId].flatMap(
    (id) => (id ? ROOMS.party(id) : []),
  );
  tx.afterCommit(() => {
    tx.hub.to(ROOMS.admins).emit(event, { row, ...news } as RecordChange);
    // Socket.IO treats an empty list of rooms as everyone.
    if (partners.length > 0) tx.hub.to(partners).emit(event, news);
  });
  return audited;
}
