import { rm } from 'node:fs/promises';
import type { StoredFile } from '@rqa/domain/schemas/files';
import type { Call } from '../core/context.ts';
import { newId, sha256 } from '../core/ids.ts';
import { write } from '../core/write.ts';
import { isDiskFull } from '../db/faults.ts';
import { urlOfFile } from './access.ts';
import type { Content } from './content.ts';
import { pathOfFile, writeToDisk } from './disk.ts';

/** The content is on disk before its record is committed, so no record ever names a missing file. */
export async function storeFile(call: Call, name: string, content: Content): Promise<StoredFile> {
  const { caller } = call;
  const id = newId();
  const { checksum, ...facts } = await writeToDisk(call, id, content);
  const discard = (): Promise<void> => rm(pathOfFile(call, id), { force: true });

  // An Idempotency-Key counts only for the same body, which here is the file.
  const idempotency = call.idempotency && {
    keyHash: call.idempotency.keyHash,
    requestHash: sha256(JSON.stringify([call.idempotency.requestHash, name, checksum])),
    reread: async (firstId: string) => ({ id: firstId }),
  };
  const stored = await write({ ...call, idempotency }, async ({ db, now }) => {
    const partyId = caller.kind === 'admin' ? null : caller.partyId;
    await db
      .insertInto('files')
      .values({ id, name, ...facts, checksum, uploaderId: caller.id, partyId, createdAt: now() })
      .execute();
    return { id };
  }).catch(async (error: unknown) => {
    // After any other fault, such as a lost connection, the commit may have happened.
    if (isDiskFull(error)) await discard();
    throw error;
  });
  if (stored.id !== id) await discard();
  return { url: urlOfFile(stored.id), name, ...facts };
}
