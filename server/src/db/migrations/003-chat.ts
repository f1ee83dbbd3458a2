import { sql } from 'kysely';
import { createIndex, createTable, ID, idOf, type Unmigrated } from './frozen/tables.ts';
import { makeAppendOnly } from './frozen/triggers.ts';

export async function up(db: Unmigrated): Promise<void> {
  await createTable(db, 'files', {
    id: ID,
    name: 'text',
    mime: 'text',
    sizeBytes: 'integer',
    uploaderId: 'text',
    partyId: 'text?',
    createdAt: 'integer',
  });

  await createTable(db, 'threads', {
    id: ID,
    subjectType: 'text',
    subjectId: 'text',
    ref: 'text',
    audience: 'text',
    partyId: 'text',
    lastSeq: 'integer',
    createdAt: 'integer',
  });
  await createIndex(db, 'threads', ['subjectId', 'partyId'], { unique: true });
  await createIndex(db, 'threads', ['partyId', 'createdAt', 'id']);

  await createTable(db, 'messages', {
    id: ID,
    threadId: idOf('threads'),
    seq: 'integer',
    authorId: 'text',
    authorName: 'text',
    authorRole: 'text',
    body: 'text',
    searchText: 'text',
    fileId: idOf('files', 'text?'),
    clientId: 'text',
    createdAt: 'integer',
  });
  await createIndex(db, 'messages', ['threadId', 'seq'], { unique: true });
  await createIndex(db, 'messages', ['threadId', 'clientId'], { unique: true });
  await createIndex(db, 'messages', ['fileId'], { where: sql`"fileId" is not null` });
  await makeAppendOnly(db, 'messages');

  await createTable(db, 'readMarks', { threadId: idOf('threads'), adminId: idOf('admins'), seq: 'integer' }, [
    'threadId',
    'adminId',
  ]);
}
