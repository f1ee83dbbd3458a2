import type { Message, OutgoingMessage } from '@rqa/domain/schemas/chat';
import type { Caller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { forbidden, invalidFields } from '../core/errors.ts';
import { write } from '../core/write.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import { usableFileAt } from '../files/access.ts';
import { postToThread } from './post-message.ts';
import { messageWithClientId } from './read-messages.ts';
import { visibleThread } from './threads.ts';

/** A partner is matched by role, not id: a thread has only one, and its retry may use a newer key. */
function isFromCaller({ authorId, authorRole }: Message, caller: Caller): boolean {
  return caller.kind === 'admin' ? authorId === caller.id : authorRole === caller.kind;
}

async function refuseReplacedUnit({ db, caller }: Call, thread: ThreadRow): Promise<void> {
  if (caller.kind !== 'unit') return;
  const { unitId } = await db
    .selectFrom('orders')
    .select('unitId')
    .where('id', '=', thread.subjectId)
    .executeTakeFirstOrThrow();
  if (unitId !== caller.partyId) {
    throw forbidden(`${thread.ref} has moved to another unit, so this thread can only be read`);
  }
}

/** A repeated `clientId` answers with the message already stored, and delivers nothing. */
export function sendMessage(call: Call, outgoing: OutgoingMessage): Promise<Message> {
  const { threadId, body, attachmentUrl, clientId } = outgoing;
  return write({ ...call, idempotency: null }, async (tx) => {
    const thread = await visibleThread(tx, threadId, 'lock');
    const stored = await messageWithClientId(tx, threadId, clientId);
    if (stored) {
      if (isFromCaller(stored, tx.caller)) return stored;
      throw invalidFields({ clientId: "This clientId is that of someone else's message. Use a new one." });
    }
    await refuseReplacedUnit(tx, thread);
    const file = attachmentUrl ? await usableFileAt(tx, attachmentUrl) : null;
    return postToThread(tx, threadId, { body, file, clientId });
  });
}
