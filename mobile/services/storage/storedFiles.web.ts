import { del, get, set } from 'idb-keyval';

import { dataUri } from '@/utils/dataUri';

import type { LocalFile } from './storedFiles';

const keyOf = (id: string): string => `rqa/outbox/${id}`;

export async function saveLocalFile(id: string, uri: string): Promise<number> {
  // The bytes themselves: a picked File only points at the original, which may be moved or changed.
  const bytes = await (await fetch(uri)).arrayBuffer();
  await set(keyOf(id), bytes);
  return bytes.byteLength;
}

export async function readLocalFile({ id, name, mime }: LocalFile): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(keyOf(id));
  return bytes ? new File([bytes], name, { type: mime }) : null;
}

export async function localFileUri({ id, mime }: Pick<LocalFile, 'id' | 'mime'>): Promise<string> {
  const bytes = await get<ArrayBuffer>(keyOf(id));
  if (!bytes) throw new Error('This file is no longer on the device.');
  return dataUri(bytes, mime);
}

export function deleteLocalFile(id: string): Promise<void> {
  return del(keyOf(id));
}
