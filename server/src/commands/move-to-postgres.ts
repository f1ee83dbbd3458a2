import { rename } from 'node:fs/promises';
import { hasAdmins } from '../auth/admins.ts';
import { dataFolder } from '../data-folder.ts';
import { takeBackupMark } from '../db/backup-mark.ts';
import { openExisting } from '../db/sqlite-copy.ts';
import { copyTables, lockExclusively } from '../db/sqlite-to-postgres.ts';
import { noteKind, openCompany } from '../operations/installation.ts';
import { printedProgress } from '../operations/progress.ts';
import { lockDataFolder } from '../operations/server-lock.ts';
import { openContext } from '../server.ts';
import { readSettings } from '../settings.ts';

export async function runMoveToPostgres(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL)
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move into.');
  const { database, moved } = dataFolder(settings.DATA_DIR);
  const source = openExisting(database);
  lockDataFolder(settings.DATA_DIR);

  // Opening migrates, so both sides then have the same tables.
  await (await openCompany({ ...settings, DATABASE_URL: undefined })).db.destroy();
  lockExclusively(source);
  const target = await openContext(settings, { waits: 'unlimited' });
  if (await hasAdmins(target))
    throw new Error('That PostgreSQL database already holds a company. Name an empty one.');

  await copyTables(source, target.db, printedProgress());
  // Notes which table is the original, so that any dump from now on is recognised when it is restored.
  await takeBackupMark(target.db);
  await target.db.destroy();
  source.close();
  // Under its old name, a start without DATABASE_URL would quietly carry on with a second audit trail.
  await rename(database, moved);
  noteKind(settings.DATA_DIR, 'postgres');
  console.log(
    `Moved. Start the server with this DATABASE_URL and the same DATA_DIR. The old database is ${moved}`,
  );
}
