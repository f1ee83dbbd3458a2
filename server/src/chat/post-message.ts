import { threadSummary, type Message } from '@rqa/domain/schemas/chat';
import { searchText } from '@rqa/domain/search';
import { sql, type QueryResult } from 'kysely';
import { notFound } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { prepared, type Placeholders } from '../db/prepared.ts';
import { urlOfFile, type FileRecord } from '../files/access.ts';
import { ROOMS } from '../realtime/hub.ts';
import { selectThreadsWithCustomer, toThread } from './thread-rows.ts';
import { firstUnreadIn } from './unread.ts';

const takeNextSeq = prepared((db, { threadId, now }: Placeholders<{ threadId: string; now: number }>) =>
  db
    .updateTable('threads')
    .set((row) => ({
      lastSeq: row('lastSeq', '+', 1),
      // Times never go backwards in a thread, even after waiting for the lock or on a server with a slow clock.
      lastMessageAt: sql`case when "lastMessageAt" > ${now} then "lastMessageAt" else ${now} end`,
    }))
    .where('id', '=', threadId)
    .returning(['lastSeq as seq', 'lastMessageAt as createdAt']),
);

/** For every admin but the author, who is flagged only for earlier messages that they have not read. */
const flagAsUnread = prepared(
  (_db, { threadId, authorId }: Placeholders<Pick<Message, 'threadId' | 'authorId'>>) =>
    sql`insert into "unreadThreads" ("threadId", "adminId", "lastMessageAt")
    select "threads"."id", "admins"."id", "lastMessageAt" from "threads" cross join "admins"
    where "threads"."id" = ${threadId}
      and ("admins"."id" <> ${authorId} or ${firstUnreadIn('threads.id', authorId)} is not null)
    on conflict ("threadId", "adminId") do update set "lastMessageAt" = excluded."lastMessageAt"`,
);

const findListRow = prepared((db, { threadId }: Placeholders<{ threadId: string }>) =>
  selectThreadsWithCustomer(db).where('threads.id', '=', threadId),
);

const sharedRow = threadSummary.omit({ lastReadSeq: true, unreadCount: true });

function onlyRow<Row>({ rows: [row] }: QueryResult<Row>): Row {
  if (!row) throw notFound('thread');
  return row;
}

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
  const { seq, createdAt } = onlyRow(await takeNextSeq(db, { threadId, now: tx.now() }));

  const stored = {
    id: newId(),
    threadId,
    seq,
    authorId: caller.id,
    authorName: caller.name,
    authorRole: caller.kind,
    body,
    clientId,
    createdAt,
  };
  await insertRows(db, 'messages', [
    { searchText: searchText([body, file?.name]), fileId: file?.id ?? null, ...stored },
  ]);

  const message: Message = {
    ...stored,
    attachmentUrl: file && urlOfFile(file.id),
    attachment: file && { name: file.name, mime: file.mime, sizeBytes: file.sizeBytes },
  };
  await flagAsUnread(db, { threadId, authorId: caller.id });
  const thread = toThread(onlyRow(await findListRow(db, { threadId })));
  const { subjectType, subjectId, partyId } = thread;
  const activity = { threadId, subjectType, subjectId, seq, authorId: caller.id, authorRole: caller.kind };
  tx.afterCommit(() => {
    hub.to(ROOMS.thread(threadId)).emit('message:new', message);
    hub.to(ROOMS.party(partyId)).emit('thread:activity', activity);
    hub.to(ROOMS.admins).emit('thread:activity', { ...activity, row: sharedRow.parse(thread) });
  });
  return message;
}
