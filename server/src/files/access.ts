import type { FileFacts } from '@rqa/domain/schemas/files';
import type { Call, Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';

export type FileRecord = FileFacts & { id: string; partyId: string | null; checksum: string | null };

export const urlOfFile = (id: string): string => `/files/${id}`;

/** Does not check access: use `usableFile` for a caller. */
export async function readFileRecord({ db }: Context, id: string): Promise<FileRecord> {
  const file = await db
    .selectFrom('files')
    .select(['id', 'name', 'mime', 'sizeBytes', 'partyId', 'checksum'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!file) throw notFound('file');
  return file;
}

async function wasSentTo({ db }: Context, fileId: string, partyId: string): Promise<boolean> {
  const message = await db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .select('messages.id')
    .where('fileId', '=', fileId)
    .where('partyId', '=', partyId)
    .limit(1)
    .executeTakeFirst();
  return message !== undefined;
}

async function isSharedWith({ db }: Context, fileId: string, unitId: string): Promise<boolean> {
  const order = await db
    .selectFrom('documents')
    .innerJoin('orders', 'orders.quotationId', 'documents.quotationId')
    .innerJoin('sharedDocuments', (join) =>
      join.onRef('orderId', '=', 'orders.id').onRef('documentId', '=', 'documents.id'),
    )
    .select('orders.id')
    .where('fileId', '=', fileId)
    .where('unitId', '=', unitId)
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

/** Admins may use any file; a store or unit, those it uploaded, was sent or has on an order. Any other answers 404. */
export async function usableFile(call: Call, id: string): Promise<FileRecord> {
  const { caller } = call;
  const file = await readFileRecord(call, id);
  if (caller.kind === 'admin' || file.partyId === caller.partyId) return file;
  if (await wasSentTo(call, id, caller.partyId)) return file;
  if (caller.kind === 'unit' && (await isSharedWith(call, id, caller.partyId))) return file;
  throw notFound('file');
}

export function usableFileAt(call: Call, url: string): Promise<FileRecord> {
  return usableFile(call, url.slice(urlOfFile('').length));
}
