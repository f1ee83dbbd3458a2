import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { markAsBackup } from './backup-mark.ts';

const PAGES_A_STEP = 2000;

export function openExisting(path: string): Sqlite.Database {
  if (!existsSync(path)) throw new Error(`There is no database at ${path}.`);
  return new Sqlite(path, { timeout: 10_000 });
}

export function requireCompanyIn(source: Sqlite.Database): void {
  const migrated = source.prepare("select 1 from sqlite_schema where name = 'admins'").get();
  if (!migrated || !source.prepare('select 1 from "admins"').get())
    throw new Error(`There is no company in ${source.name}.`);
}

/** Copies one moment of a database that a server may be writing to, into one checked file, marked as a backup. */
export async function copySqlite(
  source: Sqlite.Database,
  path: string,
  onProgress: (done: number, all: number) => void,
): Promise<Sqlite.Database> {
  // Without a read transaction, every write by the server would start the copy again.
  source.exec('begin; select count(*) from sqlite_schema');
  const { totalPages } = await source.backup(path, {
    progress: ({ totalPages: all, remainingPages }) => {
      onProgress(all - remainingPages, all);
      return PAGES_A_STEP;
    },
  });
  source.exec('commit');
  onProgress(totalPages, totalPages);

  const copy = new Sqlite(path);
  copy.pragma('journal_mode = DELETE');
  const verdict = copy.pragma('quick_check', { simple: true });
  if (verdict !== 'ok') throw new Error(`The database at ${source.name} is damaged: ${String(verdict)}`);
  markAsBackup(copy);
  return copy;
}
