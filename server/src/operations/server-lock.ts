import { mkdirSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { createPrivately, dataFolder } from '../data-folder.ts';
import { isBusy } from '../db/faults.ts';

/**
 * Keeps other servers off a SQLite data folder until this process ends, since they would not hear each other's events.
 * SQLite takes the system's file lock, which goes with the process however that ends.
 */
export function lockDataFolder(dataDir: string): void {
  const { lock } = dataFolder(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  createPrivately(lock);
  const file = new Sqlite(lock, { timeout: 1000 });
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    if (!isBusy(cause)) throw cause;
    throw new Error(
      `A server is already running on ${dataDir}. Stop the server first; several need PostgreSQL.`,
      { cause },
    );
  }
  // The listener also keeps the connection from being collected, which would release the lock.
  process.on('exit', () => file.close());
}
