import { daysBetween } from '@rqa/domain/calendar';
import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { isWhole } from '@rqa/domain/short-form';
import { counted } from '@rqa/domain/text';

const DECISIONS = {
  'quotation.approve': { verdict: 'Approved', kind: 'success' },
  'quotation.revise': { verdict: 'Revision requested', kind: 'warning' },
  'quotation.reject': { verdict: 'Rejected', kind: 'danger' },
} as const;

export type Decision = AuditEvent & (typeof DECISIONS)[keyof typeof DECISIONS];

/** The decision that stands, or null while the quotation waits for one. */
export function decisionOn({ status, timeline }: QuotationDetail): Decision | null {
  const event = awaitsDecision(status)
    ? undefined
    : timeline.filter(({ action }) => action in DECISIONS).at(-1);
  return event ? { ...event, ...DECISIONS[event.action as keyof typeof DECISIONS] } : null;
}

/** The current revision or the one before it. `useRevision` loads any other. */
export function revisionOf(quotation: QuotationDetail, number = quotation.currentRevision): QuoteRevision {
  const revision = quotation.revisions[number - 1];
  if (!revision || !isWhole(revision))
    throw new RangeError(`${quotation.ref} was loaded without revision ${number}`);
  return revision;
}

/** "in 12 days", "today" or "3 days ago". */
export function daysAwayText(today: string, date: string): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'today';
  return days > 0 ? `in ${counted(days, 'day')}` : `${counted(-days, 'day')} ago`;
}
