export const GOODS_TYPES = ['jewellery', 'raw_stone'] as const;
export type GoodsType = (typeof GOODS_TYPES)[number];
export const GOODS_LABELS: Record<GoodsType, string> = { jewellery: 'Jewellery', raw_stone: 'Raw stone' };

export const QUOTE_STATUSES = [
  'submitted',
  'under_review',
  'revision_requested',
  'approved',
  'rejected',
  'converted',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const QUOTE_STATUS_LABELS: Record<QuoteStatus, string> = {
  submitted: 'Submitted',
  under_review: 'Under review',
  revision_requested: 'Revision requested',
  approved: 'Approved',
  rejected: 'Rejected',
  converted: 'Converted',
};

export const QUOTE_MOVES = {
  open: { from: 'submitted', to: 'under_review' },
  approve: { from: 'under_review', to: 'approved' },
  revise: { from: 'under_review', to: 'revision_requested' },
  reject: { from: 'under_review', to: 'rejected' },
  resubmit: { from: 'revision_requested', to: 'submitted' },
  convert: { from: 'approved', to: 'converted' },
} as const satisfies Record<string, { from: QuoteStatus; to: QuoteStatus }>;
export type QuoteMove = keyof typeof QUOTE_MOVES;

/** Why the move is not allowed, or null when it is. */
export function quoteMoveProblem(status: QuoteStatus, move: QuoteMove): string | null {
  const { from } = QUOTE_MOVES[move];
  return status === from
    ? null
    : `Cannot ${move} this quotation: its status is ${QUOTE_STATUS_LABELS[status]}, not ${QUOTE_STATUS_LABELS[from]}`;
}

export const UNDECIDED_STATUSES: readonly QuoteStatus[] = ['submitted', 'under_review'];

export function awaitsDecision(status: QuoteStatus): boolean {
  return UNDECIDED_STATUSES.includes(status);
}

export const QUOTE_SORTS = ['newest', 'waiting', 'due', 'total'] as const;
export type QuoteSort = (typeof QUOTE_SORTS)[number];
