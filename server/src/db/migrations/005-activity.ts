import { sql } from 'kysely';
import { createIndex, createTable, ID, idOf, type Unmigrated } from './frozen/tables.ts';
import { makeAppendOnly } from './frozen/triggers.ts';

export async function up(db: Unmigrated): Promise<void> {
  await createTable(db, 'auditEvents', {
    serial: 'serial',
    id: 'text',
    actorId: 'text',
    actorName: 'text',
    actorRole: 'text',
    action: 'text',
    subjectType: 'text',
    subjectId: 'text',
    subjectRef: 'text',
    from: 'text?',
    to: 'text?',
    revision: 'integer?',
    note: 'text?',
    storeId: 'text?',
    unitId: 'text?',
    at: 'integer',
  });
  await createIndex(db, 'auditEvents', ['subjectId', 'serial']);
  await createIndex(db, 'auditEvents', ['storeId', 'serial']);
  await createIndex(db, 'auditEvents', ['unitId', 'serial'], { where: sql`"unitId" is not null` });
  await createIndex(db, 'auditEvents', ['unitId', 'storeId', 'serial'], { where: sql`"unitId" is not null` });
  await makeAppendOnly(db, 'auditEvents');

  await createTable(db, 'notifications', {
    id: ID,
    adminId: idOf('admins'),
    category: 'text',
    subjectType: 'text',
    subjectId: 'text',
    ref: 'text',
    text: 'text',
    read: 'integer',
    createdAt: 'integer',
  });
  await createIndex(db, 'notifications', ['adminId', 'createdAt', 'id']);
  await createIndex(db, 'notifications', ['adminId', 'read']);

  await createTable(db, 'keptAnswers', { retryKey: ID, createdAt: 'integer', answer: 'text' });
  await createIndex(db, 'keptAnswers', ['createdAt']);
}
