import { z } from 'zod';

import type { Basis } from '../basis.ts';
import { currencyCodes } from '../currencies.ts';
import { DOCUMENT_KINDS } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import type { LineField } from '../line-fields.ts';
import { GOODS_TYPES, QUOTE_SORTS, QUOTE_STATUSES } from '../quotation-flow.ts';
import { AUTHOR_ROLES } from '../roles.ts';
import { auditEvent } from './audit.ts';
import {
  boundedList,
  calendarDate,
  commaSeparated,
  freeText,
  id,
  instant,
  loadedVersion,
  pageQuery,
  person,
  requiredText,
} from './common.ts';
import { newDocumentBody, quoteDocument } from './files.ts';
import { officeNote } from './office-notes.ts';

const lineKey = requiredText(64, 'A line key cannot be empty');
const decimalText = z.string('Send this as a string, such as "150.00"');

/** Also as a person writes it, such as "Jewellery" or "Raw stone". */
const goodsType = z.preprocess(
  (type: string) =>
    typeof type === 'string'
      ? type
          .trim()
          .toLowerCase()
          .replace(/[\s-]+/, '_')
      : type,
  z.enum(GOODS_TYPES),
);

/** Loose, since a basis that cannot be used is dropped, not refused, when a unit price comes with it. */
const typedBasis = z.object({
  kind: z.string('The kind of a basis is weight, carat or percent'),
  grams: decimalText.optional(),
  rate: decimalText.optional(),
  percent: decimalText.optional(),
  of: boundedList(lineKey, LIMITS.lines, 'lines').optional(),
});

/** The shape only: `priceLines` holds the rules, which depend on the quotation's type and currency. */
const typedLines = boundedList(
  z.object({
    key: lineKey.optional(),
    description: z.string('Description required'),
    quantity: z.union([z.number(), z.string()], 'Quantity required'),
    unitPrice: decimalText.nullish(),
    metal: z.string().nullish(),
    stoneType: z.string().nullish(),
    caratWeight: decimalText.nullish(),
    basis: typedBasis.nullish(),
  } satisfies Record<LineField | 'key', z.ZodType>),
  LIMITS.lines,
  'lines',
);

export const submissionBody = z.object({
  customerLabel: requiredText(LIMITS.label, 'Customer label required'),
  type: goodsType,
  requirements: freeText(LIMITS.requirements).nullish(),
  requestedDate: calendarDate,
  currency: z
    .string('Currency required')
    .trim()
    .toUpperCase()
    .refine((code) => currencyCodes().includes(code), 'Use an ISO 4217 currency code, such as INR'),
  lines: typedLines,
  /** Attached in the same write, so that a sketch is there when the quotation is first opened. */
  documents: boundedList(newDocumentBody, LIMITS.submittedDocuments, 'documents').optional(),
});
export type SubmissionBody = z.infer<typeof submissionBody>;

export const revisionBody = loadedVersion.extend({
  lines: typedLines,
  requestedDate: calendarDate.optional(),
  note: freeText(LIMITS.note).optional(),
});
export type RevisionBody = z.infer<typeof revisionBody>;

export const resubmissionBody = revisionBody.extend({
  requirements: freeText(LIMITS.requirements).optional(),
});
export type ResubmissionBody = z.infer<typeof resubmissionBody>;

/** The filters that the quotation and order lists share. */
export const listFilters = z.object({
  storeId: id.optional(),
  type: goodsType.optional(),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  q: freeText(LIMITS.label).optional(),
});
export type ListFilters = z.infer<typeof listFilters>;

export const quotationFilters = listFilters.extend({
  /** Only approved quotations with an upload that has no verdict yet. */
  toCheck: z.stringbool().optional(),
  /** The days on which it was approved or rejected, both included. */
  decidedFrom: calendarDate.optional(),
  decidedTo: calendarDate.optional(),
});
export type QuotationFilters = z.infer<typeof quotationFilters>;

export const quotationListQuery = pageQuery.extend({
  ...quotationFilters.shape,
  status: commaSeparated(QUOTE_STATUSES).optional(),
  closed: z.stringbool().optional(),
  sort: z.enum(QUOTE_SORTS).default('newest'),
});
export type QuotationListQuery = z.infer<typeof quotationListQuery>;

