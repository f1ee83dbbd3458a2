import { execFile, type ExecFileException } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { isImage, readableSize, scaled, type Dimensions, type PreviewSize } from '@rqa/domain/images';
import { LIMITS } from '@rqa/domain/limits';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { Refusal } from '../core/errors.ts';
import { isDiskFull } from '../db/faults.ts';
import type { FileRecord } from './access.ts';
import { pathOfFile, writeWhole } from './disk.ts';
import { readImageHeader, type ImageHeader } from './image-header.ts';
import { checkIntact } from './integrity.ts';

/** Previews are made on first request and stored here. */
export const PREVIEWS_FOLDER = 'previews';
/** Stored as an empty file, so that a damaged image is decoded only once. */
const NO_PREVIEW = Buffer.alloc(0);

const RENDERER = fileURLToPath(new URL('render-preview.js', import.meta.url));
/** Decoding HEIC takes about 14 MB for each million pixels. */
const HEIC_PIXELS = 25_000_000;
const THUMB_SIDE = 480;

export interface RenderJob extends ImageHeader {
  path: string;
  /** The quality is lowered until the preview fits. */
  maxBytes: number;
}

/** Of a long screenshot or a panorama, a thumbnail shows only the start. */
function thumbSize({ width, height }: Dimensions): Dimensions {
  const cropped = { width: Math.min(width, height * 2), height: Math.min(height, width * 2) };
  return scaled(cropped, Math.min(1, THUMB_SIDE / Math.max(cropped.width, cropped.height)));
}

const SIZES: Record<PreviewSize, { fit: (image: Dimensions) => Dimensions; maxBytes: number }> = {
  thumb: { fit: thumbSize, maxBytes: 26_000 },
  view: { fit: readableSize, maxBytes: 600_000 },
};

async function render(path: string, size: PreviewSize): Promise<Buffer> {
  const image = await readImageHeader(path);
  if (!image || image.width * image.height > (image.isHeic ? HEIC_PIXELS : LIMITS.imagePixels)) {
    return NO_PREVIEW;
  }
  const { fit, maxBytes } = SIZES[size];
  const job: RenderJob = { ...image, ...fit(image), path, maxBytes };
  const options = { encoding: 'buffer', maxBuffer: LIMITS.fileBytes, timeout: MINUTE } as const;
  try {
    return (await promisify(execFile)(process.execPath, [RENDERER, JSON.stringify(job)], options)).stdout;
  } catch (error) {
    // An image that ran out of time is not tried again, since all others would wait for it each time.
    if ((error as ExecFileException).killed) return NO_PREVIEW;
    throw error;
  }
}

async function makePreview(
  context: Context,
  file: FileRecord,
  size: PreviewSize,
  path: string,
): Promise<Buffer> {
  await checkIntact(context, file);
  const preview = await render(pathOfFile(context, file.id), size);
  await writeWhole(context, path, (partial) => partial.writeFile(preview)).catch((error: unknown) => {
    // With a full disk the picture is still shown, and made again next time.
    if (!isDiskFull(error)) throw error;
  });
  return preview;
}

/** Null if it has not been made, or was zeroed or cut short on disk: a WebP states its own length. */
async function readPreview(path: string): Promise<Buffer | null> {
  const preview = await readFile(path).catch(() => null);
  if (!preview || preview.equals(NO_PREVIEW)) return preview;
  return preview.length > 8 && preview.readUInt32LE(4) === preview.length - 8 ? preview : null;
}

let queue: Promise<unknown> = Promise.resolve();

/** One preview is made at a time, which bounds the memory and leaves the other cores to requests. */
function enqueue(job: () => Promise<Buffer>): Promise<Buffer> {
  const result = queue.then(job);
  queue = result.catch(() => undefined);
  return result;
}

const noPreview = (cause: string): Refusal => new Refusal(422, 'no_preview', cause);

/** An upright WebP on white, with none of the original's metadata. */
export async function previewOf(context: Context, file: FileRecord, size: PreviewSize): Promise<Buffer> {
  if (!isImage(file)) throw noPreview('Only an image has a preview');
  const path = join(context.filesDir, PREVIEWS_FOLDER, `${file.id}.${size}`);
  // Read again in the queue, since an earlier request may have made it meanwhile.
  const preview =
    (await readPreview(path)) ??
    (await enqueue(async () => (await readPreview(path)) ?? makePreview(context, file, size, path)));
  if (preview.equals(NO_PREVIEW)) throw noPreview('This image is damaged, or too large to preview');
  return preview;
}
