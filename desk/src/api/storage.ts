/** The admins' app shares this origin's localStorage, and none of its entries has this prefix. */
const PREFIX = 'desk.';

const listeners = new Set<() => void>();

export function storedText(name: string): string | null {
  return localStorage.getItem(PREFIX + name);
}

export function readStored<Value>(name: string): Value | null {
  return JSON.parse(storedText(name) ?? 'null') as Value | null;
}

/** Null removes the entry. */
export function writeStored(name: string, value: unknown): void {
  if (value === null) localStorage.removeItem(PREFIX + name);
  else localStorage.setItem(PREFIX + name, JSON.stringify(value));
  for (const listener of listeners) listener();
}

/** Hears of this tab's writes and of other tabs'. */
export function onStorageChange(listener: () => void): () => void {
  listeners.add(listener);
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}

export function eraseStorage(): void {
  for (const name of Object.keys(localStorage)) if (name.startsWith(PREFIX)) localStorage.removeItem(name);
}
