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
};

/** How much of a file's start decides its type. */
export const HEAD_BYTES = 4100;

// Some producers write a byte order mark or blank lines before the header, and PDF readers accept that.
const PDF_START = /^(\xef\xbb\xbf)?\s{0,1000}%PDF-/;

/** The type that the content shows, whatever the name or the sender claim. Answers 415 for any other. */
export async function acceptedType(head: Buffer): Promise<string> {
  if (PDF_START.test(head.toString('latin1'))) return 'application/pdf';
  const found = await fileTypeFromBuffer(head).catch(() => undefined);
  if (found && found.mime in EXTENSIONS) return found.mime;
  const what =
    head.length === 0 ? 'is empty' : found ? `is ${found.ext.toUpperCase()}` : 'is of another type';
  throw new Refusal(415, 'wrong_type', `Send a PDF, or a JPEG, PNG, WebP or GIF image. This file ${what}.`);
}

/** The name to save a file under, which must not make a computer open it as something else. */
export function downloadName({ name, mime }: { name: string; mime: string }): string {
  const extensions = EXTENSIONS[mime] ?? [];
  const suits = extensions.some((extension) => name.toLowerCase().endsWith(`.${extension}`));
  return suits ? name : `${name}.${extensions[0]}`;
}
