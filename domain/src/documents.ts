import type { QuoteStanding } from './quotation-actions.ts';
import { QUOTE_STATUS_LABELS } from './quotation-flow.ts';

export const DOCUMENT_KINDS = ['sales_receipt', 'id_proof', 'design_sheet', 'other'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_KIND_LABELS: Record<DocumentKind, string> = {
  sales_receipt: 'Sales receipt',
  id_proof: 'ID proof',
  design_sheet: 'Design sheet',
  other: 'Other',
};

export const DOCUMENT_STATES = ['pending', 'verified', 'rejected'] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

/** "Closed", "Rejected" or "Converted" once documents can no longer be added or judged, and null until then. */
export function documentsEndedAs({ status, closedAt }: QuoteStanding): string | null {
  if (closedAt !== null) return 'Closed';
  return status === 'rejected' || status === 'converted' ? QUOTE_STATUS_LABELS[status] : null;
}

/** "Missing: sales_receipt, id_proof", or null when every required kind has a verified upload. */
export function missingDocumentsProblem(
  required: readonly DocumentKind[],
  uploads: readonly { kind: DocumentKind; state: DocumentState }[],
): string | null {
  const missing = DOCUMENT_KINDS.filter(
    (kind) =>
      required.includes(kind) &&
      !uploads.some((upload) => upload.kind === kind && upload.state === 'verified'),
  );
  return missing.length > 0 ? `Missing: ${missing.join(', ')}` : null;
}
