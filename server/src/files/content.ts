import { createHash } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../core/errors.ts';

/** The accepted types and their extensions. SVG is left out because it can hold scripts. */
const EXTENSIONS: Record<string, string[]> = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/apng': ['png'],
  'image/webp': ['webp'],
  'image/gif': ['gif'],
  'image/avif': ['avif'],
  'image/heic': ['heic', 'heif'],
  'image/heif': ['heif', 'heic'],
  'image/heic-sequence': ['heic', 'heics'],
  'image/heif-sequence': ['heif', 'heifs', 'heic'],
};

/** How much of a file's start decides its type. */
const HEAD_BYTES = 4100;

// PDF readers look for the header in the first 1,024 bytes. After anything but blank space, an object must follow
// it, so that a text which only mentions the header is not taken for a PDF.
const PDF_START = /^(\xef\xbb\xbf)?\s{0,1023}%PDF-|^[^]{0,1023}%PDF-[^]*\d\s+obj/;

export type Content = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface ContentFacts {
  /** The type that the content shows, whatever the name or the sender claim. Null if it is unknown. */
  mime: string | null;
  extension?: string;
  sizeBytes: number;
  /** SHA-256, in base64url. */
  checksum: string;
}

export async function describeContent(content: Content): Promise<ContentFacts> {
  const hash = createHash('sha256');
  const start = Buffer.alloc(HEAD_BYTES);
  let sizeBytes = 0;
  for await (const chunk of content) {
    if (sizeBytes < HEAD_BYTES) chunk.copy(start, sizeBytes);
    sizeBytes += chunk.length;
    hash.update(chunk);
  }
  const head = start.subarray(0, sizeBytes);
  const found = await fileTypeFromBuffer(head).catch(() => undefined);
  const mime = found?.mime ?? (PDF_START.test(head.toString('latin1')) ? 'application/pdf' : null);
  return { mime, extension: found?.ext, sizeBytes, checksum: hash.digest('base64url') };
}

/** Answers 415 for any other type. */
export function acceptedType({ mime, extension, sizeBytes }: ContentFacts): string {
  if (mime && mime in EXTENSIONS) return mime;
  const what = sizeBytes === 0 ? 'empty' : (extension?.toUpperCase() ?? 'of another type');
  const accepted = 'Send a PDF, or a JPEG, PNG, HEIC, AVIF, WebP or GIF image.';
  throw new Refusal(415, 'wrong_type', `${accepted} This file is ${what}.`);
}

/** The name to save a file under, which must not make a computer open it as something else. */
export function downloadName({ name, mime }: { name: string; mime: string }): string {
  const extensions = EXTENSIONS[mime] ?? [];
  const suits = extensions.some((extension) => name.toLowerCase().endsWith(`.${extension}`));
  return suits ? name : `${name}.${extensions[0]}`;
}
