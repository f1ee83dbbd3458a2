import { clear, createStore, get, keys, set } from 'idb-keyval';

import { dataUri } from '@/utils/dataUri';

// Not the browser's HTTP cache, which a page cannot empty at sign-out.
const pictures = createStore('rqa-pictures', 'pictures');
/** Past this the cache starts again, so that it never crowds out the outbox. */
const MAX_PICTURES = 1000;

export async function readCachedPicture(key: string): Promise<string | null> {
  const bytes = await get<ArrayBuffer>(key, pictures).catch(() => null);
  return bytes ? dataUri(bytes, 'image/webp') : null;
}

async function save(key: string, bytes: ArrayBuffer): Promise<void> {
  await set(key, bytes, pictures);
  if ((await keys(pictures)).length > MAX_PICTURES) await clear(pictures);
}

export function cachePicture(key: string, bytes: ArrayBuffer): Promise<string> {
  // If the browser refuses to store it, the picture is still shown.
  save(key, bytes).catch(() => undefined);
  return dataUri(bytes, 'image/webp');
}

export function eraseCachedPictures(): Promise<void> {
  return clear(pictures);
}
