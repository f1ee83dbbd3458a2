import type { Message } from '@rqa/domain/schemas/chat';
import { searchText } from '@rqa/domain/search';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { urlOfFile, type FileRecord } from '../files/access.ts';
import { ROOMS } from '../realtime/hub.ts';

/**
 * Adds a message in the caller's name, inside the caller's transaction, and delivers it after the commit.
 * It checks no access. Raising `lastSeq` locks the thread's row until the commit, so numbers appear in order.
 */
export async function postToThread(
  tx: Writing,
  threadId: string,
  { body, file = null, clientId = newId() }: { body: string; file?: FileRecord | null; clientId?: string },
): Promise<Message> {
  const { db, caller, hub } = tx;
  const { seq, partyId, ...subject } = await db
    .updateTable('threads')
    .set((row) => ({ lastSeq: row('lastSeq', '+', 1) }))
    .where('id', '=', threadId)
    .returning(['lastSeq as seq', 'partyId', 'subjectType', 'subjectId'])
    .executeTakeFirstOrThrow();
  const previous = await db
    .selectFrom('messages')
    .select('createdAt')
    .where('threadId', '=', threadId)
    .where('seq', '=', seq - 1)
    .executeTakeFirst();

  const stored = {
    id: newId(),
    threadId,
    seq,
    authorId: caller.id,
    authorName: caller.name,
    authorRole: caller.kind,
    body,
    clientId,
    // Times never go backwards in a thread, even after waiting for the lock or on a server with a slow clock.
    createdAt: Math.max(tx.now(), previous?.createdAt ?? 0),
  };
  await insertRows(db, 'messages', [
    { searchText: searchText([body, file?.name]), fileId: file?.id ?? null, ...stored },
  ]);

  const message: Message = {
    ...stored,
    attachmentUrl: file && urlOfFile(file.id),
    attachment: file && { name: file.name, mime: file.mime, sizeBytes: file.sizeBytes },
  };
  tx.afterCommit(() => {
    hub.to(ROOMS.thread(threadId)).emit('message:new', message);
    hub
      .to([ROOMS.admins, ROOMS.party(partyId)])
      .emit('thread:activity', { ...subject, threadId, seq, authorId: caller.id });
  });
  return message;
}
