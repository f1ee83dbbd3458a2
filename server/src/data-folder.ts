import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface DataFolder {
  database: string;
  files: string;
  /** The SQLite database that a move to PostgreSQL left behind. */
  moved: string;
  /** Names the kind of database that holds the folder's company. */
  kindNote: string;
  lock: string;
}

/** What a data folder holds. A backup has the same layout. */
export function dataFolder(path: string): DataFolder {
  const database = join(path, 'database.sqlite');
  return {
    database,
    files: join(path, 'files'),
    moved: `${database}.moved`,
    kindNote: join(path, 'database.kind'),
    lock: join(path, 'server.lock'),
  };
}

/** An existing file is not opened, since closing it would release this process's locks on it. */
export function createPrivately(path: string): void {
  if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
}

/** Creates the folder if need be, and closes what it holds to other users. Its own mode is the operator's business. */
export function preparePrivateFolder(path: string): void {
  const { database, files, moved } = dataFolder(path);
  mkdirSync(files, { recursive: true, mode: 0o700 });
  for (const entry of [files, moved, database, `${database}-wal`, `${database}-shm`]) {
    const mode = statSync(entry, { throwIfNoEntry: false })?.mode ?? 0;
    if (mode & 0o077) chmodSync(entry, mode & 0o700);
  }
}
