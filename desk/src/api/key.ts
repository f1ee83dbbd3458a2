import { keyInLink } from '@rqa/domain/desk-link';

import { eraseStorage, onStorageChange, readStored, writeStored } from './storage.ts';

/** A link's key replaces the one in use only once the server accepts it, so an old link costs nothing. */
const OFFERED = 'offeredKey';
const ACCEPTED = 'key';

const storedKey = (): string | null => readStored<string>(OFFERED) ?? readStored<string>(ACCEPTED);

/** Moves a link's key out of the address bar and into this browser. Says whether there was one. */
export function takeKeyFromLink(): boolean {
  const key = keyInLink(location.hash);
  if (!key) return false;
  history.replaceState(null, '', location.pathname);
  writeStored(OFFERED, key);
  return true;
}

let keyOfThisPage: string | null | undefined;

/** Fixed for the life of the page, so that one party's form is never sent with another's key. */
export function currentKey(): string | null {
  return (keyOfThisPage ??= storedKey());
}

export function acceptKey(): void {
  if (storedKey() !== currentKey()) return;
  writeStored(ACCEPTED, currentKey());
  writeStored(OFFERED, null);
}

export function hasEarlierKey(): boolean {
  const accepted = readStored<string>(ACCEPTED);
  return accepted !== null && accepted !== currentKey();
}

export function returnToEarlierKey(): void {
  writeStored(OFFERED, null);
  location.reload();
}

/** Erases the key and everything typed. */
export function forgetDevice(): void {
  eraseStorage();
  location.assign('/desk/');
}

/** Calls back when another tab has forgotten the device, so that this one shows nothing more. */
export function onDeviceForgotten(callback: () => void): () => void {
  return onStorageChange(() => storedKey() === null && callback());
}
