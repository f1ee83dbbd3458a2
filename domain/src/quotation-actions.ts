import {
  awaitsDecision,
  QUOTE_STATUS_LABELS,
  quoteMoveProblem,
  type QuoteMove,
  type QuoteStatus,
} from './quotation-flow.ts';

/** The actions that correct a slip or end a dead deal. None of them changes the status. */
export const SECOND_THOUGHTS = ['amend', 'close', 'reopen', 'restart'] as const;
export type SecondThought = (typeof SECOND_THOUGHTS)[number];
export type QuoteAction = QuoteMove | SecondThought;

/** What decides which actions a quotation takes. */
export interface QuoteStanding {
  status: QuoteStatus;
  closedAt: number | null;
  /** Set once it has been started again. */
  restartedAsId?: string | null;
}

export const CLOSABLE_STATUSES = ['revision_requested', 'approved'] as const;

const RULES = {
  amend: { verb: 'amend this quotation', from: ['revision_requested'] },
  close: { verb: 'close this quotation', from: CLOSABLE_STATUSES },
  restart: { verb: 'start this quotation again', from: ['rejected', 'approved'] },
} satisfies Record<string, { verb: string; from: readonly QuoteStatus[] }>;

/** Why the action is not allowed, or null when it is. */
export function quoteActionProblem(quotation: QuoteStanding, action: QuoteAction): string | null {
  const { status, closedAt, restartedAsId } = quotation;
  const revives = action === 'reopen' || action === 'restart';
  if (revives && restartedAsId) return 'This quotation has already been started again';
  if (closedAt !== null) return revives ? null : `Cannot ${action} this quotation: it is closed`;
  if (action === 'reopen') return 'Cannot reopen this quotation: it is not closed';
  if (action !== 'amend' && action !== 'close' && action !== 'restart')
    return quoteMoveProblem(status, action);

  const { verb, from } = RULES[action];
  return from.some((allowed) => allowed === status)
    ? null
    : `Cannot ${verb}: its status is ${QUOTE_STATUS_LABELS[status]}`;
}

/** Sending a revision is an amendment while the store still has the last one. */
export function revisingAction({ status }: Pick<QuoteStanding, 'status'>): 'revise' | 'amend' {
  return status === 'revision_requested' ? 'amend' : 'revise';
}

/** Whether a revision can still be written for it, now or once it is opened. */
export function takesRevision(quotation: QuoteStanding): boolean {
  return awaitsDecision(quotation.status) || !quoteActionProblem(quotation, 'amend');
}
