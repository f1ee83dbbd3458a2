import { z } from 'zod';

import { message, messageQuery, partnerThread } from './chat.ts';

export const messageSearchQuery = messageQuery.pick({ q: true, cursor: true, limit: true });
export type MessageSearchQuery = z.infer<typeof messageSearchQuery>;

/** A message that a search found, with what names its thread. */
export const messageHit = message.extend({
  ...partnerThread.pick({ ref: true, subjectType: true, subjectId: true, audience: true, partyName: true })
    .shape,
  customerLabel: z.string(),
});
export type MessageHit = z.infer<typeof messageHit>;
