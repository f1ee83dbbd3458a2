import { createHmac, timingSafeEqual } from 'node:crypto';
import type { SignedLink } from '@rqa/domain/schemas/files';
import type { Call, Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { Refusal } from '../core/errors.ts';
import { readFileRecord, urlOfFile, usableFile, type FileRecord } from './access.ts';

const LIFETIME = 5 * MINUTE;

function signatureOf({ secret }: Context, id: string, expires: string): string {
  return createHmac('sha256', secret).update(`file-link ${id} ${expires}`).digest('base64url');
}

export async function signLink(call: Call, id: string): Promise<SignedLink> {
  await usableFile(call, id);
  const expiresAt = call.now() + LIFETIME;
  const signature = signatureOf(call, id, String(expiresAt));
  return { url: `${urlOfFile(id)}/content?expires=${expiresAt}&signature=${signature}`, expiresAt };
}

export function fileOfLink(
  context: Context,
  id: string,
  { expires = '', signature = '' }: { expires?: string; signature?: string },
): Promise<FileRecord> {
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureOf(context, id, expires))];
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
    throw new Refusal(403, 'bad_link', 'This link is not valid. Open the file again from the app.');
  }
  if (Number(expires) <= context.now()) {
    throw new Refusal(403, 'link_expired', 'This link has expired. Open the file again from the app.');
  }
  return readFileRecord(context, id);
}
