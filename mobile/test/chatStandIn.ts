import type { Message, OutgoingMessage, Thread } from '@rqa/domain/schemas/chat';
import { act } from '@testing-library/react-native';

import { httpStandIn } from './httpStandIn';
import { ASHA } from './session';
import { socketStandIn } from './socketStandIn';

/** The server's side of one thread, over the in-process emitter and HTTP. It starts with the store's `bodies`. */
export function serveThread(bodies: string[] = [], id = 't1') {
  const messages: Message[] = [];
  const append = (fields: Pick<Message, 'body'> & Partial<Message>): Message => {
    const seq = messages.length + 1;
    const author = { authorId: 'key-1', authorName: 'Counter', authorRole: 'store' } as const;
    const bare = {
      attachmentUrl: null,
      attachment: null,
      clientId: `c${seq}`,
      createdAt: 1_800_000_000_000 + seq,
    };
    messages.push({ id: `m${seq}`, threadId: id, seq, ...author, ...bare, ...fields });
    return messages[seq - 1]!;
  };
  const accept = (sent: OutgoingMessage): Message =>
    messages.find(({ clientId }) => clientId === sent.clientId) ??
    append({
      ...sent,
      attachmentUrl: sent.attachmentUrl ?? null,
      authorId: ASHA.id,
      authorName: ASHA.name,
      authorRole: 'admin',
    });
  const thread = (): Thread => ({
    id,
    subjectType: 'quotation',
    subjectId: 'q1',
    audience: 'store',
    ref: 'Q-2027-00001',
    partyName: 'Zaveri Bazaar',
    lastSeq: messages.length,
    lastReadSeq: messages.length,
    unreadCount: 0,
    firstUnreadSeq: null,
    lastMessage: null,
  });
  bodies.forEach((body) => append({ body }));

  httpStandIn.on(`GET /threads/${id}`, thread);
  httpStandIn.on(`POST /threads/${id}/read`, thread);
  httpStandIn.on(`POST /threads/${id}/messages`, ({ body }) => accept(body));
  httpStandIn.on(`GET /threads/${id}/messages`, ({ params: { afterSeq } }) => ({
    items: afterSeq === undefined ? [...messages].reverse() : messages.slice(afterSeq),
    nextCursor: null,
  }));
  socketStandIn.on('thread:join', () => ({ threadId: id, lastSeq: messages.length }));
  socketStandIn.on('message:send', accept);

  return {
    messages,
    accept,
    /** Stores a message and tells nobody. */
    append,
    say: (body: string) => act(async () => socketStandIn.emit('message:new', append({ body }))),
    bodies: () => messages.map(({ body }) => body),
  };
}
