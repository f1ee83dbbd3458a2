import { rename } from 'node:fs/promises';
import { hasAdmins } from '../auth/admins.ts';
import { dataFolder } from '../data-folder.ts';
import { openExisting } from '../db/sqlite-copy.ts';
import { copyTables, lockExclusively } from '../db/sqlite-to-postgres.ts';
import { printedProgress } from '../operations/progress.ts';
import { openContext } from '../server.ts';
import { readSettings } from '../settings.ts';

export async function runMoveToPostgres(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL)
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move into.');
  const sqlitePath = dataFolder(settings.DATA_DIR).database;
  const source = openExisting(sqlitePath);

  // Opening migrates, so both sides then have the same tables.
  await (await openContext(settings, { database: { sqlitePath } })).db.destroy();
  lockExclusively(source);
  const target = await openContext(settings);
  if (await hasAdmins(target))
    throw new Error('That PostgreSQL database already holds a company. Name an empty one.');

  await copyTables(source, target.db, printedProgress());
  await target.db.destroy();
  source.close();
  // Under its old name, a start without DATABASE_URL would quietly carry on with a second audit trail.
  await rename(sqlitePath, `${sqlitePath}.moved`);
  console.log(
    `Moved. Start the server with this DATABASE_URL and the same DATA_DIR. The old database is ${sqlitePath}.moved`,
  );
}
