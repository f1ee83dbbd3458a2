import type { Message, MessageQuery } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import { foldText } from '@rqa/domain/text';
import { sql, type InferResult } from 'kysely';
import type { Call, Context } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf, asList, listAsTable } from '../db/expressions.ts';
import { keysIfFew } from '../db/index-scans.ts';
import { isIndexable, matchingMessages } from '../db/message-index.ts';
import { perShape, prepared, type Placeholders } from '../db/prepared.ts';
import { containsText } from '../db/search-index.ts';
import { urlOfFile } from '../files/access.ts';
import { mapPage, readCursor, selectPage, toPage, type Ordering, type Position } from '../lists/paging.ts';
import { visibleThread } from './threads.ts';

/** Up to this many messages, reading them costs no more than asking the index. */
export const MOST_READ_WHOLE = 1000;
const MAX_CANDIDATES = 500;

const selectMessages = (db: Db) =>
  db
    .selectFrom('messages')
    .leftJoin('files', 'files.id', 'messages.fileId')
    .select(['messages.id', 'seq', 'authorId', 'authorName', 'authorRole', 'body', 'clientId'])
    .select(['messages.createdAt', 'fileId', 'name', 'mime', 'sizeBytes']);

function toMessage(row: InferResult<ReturnType<typeof selectMessages>>[number], threadId: string): Message {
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
}

interface WantedMessages {
  threadId: string;
  afterSeq: number | undefined;
  beforeSeq: number | undefined;
  needle: string | undefined;
  seqs: unknown;
}

const findMessages = perShape(({ ordering, limit }: { ordering: Ordering; limit: number }) =>
  prepared((db, wanted: Placeholders<WantedMessages & Position>) => {
    const { threadId, afterSeq, beforeSeq, needle, seqs } = wanted;
    // PostgreSQL takes every thread for a short one, and would read all of it rather than seek each number.
    const scope = seqs
      ? sql`"messages"."id" in (select (
          select "one"."id" from "messages" as "one" where "one"."threadId" = ${threadId} and "one"."seq" = "value"
        ) from ${listAsTable(db, seqs)})`
      : sql`"threadId" = ${threadId}`;
    const messages = selectMessages(db).where(
      allOf(
        scope,
        afterSeq !== undefined && sql`"seq" > ${afterSeq}`,
        beforeSeq !== undefined && sql`"seq" < ${beforeSeq}`,
        needle && containsText(db, needle),
      ),
    );
    return selectPage(messages, ordering, wanted, limit);
  }),
);

/** Newest first; with `afterSeq`, oldest first. `q` finds a part of the body or of the attachment's name. */
export async function listMessages(
  call: Call,
  threadId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  const { db } = call;
  const { afterSeq, beforeSeq, cursor, limit, q = '' } = query;
  const { lastSeq } = await visibleThread(call, threadId);
  const needle = foldText(q);
  const indexHelps = lastSeq > MOST_READ_WHOLE && isIndexable(db, needle);
  const matches = indexHelps
    ? await keysIfFew(db, matchingMessages(db, threadId, needle), MAX_CANDIDATES)
    : null;

  const ordering: Ordering = { keys: { seq: 'integer' }, direction: afterSeq === undefined ? 'desc' : 'asc' };
  const { rows } = await findMessages({ ordering, limit })(db, {
    ...readCursor(cursor, ordering),
    threadId,
    afterSeq,
    beforeSeq,
    needle: needle || undefined,
    seqs: matches ? asList(db, matches) : undefined,
  });
  return mapPage(toPage(rows, ordering, limit), (row) => toMessage(row, threadId));
}

const findByClientId = prepared(
  (db, { threadId, clientId }: Placeholders<{ threadId: string; clientId: string }>) =>
    selectMessages(db).where('threadId', '=', threadId).where('clientId', '=', clientId),
);

export async function messageWithClientId(
  { db }: Context,
  threadId: string,
  clientId: string,
): Promise<Message | undefined> {
  const [row] = (await findByClientId(db, { threadId, clientId })).rows;
  return row && toMessage(row, threadId);
}
