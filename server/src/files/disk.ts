import { mkdir, open, readdir, rename, rm, stat, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { isImage } from '@rqa/domain/images';
import { LIMITS } from '@rqa/domain/limits';
import type { Context } from '../core/context.ts';
import { DAY } from '../core/durations.ts';
import { Refusal } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { acceptedType, describeContent, type Content } from './content.ts';
import { checkPixelLimit } from './image-header.ts';

/** Files being written. Any file directly in the files folder is whole, is named by its id, and never changes. */
export const INCOMING_FOLDER = 'incoming';

export const pathOfFile = ({ filesDir }: Context, id: string): string => join(filesDir, id);

export const fileTooLarge = (): Refusal =>
  new Refusal(413, 'too_large', `A file is at most ${LIMITS.fileBytes / 1_048_576} MB`);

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

/**
 * Has `fill` write a private file aside, and gives it its name once it is whole and on disk. If either step
 * fails, nothing is left behind.
 */
export async function writeWhole<Result>(
  context: Context,
  path: string,
  fill: (partial: FileHandle, partialPath: string) => Promise<Result>,
): Promise<Result> {
  const partialPath = join(await incomingFolder(context), newId());
  const partial = await open(partialPath, 'wx', 0o600);
  try {
    const result = await fill(partial, partialPath);
    await partial.sync();
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await rename(partialPath, path);
    return result;
  } finally {
    await partial.close();
    await rm(partialPath, { force: true });
  }
}

async function* appendedTo(file: FileHandle, content: Content): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    if (sizeBytes > LIMITS.fileBytes) throw fileTooLarge();
    await file.appendFile(chunk);
    yield chunk;
  }
}

/** Checks an upload's size, type and pixels. Resolves once the file and its name would survive a power cut. */
export async function writeToDisk(
  context: Context,
  id: string,
  content: Content,
): Promise<{ mime: string; sizeBytes: number; checksum: string }> {
  const written = await writeWhole(context, pathOfFile(context, id), async (partial, partialPath) => {
    const facts = await describeContent(appendedTo(partial, content));
    const mime = acceptedType(facts);
    if (isImage({ mime })) await checkPixelLimit(partialPath);
    return { mime, sizeBytes: facts.sizeBytes, checksum: facts.checksum };
  });
  await syncToDisk(context.filesDir);
  return written;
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
