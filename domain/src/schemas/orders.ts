import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { ORDER_SORTS, ORDER_STAGES, PRODUCTION_STAGES } from '../order-flow.ts';
import { AUTHOR_ROLES } from '../roles.ts';
import { WORDING } from '../wording.ts';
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
  requiredText,
} from './common.ts';
import { unit } from './directory.ts';
import { quoteDocument } from './files.ts';
import { listFilters, quotationSummary, quoteLine } from './quotations.ts';

export const confirmOrderBody = loadedVersion.extend({
  promisedDate: calendarDate.optional(),
  /** How many documents the admin has seen. An upload leaves `updatedAt` alone, so this is what reveals one. */
  documentCount: z.int().nonnegative().optional(),
});
export type ConfirmOrderBody = z.infer<typeof confirmOrderBody>;

export const assignBody = loadedVersion.extend({
  unitId: id,
  productionDue: calendarDate,
  instruction: freeText(LIMITS.note).trim().optional(),
  /** The quotation's documents that the unit may open. */
  documentIds: boundedList(id, LIMITS.pageSize, 'documents').optional(),
  acceptLate: z.boolean().optional(),
});
export type AssignBody = z.infer<typeof assignBody>;

export const datesBody = loadedVersion.extend({
  productionDue: calendarDate.optional(),
  promisedDate: calendarDate.optional(),
  acceptLate: z.boolean().optional(),
});
export type DatesBody = z.infer<typeof datesBody>;

export const instructionBody = loadedVersion.extend({
  text: requiredText(LIMITS.note, 'Instruction required'),
});
export type InstructionBody = z.infer<typeof instructionBody>;

export const advanceBody = loadedVersion.extend({ status: z.enum(PRODUCTION_STAGES) });
export type AdvanceBody = z.infer<typeof advanceBody>;

export const dispatchBody = loadedVersion.extend({
  carrier: requiredText(LIMITS.label, WORDING.carrierRequired),
  trackingRef: freeText(LIMITS.label).trim().optional(),
});
export type DispatchBody = z.infer<typeof dispatchBody>;

const PERCENT_RANGE = 'Percent is a whole number from 0 to 100';
export const progressBody = z.object({
  stage: z.enum(PRODUCTION_STAGES),
  percent: z.int(PERCENT_RANGE).min(0, PERCENT_RANGE).max(100, PERCENT_RANGE),
  note: freeText(LIMITS.note).optional(),
});
export type ProgressBody = z.infer<typeof progressBody>;

export const orderListQuery = pageQuery.extend({
  ...listFilters.shape,
  status: commaSeparated(ORDER_STAGES).optional(),
  unitId: id.optional(),
  overdue: z.stringbool().optional(),
  /** `due` is by promised date. */
  sort: z.enum(ORDER_SORTS).default('newest'),
});
export type OrderListQuery = z.infer<typeof orderListQuery>;

export const orderSummary = quotationSummary
  .pick({
    id: true,
    ref: true,
    storeId: true,
    storeName: true,
    storeCode: true,
    customerLabel: true,
    type: true,
    currency: true,
    total: true,
    threadId: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({
    quotationId: z.string(),
    status: z.enum(ORDER_STAGES),
    unitId: z.string().nullable(),
    unitName: z.string().nullable(),
    unitActive: z.boolean().nullable(),
    /** The latest percentage reported for the present stage. */
    percent: z.int().nullable(),
    unitThreadId: z.string().nullable(),
    promisedDate: z.string(),
    productionDue: z.string().nullable(),
    carrier: z.string().nullable(),
    trackingRef: z.string().nullable(),
    confirmedBy: z.string(),
    /** Over all of the order's threads and its quotation's. */
    unreadCount: z.int(),
  });
export type OrderSummary = z.infer<typeof orderSummary>;

const authored = z.object({
  id: z.string(),
  orderId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  createdAt: instant,
});
export const instruction = authored.extend({ text: z.string() });
export type Instruction = z.infer<typeof instruction>;
export const productionUpdate = authored.extend({
  authorRole: z.enum(AUTHOR_ROLES),
  stage: z.enum(PRODUCTION_STAGES),
  percent: z.int(),
  note: z.string(),
  /** The quality check starts again from here, and `note` says why. */
  rework: z.boolean(),
});
export type ProductionUpdate = z.infer<typeof productionUpdate>;

/** Its lists are oldest first. */
export const orderDetail = orderSummary.extend({
  quotationRef: z.string(),
  quotationThreadId: z.string(),
  quotationUnreadCount: z.int(),
  requirements: z.string(),
  cancelReason: z.string().nullable(),
  lines: z.array(quoteLine),
  /** The quotation's. */
  documents: z.array(quoteDocument),
  sharedDocumentIds: z.array(z.string()),
  instructions: z.array(instruction),
  updates: z.array(productionUpdate),
  timeline: z.array(auditEvent),
  /** The store's thread, and one for each unit that has held the order. */
  threads: z.array(
    z.object({
      id: z.string(),
      audience: z.enum(['store', 'unit']),
      partyName: z.string(),
      unreadCount: z.int(),
    }),
  ),
});
export type OrderDetail = z.infer<typeof orderDetail>;

export const eligibleUnit = unit.extend({ openLoad: z.int() });
export type EligibleUnit = z.infer<typeof eligibleUnit>;
