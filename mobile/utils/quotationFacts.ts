import { daysBetween } from '@rqa/domain/calendar';
import type { QuoteStanding } from '@rqa/domain/quotation-actions';
import { awaitsDecision, QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { wholeRevision } from '@rqa/domain/short-form';
import { counted } from '@rqa/domain/text';

import { QUOTE_STATUS_HUES } from '@/constants/quoteStatusHues';
import type { Hue } from '@/constants/theme';

const DECISIONS = {
  'quotation.approve': { verdict: 'Approved', kind: 'success', icon: 'checkmark-circle' },
  'quotation.revise': { verdict: 'Revision requested', kind: 'warning', icon: 'create' },
  'quotation.amend': { verdict: 'Revision amended', kind: 'warning', icon: 'create' },
  'quotation.reject': { verdict: 'Rejected', kind: 'danger', icon: 'close-circle' },
  'quotation.close': { verdict: 'Closed', kind: 'info', icon: 'archive' },
} as const;

export type Decision = AuditEvent & (typeof DECISIONS)[keyof typeof DECISIONS];

/** The decision that stands, or null while the quotation waits for one. Reopening undoes a closing. */
export function decisionOn({ status, closedAt, timeline }: QuotationDetail): Decision | null {
  const stands = ({ action }: AuditEvent): boolean =>
    action === 'quotation.close' ? closedAt !== null : action in DECISIONS;
  const event = awaitsDecision(status) ? undefined : timeline.filter(stands).at(-1);
  return event ? { ...event, ...DECISIONS[event.action as keyof typeof DECISIONS] } : null;
}

/** A closed quotation keeps its status, but that it is closed is what an admin needs to see. */
export function statusPillOf({ status, closedAt }: QuoteStanding): { label: string; hue: Hue } {
  return closedAt
    ? { label: 'Closed', hue: 'grey' }
    : { label: QUOTE_STATUS_LABELS[status], hue: QUOTE_STATUS_HUES[status] };
}

/** The current revision or the one before it. `useRevision` loads any other. */
export function revisionOf(quotation: QuotationDetail, number = quotation.currentRevision): QuoteRevision {
  const revision = wholeRevision(quotation, number);
  if (!revision) throw new RangeError(`${quotation.ref} was loaded without revision ${number}`);
  return revision;
}

/** "in 12 days", "today" or "3 days ago". */
export function daysAwayText(today: string, date: string): string {
  const days = daysBetween(today, date);
  if (days === 0) return 'today';
  return days > 0 ? `in ${counted(days, 'day')}` : `${counted(-days, 'day')} ago`;
}
