import type { Message, MessageQuery, OutgoingMessage } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import { foldText } from '@rqa/domain/text';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { forbidden, invalidFields } from '../core/errors.ts';
import { write } from '../core/write.ts';
import { holdsText } from '../db/search-index.ts';
import type { ThreadRow } from '../db/tables/chat.ts';
import { urlOfFile, usableFileAt } from '../files/access.ts';
import { fetchPage, mapPage, type PageRequest } from '../lists/paging.ts';
import { postToThread } from './post-message.ts';
import { visibleThread } from './threads.ts';

async function findMessages(
  { db }: Context,
  threadId: string,
  conditions: Expression<SqlBool>[],
  page: PageRequest & { direction: 'asc' | 'desc' },
): Promise<Page<Message>> {
  const messages = db
    .selectFrom('messages')
    .leftJoin('files', 'files.id', 'messages.fileId')
    .select(['messages.id', 'seq', 'authorId', 'authorName', 'authorRole', 'body', 'clientId'])
    .select(['messages.createdAt', 'fileId', 'name', 'mime', 'sizeBytes'])
    .where('threadId', '=', threadId)
    .where((row) => row.and(conditions));
  const rows = await fetchPage(messages, { keys: { seq: 'integer' }, direction: page.direction }, page);
  return mapPage(rows, (row) => {
    // Named one by one, since a rest and a spread for each row cost more than the query.
    const { id, seq, authorId, authorName, authorRole, body, clientId, createdAt } = row;
    const { fileId, name, mime, sizeBytes } = row;
    return {
      id,
      threadId,
      seq,
      authorId,
      authorName,
      authorRole,
      body,
      clientId,
      createdAt,
      attachmentUrl: fileId && urlOfFile(fileId),
      attachment: name === null || mime === null || sizeBytes === null ? null : { name, mime, sizeBytes },
    };
  });
}

/** Newest first; with `afterSeq`, oldest first. `q` finds a part of the body or of the attachment's name. */
export async function listMessages(
  call: Call,
  threadId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  await visibleThread(call, threadId);
  const { afterSeq, beforeSeq, cursor, limit } = query;
  const needle = foldText(query.q ?? '');
  const conditions: Expression<SqlBool>[] = [];
  if (afterSeq !== undefined) conditions.push(sql`"seq" > ${afterSeq}`);
  if (beforeSeq !== undefined) conditions.push(sql`"seq" < ${beforeSeq}`);
  if (needle) conditions.push(holdsText(call.db, 'searchText', needle));
  const direction = afterSeq === undefined ? 'desc' : 'asc';
  return findMessages(call, threadId, conditions, { cursor, limit, direction });
}

/** A thread has one partner, whose retry may come with a newer key. */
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
  return write({ ...call, retryKey: null }, async (tx) => {
    const thread = await visibleThread(tx, threadId, 'hold');
    const sameId = sql<SqlBool>`"clientId" = ${clientId}`;
    const [stored] = (await findMessages(tx, threadId, [sameId], { limit: 1, direction: 'asc' })).items;
    if (stored) {
      if (isFromCaller(stored, tx.caller)) return stored;
      throw invalidFields({ clientId: "This clientId is that of someone else's message. Use a new one." });
    }
    await refuseReplacedUnit(tx, thread);
    const file = attachmentUrl ? await usableFileAt(tx, attachmentUrl) : null;
    return postToThread(tx, threadId, { body, file, clientId });
  });
}
