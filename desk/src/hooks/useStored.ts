import { useMemo, useSyncExternalStore } from 'react';

import { onStorageChange, readStored, storedText, writeStored } from '../api/storage.ts';
import { usePartner } from './usePartner.ts';

export interface Stored<Value> {
  value: Value | null;
  /** The value at this moment, for a callback that runs after later renders. */
  read(): Value | null;
  set(value: Value | null): void;
}

/** State that outlasts a reload, apart for each store or unit that uses this browser. */
export function useStored<Value>(name: string): Stored<Value> {
  const entry = `${usePartner().partyId}.${name}`;
  const text = useSyncExternalStore(onStorageChange, () => storedText(entry));
  return useMemo(
    () => ({
      value: JSON.parse(text ?? 'null') as Value | null,
      read: () => readStored<Value>(entry),
      set: (value) => writeStored(entry, value),
    }),
    [entry, text],
  );
}