export const statusCounts = z.object({
  counts: z.record(z.enum(QUOTE_STATUSES), z.int()),
  /** These are left out of `counts`. */
  closed: z.int(),
  /** With a search or dates, each count stops at this number; otherwise null. */
  cap: z.int().nullable(),
});
export type StatusCounts = z.infer<typeof statusCounts>;

const lineBasis: z.ZodType<Basis, Basis> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weight'), grams: z.string(), rate: z.string() }),
  z.object({ kind: z.literal('carat'), rate: z.string() }),
  z.object({ kind: z.literal('percent'), percent: z.string(), of: z.array(z.string()) }),
]);

export const quoteLine = z.object({
  key: z.string(),
  description: z.string(),
  quantity: z.int(),
  unitPrice: z.string(),
  metal: z.string().nullable(),
  stoneType: z.string().nullable(),
  caratWeight: z.string().nullable(),
  basis: lineBasis.nullable(),
  lineTotal: z.string(),
} satisfies Record<LineField | 'key' | 'lineTotal', z.ZodType>);
export type QuoteLine = z.infer<typeof quoteLine>;

export const quoteRevision = z.object({
  id: z.string(),
  number: z.int(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(AUTHOR_ROLES),
  note: z.string(),
  requestedDate: z.string(),
  requirements: z.string(),
  total: z.string(),
  lines: z.array(quoteLine),
  createdAt: instant,
});
export type QuoteRevision = z.infer<typeof quoteRevision>;

export const quotationSummary = z.object({
  id: z.string(),
  ref: z.string(),
  storeId: z.string(),
  storeName: z.string(),
  storeCode: z.string(),
  customerLabel: z.string(),
  type: z.enum(GOODS_TYPES),
  requestedDate: z.string(),
  currency: z.string(),
  total: z.string(),
  status: z.enum(QUOTE_STATUSES),
  currentRevision: z.int(),
  /** When the current revision was made. */
  revisedAt: instant,
  /** When it was approved or rejected. */
  decidedAt: instant.nullable(),
  /** The description of its first line. */
  firstItem: z.string(),
  lineCount: z.int(),
  /** Uploads with no verdict yet. Counted only while it is approved and not closed. */
  documentsToCheck: z.int(),
  /** A closed quotation keeps its status, and takes no action until it is reopened. */
  closedAt: instant.nullable(),
  closeReason: z.string().nullable(),
  /** Who opened it since the store last sent it. */
  reviewer: person.nullable(),
  /** The current revision is the store's answer to an admin's. */
  resubmitted: z.boolean(),
  /** Whether that answer took the admin's numbers. Null if there is none, or it is older than version 0.2.0. */
  tookNumbers: z.boolean().nullable(),
  /** When the store last submitted or resubmitted it. */
  waitingSince: instant,
  threadId: z.string(),
  unreadCount: z.int(),
  createdAt: instant,
  updatedAt: instant,
});
export type QuotationSummary = z.infer<typeof quotationSummary>;

export const quotationDetail = quotationSummary.extend({
  requirements: z.string(),
  rejectReason: z.string().nullable(),
  lines: z.array(quoteLine),
  revisions: z.array(quoteRevision),
  documents: z.array(quoteDocument),
  requiredKinds: z.array(z.enum(DOCUMENT_KINDS)),
  /** Oldest first. */
  timeline: z.array(auditEvent),
  /** Oldest first. */
  notes: z.array(officeNote),
  orderId: z.string().nullable(),
  /** The quotation from which this one was started again. */
  restartedFromId: z.string().nullable(),
  restartedFromRef: z.string().nullable(),
  /** The quotation that took this one's place. */
  restartedAsId: z.string().nullable(),
  restartedAsRef: z.string().nullable(),
});
export type QuotationDetail = z.infer<typeof quotationDetail>;

export const partnerQuotationSummary = quotationSummary.omit({ reviewer: true, unreadCount: true });
export type PartnerQuotationSummary = z.infer<typeof partnerQuotationSummary>;
export const partnerQuotation = quotationDetail.omit({
  reviewer: true,
  unreadCount: true,
  timeline: true,
  notes: true,
});
export type PartnerQuotation = z.infer<typeof partnerQuotation>;

export const pastPricesQuery = z.object({ lineKey });
export const pastPrice = quoteLine.omit({ key: true }).extend({
  quotationId: z.string(),
  ref: z.string(),
  storeName: z.string(),
  approvedAt: instant,
});
export type PastPrice = z.infer<typeof pastPrice>;
