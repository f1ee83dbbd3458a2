import type { Message, MessageQuery } from '@rqa/domain/schemas/chat';
import type { Page } from '@rqa/domain/schemas/common';
import { searchTerms } from '@rqa/domain/search';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Call, Context } from '../core/context.ts';
import type { Db } from '../db/connection.ts';
import { allOf } from '../db/expressions.ts';
import { matchesInThread } from '../db/message-index.ts';
import { perShape, prepared, type Placeholders } from '../db/prepared.ts';
import type { Tables } from '../db/tables/index.ts';
import { urlOfFile } from '../files/access.ts';
import { mapPage, readCursor, selectPage, toPage, type Ordering, type Position } from '../lists/paging.ts';
import { visibleThread } from './threads.ts';

type MessageRow = Omit<Message, 'threadId' | 'attachmentUrl' | 'attachment'> & {
  fileId: string | null;
  name: string | null;
  mime: string | null;
  sizeBytes: number | null;
};

export const selectMessages = (db: Db): SelectQueryBuilder<Tables, 'messages', MessageRow> =>
  db
    .selectFrom('messages')
    .leftJoin('files', 'files.id', 'messages.fileId')
    .select(['messages.id', 'seq', 'authorId', 'authorName', 'authorRole', 'body', 'clientId'])
    .select(['messages.createdAt', 'fileId', 'name', 'mime', 'sizeBytes']);

export function toMessage(row: MessageRow, threadId: string): Message {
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

interface MessageRange extends Position {
  threadId: string;
  afterSeq: number | undefined;
  beforeSeq: number | undefined;
}

function selectRange(
  db: Db,
  range: MessageRange | Placeholders<MessageRange>,
  ordering: Ordering,
  limit: number,
) {
  const { threadId, afterSeq, beforeSeq } = range;
  const inRange = allOf(
    sql`"threadId" = ${threadId}`,
    afterSeq !== undefined && sql`"seq" > ${afterSeq}`,
    beforeSeq !== undefined && sql`"seq" < ${beforeSeq}`,
  );
  return selectPage(selectMessages(db).where(inRange), ordering, range, limit);
}

const findRange = perShape(({ ordering, limit }: { ordering: Ordering; limit: number }) =>
  prepared((db, range: Placeholders<MessageRange>) => selectRange(db, range, ordering, limit)),
);

/** Newest first; with `afterSeq`, oldest first. `q` searches the body and the attachment's name. */
export async function listMessages(
  call: Call,
  threadId: string,
  query: MessageQuery,
): Promise<Page<Message>> {
  const { db } = call;
  const { afterSeq, beforeSeq, cursor, limit } = query;
  const thread = await visibleThread(call, threadId);
  const ordering: Ordering = { keys: { seq: 'integer' }, direction: afterSeq === undefined ? 'desc' : 'asc' };
  const range = { ...readCursor(cursor, ordering), threadId, afterSeq, beforeSeq };
  const terms = searchTerms(query.q);
  const rows =
    terms.length > 0
      ? await selectRange(db, range, ordering, limit)
          .where(await matchesInThread(db, thread, terms))
          .execute()
      : (await findRange({ ordering, limit })(db, range)).rows;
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
