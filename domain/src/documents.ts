import type { QuoteStatus } from './quotation-flow.ts';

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

export function acceptsDocuments(status: QuoteStatus): boolean {
  return status !== 'rejected' && status !== 'converted';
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
