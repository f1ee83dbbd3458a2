import { LIMITS } from '@rqa/domain/limits';
import type { StoredFile } from '@rqa/domain/schemas/files';
import { textProblem } from '@rqa/domain/text';
import type { FastifyRequest } from 'fastify';
import type { Call } from '../core/context.ts';
import { invalidFields, Refusal } from '../core/errors.ts';
import { fileTooLarge } from './disk.ts';
import { storeFile } from './store-file.ts';

/** One byte over, so that a file which the parser cuts short is seen to be too large. */
export const FORM_LIMITS = { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 20, fieldSize: 1024 };

/** Room for the form's boundaries, headers and other fields. */
const FORM_OVERHEAD = 65_536;

const HOW_TO_SEND = 'Send one file, as the field "file" of a multipart/form-data body';

const badForm = (): Refusal => invalidFields({ file: HOW_TO_SEND });

/** React Native percent-encodes the whole name; browsers encode only its quotes. */
function decodedName(sent: string): string {
  try {
    const decoded = decodeURIComponent(sent);
    if (encodeURIComponent(decoded) === sent) return decoded;
  } catch {
    // A name such as "18% GST.pdf" was never encoded.
  }
  return sent.replaceAll('%22', '"');
}

function nameOf(sent: string | undefined): string {
  // Control characters and direction overrides could disguise the name.
  const name = decodedName(sent ?? '').replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, '');
  const problem = textProblem(name, LIMITS.label);
  if (problem) throw invalidFields({ file: `File name: ${problem}` });
  return name.trim() || 'file';
}

/** A form that breaks off is the sender's mistake, not the server's. */
async function* chunksOf(file: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  try {
    yield* file;
  } catch {
    throw badForm();
  }
}

export async function receiveUpload(call: Call, request: FastifyRequest): Promise<StoredFile> {
  if (!request.isMultipart()) throw new Refusal(415, 'wrong_type', HOW_TO_SEND);
  if (Number(request.headers['content-length']) > LIMITS.fileBytes + FORM_OVERHEAD) throw fileTooLarge();
  try {
    const part = await request.file().catch(() => undefined);
    if (part?.fieldname !== 'file') throw badForm();
    return await storeFile(call, nameOf(part.filename), chunksOf(part.file));
  } finally {
    // Most clients read no answer until they have sent everything.
    request.raw.unpipe().resume();
  }
}
