import { resolve } from 'node:path';
import { copyData } from '../operations/copy-data.ts';
import { noteKind, openCompany, requireOwnSqlite } from '../operations/installation.ts';
import { printedProgress } from '../operations/progress.ts';
import { lockDataFolder } from '../operations/server-lock.ts';
import { readSettings, type Settings } from '../settings.ts';

function sqliteSettings(): Settings {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL) return settings;
  throw new Error(
    'DATABASE_URL is set. Use pg_dump, pg_restore and after-restore for the database, and copy the files folder.',
  );
}

function report(damaged: string[], copiedTo: string, success: string): void {
  if (damaged.length > 0) {
    throw new Error(
      `All else is in ${copiedTo}, but these files are missing or damaged:\n${damaged.join('\n')}`,
    );
  }
  console.log(success);
}

export async function runBackup(folder: string): Promise<void> {
  const [{ DATA_DIR }, backup] = [sqliteSettings(), resolve(folder)];
  requireOwnSqlite(DATA_DIR);
  report(await copyData(DATA_DIR, backup, printedProgress()), backup, `The backup is in ${backup}.`);
}

export async function runRestore(folder: string): Promise<void> {
  const settings = sqliteSettings();
  const { DATA_DIR } = settings;
  lockDataFolder(DATA_DIR);
  const damaged = await copyData(resolve(folder), DATA_DIR, printedProgress());
  noteKind(DATA_DIR, 'sqlite');
  // The copy is marked as a backup, so opening it finishes the restore.
  await (await openCompany(settings)).db.destroy();
  report(damaged, DATA_DIR, `Restored into ${DATA_DIR}. The server can be started.`);
}

export async function runAfterRestore(): Promise<void> {
  const settings = readSettings(process.env);
  if (!settings.DATABASE_URL) lockDataFolder(settings.DATA_DIR);
  await (await openCompany(settings, { restored: true })).db.destroy();
  console.log('The server can be started.');
}
