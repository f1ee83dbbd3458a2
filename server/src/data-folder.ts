import { join } from 'node:path';

/** What a data folder holds. A backup has the same layout. */
export function dataFolder(path: string): { database: string; files: string } {
  return { database: join(path, 'database.sqlite'), files: join(path, 'files') };
}
