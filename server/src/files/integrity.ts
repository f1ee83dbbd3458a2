import { createReadStream } from 'node:fs';
import type { Context } from '../core/context.ts';
import { Refusal } from '../core/errors.ts';
import { write } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import type { Tables } from '../db/tables/index.ts';
import { describeContent, type ContentFacts } from './content.ts';
import { pathOfFile } from './disk.ts';

/** A database from before migration 014, as in an old backup, has no checksum column. */
export type ExpectedFile = Pick<Tables['files'], 'id' | 'mime' | 'sizeBytes'> & { checksum?: string | null };

const BATCH_SIZE = 100;
const ROUND_MS = 3000;

function readFacts(path: string): Promise<ContentFacts | null> {
  return describeContent(createReadStream(path)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return null;
  });
}

/** With no checksum yet, the size shows a file that was cut short, and the type one that was zeroed. */
function matches(found: ContentFacts, { checksum, sizeBytes, mime }: ExpectedFile): boolean {
  return checksum ? found.checksum === checksum : found.sizeBytes === sizeBytes && found.mime === mime;
}

/** Reads the whole file. Null if it is as it was uploaded. */
export async function damageOf(path: string, expected: ExpectedFile): Promise<'missing' | 'damaged' | null> {
  const found = await readFacts(path);
  if (!found) return 'missing';
  return matches(found, expected) ? null : 'damaged';
}

export async function checkIntact(context: Context, file: ExpectedFile): Promise<void> {
  const path = pathOfFile(context, file.id);
  const damage = await damageOf(path, file);
  if (!damage) return;
  const where = damage === 'missing' ? 'missing from' : 'damaged on';
  const problem = `This file is ${where} the server's disk. Restore it from a backup.`;
  // The cause goes to the log only.
  throw new Refusal(500, `file_${damage}`, problem, undefined, { cause: new Error(`${path} is ${damage}`) });
}

/** Where the pass has got to, so that a damaged file is read once for each start of the server. */
const lastIdRead = new WeakMap<Db, string>();

/** Gives checksums to the files stored before migration 014, for a few seconds in each round. */
export async function addMissingChecksums(context: Context): Promise<void> {
  const { db } = context;
  const deadline = Date.now() + ROUND_MS;
  for (;;) {
    const files = await db
      .selectFrom('files')
      .select(['id', 'mime', 'sizeBytes'])
      .where('checksum', 'is', null)
      .where('id', '>', lastIdRead.get(db) ?? '')
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    if (files.length === 0) return;
    for (const file of files) {
      if (Date.now() > deadline) return;
      lastIdRead.set(db, file.id);
      const found = await readFacts(pathOfFile(context, file.id));
      if (!found || !matches(found, file)) continue;
      await write(context, (tx) =>
        tx.db.updateTable('files').set({ checksum: found.checksum }).where('id', '=', file.id).execute(),
      );
    }
  }
}
