import { AUDIT_PHRASES } from './audit.ts';
import { ORDER_STAGE_LABELS, type OrderStage } from './order-flow.ts';
import type { AuditEvent } from './schemas/audit.ts';

/** "Meera approved", or "Meera advanced production to Quality check". */
export function auditSentence({
  actorName,
  action,
  to,
}: Pick<AuditEvent, 'actorName' | 'action' | 'to'>): string {
  const sentence = `${actorName} ${AUDIT_PHRASES[action]}`;
  return action === 'order.advance' ? `${sentence} to ${ORDER_STAGE_LABELS[to as OrderStage]}` : sentence;
}
