import { resolve } from 'node:path';
import { copyData } from '../operations/copy-data.ts';
import { printedProgress } from '../operations/progress.ts';
import { readSettings } from '../settings.ts';

function sqliteDataFolder(): string {
  const { DATA_DIR, DATABASE_URL } = readSettings(process.env);
  if (DATABASE_URL) {
    throw new Error(
      'DATABASE_URL is set. Use pg_dump and pg_restore for the database, and copy the files folder.',
    );
  }
  return DATA_DIR;
}

async function copyAndReport(from: string, to: string, success: string): Promise<void> {
  const damaged = await copyData(from, to, printedProgress());
  if (damaged.length > 0) {
    throw new Error(`All else is in ${to}, but these files are missing or damaged:\n${damaged.join('\n')}`);
  }
  console.log(success);
}

export function runBackup(folder: string): Promise<void> {
  return copyAndReport(sqliteDataFolder(), resolve(folder), `The backup is in ${resolve(folder)}.`);
}

export function runRestore(folder: string): Promise<void> {
  const dataDir = sqliteDataFolder();
  return copyAndReport(resolve(folder), dataDir, `Restored into ${dataDir}. The server can be started.`);
}
