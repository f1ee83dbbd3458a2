import AsyncStorage from '@react-native-async-storage/async-storage';

import { onStoredByOtherTab } from './otherTabs';
import type { Unsubscribe } from '@/utils/signal';

/** Entry name to value; `null` stands for a removed entry. */
export type Entries = Record<string, unknown>;

/**
 * One admin's entries of one kind, in one format version. Each entry has a storage key of its own, so two
 * tabs never overwrite each other's, and the version is part of that key, so another release's data is
 * neither misread nor replaced.
 */
export interface EntryStore {
  read(): Promise<Entries>;
  write(changes: Entries): Promise<void>;
  onChangeElsewhere(listener: (changes: Entries) => void): Unsubscribe;
}

function parseEntry(text: string | null): unknown {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    // One damaged entry must not keep the admin from the others.
    return null;
  }
}

export function openEntryStore(adminId: string, kind: string, version: number): EntryStore {
  const prefix = `rqa/${adminId}/${kind}/v${version}/`;
  return {
    async read() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const stored = await AsyncStorage.multiGet(keys);
      return Object.fromEntries(stored.map(([key, text]) => [key.slice(prefix.length), parseEntry(text)]));
    },
    async write(changes) {
      await Promise.all(
        Object.entries(changes).map(([name, value]) =>
          value === null
            ? AsyncStorage.removeItem(prefix + name)
            : AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
        ),
      );
    },
    onChangeElsewhere: (listener) =>
      onStoredByOtherTab((key, text) => {
        if (key.startsWith(prefix)) listener({ [key.slice(prefix.length)]: parseEntry(text) });
      }),
  };
}
