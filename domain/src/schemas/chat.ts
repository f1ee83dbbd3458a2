import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { AUTHOR_ROLES } from '../roles.ts';
import { freeText, id, instant, pageQuery } from './common.ts';
import { fileFacts, fileUrl } from './files.ts';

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
});
export const thread = partnerThread.extend({
  lastReadSeq: z.int(),
  /** Other people's messages after `lastReadSeq`, up to the count cap. */
  unreadCount: z.int(),
});
export type Thread = z.infer<typeof thread>;
