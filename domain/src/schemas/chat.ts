import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { AUTHOR_ROLES } from '../roles.ts';
import { freeText, id, instant, pageQuery } from './common.ts';
import { fileFacts, fileUrl } from './files.ts';
import { orderSummary } from './orders.ts';
import { quotationSummary } from './quotations.ts';

const seq = z.coerce.number().int().nonnegative();

export const newMessageBody = z.object({
  body: freeText(LIMITS.message, 'Write a message').refine((body) => body.trim() !== '', 'Write a message'),
  attachmentUrl: fileUrl.nullish(),
  clientId: id,
});
export const threadTarget = z.object({ threadId: id });
export const outgoingMessage = newMessageBody.extend(threadTarget.shape);
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

export const messageQuery = pageQuery.extend({
  afterSeq: seq.optional(),
  beforeSeq: seq.optional(),
  q: freeText(LIMITS.label).optional(),
});
export type MessageQuery = z.infer<typeof messageQuery>;

export const threadQuery = pageQuery.extend({ unread: z.stringbool().optional() });
export type ThreadQuery = z.infer<typeof threadQuery>;

export const partnerThreadQuery = pageQuery.extend({ sort: z.enum(['newest', 'latest']).default('newest') });
export type PartnerThreadQuery = z.infer<typeof partnerThreadQuery>;

export const readMarkBody = z.object({ seq: z.int().nonnegative() });

export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  /** 1, 2, 3… within the thread, with no gaps. */
  seq: z.int(),
  authorId: z.string(),
  authorName: z.string(),
  authorRole: z.enum(AUTHOR_ROLES),
  body: z.string(),
  attachmentUrl: z.string().nullable(),
  attachment: fileFacts.nullable(),
  clientId: z.string(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

export const partnerThread = z.object({
  id: z.string(),
  subjectType: z.enum(['quotation', 'order']),
  subjectId: z.string(),
  audience: z.enum(['store', 'unit']),
  /** The subject's reference. */
  ref: z.string(),
  /** The store or unit on the other side. */
  partyName: z.string(),
  lastSeq: z.int(),
  lastMessage: message
    .pick({ authorName: true, authorRole: true, createdAt: true })
    .extend({ preview: z.string() })
    .nullable(),
});
export type PartnerThread = z.infer<typeof partnerThread>;

const readState = {
  lastReadSeq: z.int(),
  /** Other people's messages after `lastReadSeq`, up to the count cap. */
  unreadCount: z.int(),
};

/** A row of the admins' list of chats. */
export const threadSummary = partnerThread.extend({
  ...readState,
  customerLabel: z.string(),
  /** The deal's order, also for the thread of the quotation that it came from. */
  orderId: z.string().nullable(),
});
export type ThreadSummary = z.infer<typeof threadSummary>;

export const unreadThreads = z.object({ threadIds: z.array(z.string()) });
export type UnreadThreads = z.infer<typeof unreadThreads>;

const HEADLINE = { id: true, customerLabel: true, total: true, currency: true, status: true } as const;

/** A quotation, its order once there is one, and the threads of both. */
const deal = z.object({
  quotation: quotationSummary.pick({ ...HEADLINE, closedAt: true }),
  order: orderSummary.pick({ ...HEADLINE, unitThreadId: true }).nullable(),
  threads: z.array(
    partnerThread.pick({ id: true, subjectType: true, audience: true, ref: true, partyName: true }),
  ),
});
export type Deal = z.infer<typeof deal>;

export const thread = partnerThread.extend({
  ...readState,
  firstUnreadSeq: z.int().nullable(),
  /** For admins only. */
  deal: deal.optional(),
});
export type Thread = z.infer<typeof thread>;
