import { existsSync } from 'node:fs';
import { chmod, copyFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dataFolder, preparePrivateFolder } from '../data-folder.ts';
import { copySqlite, openExisting, requireCompanyIn } from '../db/sqlite-copy.ts';
import { syncToDisk } from '../files/disk.ts';
import { damageOf, type ExpectedFile } from '../files/integrity.ts';
import type { Progress } from './progress.ts';

/**
 * Copies a SQLite installation, for both backup and restore. The database gets its name last, so a folder
 * that has one is whole. Files never change and are on disk before their records, so each one that the
 * copied database names is there to be copied.
 *
 * Resolves to the files that were missing or damaged in the source. They do not stop the rest being saved.
 */
export async function copyData(fromFolder: string, toFolder: string, progress: Progress): Promise<string[]> {
  const from = dataFolder(fromFolder);
  const to = dataFolder(toFolder);
  const occupant = [to.database, `${to.database}-wal`].find((path) => existsSync(path));
  if (occupant)
    throw new Error(`${occupant} exists, and is never overwritten. Move its folder aside, or name another.`);

  const source = openExisting(from.database);
  const partial = `${to.database}.partial`;
  requireCompanyIn(source);
  preparePrivateFolder(toFolder);
  for (const leftover of [partial, `${partial}-journal`]) await rm(leftover, { force: true });
  await writeFile(partial, '', { mode: 0o600 });
  const copy = await copySqlite(source, partial, (done, all) => progress('Database', done, all));
  source.close();

  const files = copy.prepare<[], ExpectedFile>('select * from "files"').all();
  copy.close();
  const damaged: string[] = [];
  for (const [index, file] of files.entries()) {
    const { id } = file;
    const path = join(from.files, id);
    if (!(await damageOf(path, file))) {
      await copyFile(path, join(to.files, id));
      await chmod(join(to.files, id), 0o600);
      await syncToDisk(join(to.files, id));
    } else {
      damaged.push(path);
    }
    progress('Files', index + 1, files.length);
  }

  await syncToDisk(to.files);
  await rename(partial, to.database);
  await syncToDisk(toFolder);
  return damaged;
}
