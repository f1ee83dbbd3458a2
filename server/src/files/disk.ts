import { createHash } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@rqa/domain/limits';
import type { Context } from '../core/context.ts';
import { DAY } from '../core/durations.ts';
import { Refusal } from '../core/errors.ts';
import { acceptedType, HEAD_BYTES } from './content.ts';

/** Uploads in progress. Any other entry of the files folder is a whole file, named by its id, and never changes. */
export const INCOMING_FOLDER = 'incoming';

export type Content = AsyncIterable<Buffer> | Iterable<Buffer>;

export const pathOfFile = ({ filesDir }: Context, id: string): string => join(filesDir, id);

export const fileTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', `A file is at most ${LIMITS.fileBytes / 1_048_576} MB`);

export function openFile(context: Context, id: string): Promise<FileHandle> {
  return open(pathOfFile(context, id)).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'ENOENT') throw cause;
    const problem = "This file is missing from the server's disk. Restore it from a backup.";
    throw new Refusal(500, 'file_missing', problem, undefined, { cause });
  });
}

async function incomingFolder({ filesDir }: Context): Promise<string> {
  const folder = join(filesDir, INCOMING_FOLDER);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** Makes a file's content, or a folder's list of names, survive a power cut. */
export async function syncToDisk(path: string): Promise<void> {
  // Windows syncs nothing that is open for reading only, and journals a rename by itself.
  if (process.platform === 'win32') return;
  const entry = await open(path, 'r');
  await entry.sync().finally(() => entry.close());
}

/** Resolves once the file and its name would survive a power cut. If it fails, nothing is left behind. */
export async function writeToDisk(
  context: Context,
  id: string,
  content: Content,
): Promise<{ mime: string; sizeBytes: number; digest: string }> {
  const partial = join(await incomingFolder(context), id);
  const file = await open(partial, 'wx', 0o600);
  try {
    const hash = createHash('sha256');
    const head = Buffer.alloc(HEAD_BYTES);
    let sizeBytes = 0;
    for await (const chunk of content) {
      if (sizeBytes < HEAD_BYTES) chunk.copy(head, sizeBytes);
      sizeBytes += chunk.length;
      if (sizeBytes > LIMITS.fileBytes) throw fileTooLarge();
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    const mime = await acceptedType(head.subarray(0, sizeBytes));
    await file.sync();
    await rename(partial, pathOfFile(context, id));
    await syncToDisk(context.filesDir);
    return { mime, sizeBytes, digest: hash.digest('base64url') };
  } finally {
    await file.close();
    await rm(partial, { force: true });
  }
}

/** Clears what a killed server left half written. */
export async function forgetPartialUploads(context: Context): Promise<void> {
  const folder = await incomingFolder(context);
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // An upload may finish between the listing and this stat.
    const facts = await stat(path).catch(() => null);
    if (facts && facts.mtimeMs < context.now() - DAY) await rm(path, { force: true });
  }
}
