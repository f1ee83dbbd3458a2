import type { AuditAction } from '@rqa/domain/audit';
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

const HIDDEN_FROM_UNITS = new Set<AuditAction>(['order.accept_late']);
const HIDDEN_FROM_STORES = new Set<AuditAction>([
  ...HIDDEN_FROM_UNITS,
  'order.change_unit',
  'order.instruct',
]);

/** Audits a change to a quotation or order, and after the commit tells the admins, its store and its unit. */
export async function reportChange(tx: Writing, change: Change): Promise<void> {
  const { subjectType, row, action, from } = change;
  const unitId = change.subjectType === 'order' ? change.row.unitId : null;
  await audit(tx, {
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
  const partners = [
    !HIDDEN_FROM_STORES.has(action) && row.storeId,
    !HIDDEN_FROM_UNITS.has(action) && unitId,
  ].flatMap((id) => (id ? ROOMS.party(id) : []));
  tx.afterCommit(() => {
    tx.hub.to(ROOMS.admins).emit(event, { ...news, row } as RecordChange);
    // To no room at all would mean to everyone.
    if (partners.length > 0) tx.hub.to(partners).emit(event, news);
  });
}
