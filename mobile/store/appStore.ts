import { combineSlices, configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Entries } from '@/services/storage/storedEntries';

import { connectivitySlice } from './connectivity';
import { draftsSlice } from './drafts';
import { filtersSlice } from './filters';
import { outboxSlice } from './outbox';
import { pendingWritesSlice } from './pendingWrites';
import { sessionSlice, signedOut } from './session';
import { silencedSlice } from './silenced';
import { skippedSlice } from './skipped';
import { uploadsSlice } from './uploads';

const slices = combineSlices(
  sessionSlice,
  connectivitySlice,
  filtersSlice,
  draftsSlice,
  silencedSlice,
  skippedSlice,
  outboxSlice,
  pendingWritesSlice,
  uploadsSlice,
);

/**
 * The slices persisted on the device for each admin, with the version of their format. Such a slice is a record
 * of JSON values, none of them null; each is saved as it changes.
 */
export const PERSISTED_SLICES = {
  drafts: 1,
  silenced: 1,
  outbox: 1,
  pendingWrites: 1,
} satisfies Partial<Record<keyof StoreState, number>>;

export type StoreState = ReturnType<typeof slices>;
export type PersistedSlice = keyof typeof PERSISTED_SLICES;

export const entriesLoaded = createAction<{ slice: PersistedSlice; entries: Entries }>(
  'persistence/entriesLoaded',
);

function reducer(state: StoreState | undefined, action: UnknownAction): StoreState {
  if (state && entriesLoaded.match(action)) {
    const { slice, entries } = action.payload;
    const merged = Object.entries({ ...state[slice], ...entries }).filter(([, value]) => value !== null);
    return { ...state, [slice]: Object.fromEntries(merged) };
  }
  // Nothing of one admin's stays in memory for the next.
  return slices(signedOut.match(action) ? { connectivity: state?.connectivity } : state, action);
}

export const appStore = configureStore({ reducer });
