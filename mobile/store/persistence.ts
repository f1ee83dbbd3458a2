import { openEntryStore, type Entries } from '@/services/storage/storedEntries';
import type { Unsubscribe } from '@/utils/signal';
import { showToast } from '@/services/device/toasts';

import { appStore, entriesLoaded, PERSISTED_SLICES, type PersistedSlice } from './appStore';

let writing: Promise<unknown> = Promise.resolve();

/** Resolves once every change made so far has been written, or reported as failed. */
export async function changesWritten(): Promise<void> {
  await writing;
}

function changedEntries(before: Entries, after: Entries): Entries {
  const names = Object.keys({ ...before, ...after }).filter((name) => before[name] !== after[name]);
  return Object.fromEntries(names.map((name) => [name, after[name] ?? null]));
}

function reportUnsaved(): void {
  showToast('error', 'Not saved on this device', {
    detail: 'Its storage may be full. Keep the app open until you send.',
  });
}

async function persistSlice(adminId: string, slice: PersistedSlice): Promise<Unsubscribe> {
  const entryStore = openEntryStore(adminId, slice, PERSISTED_SLICES[slice]);
  const current = (): Entries => appStore.getState()[slice];
  let onDisk = current();
  let loading = false;

  const load = (entries: Entries): void => {
    loading = true;
    appStore.dispatch(entriesLoaded({ slice, entries }));
    loading = false;
    onDisk = current();
  };
  load(await entryStore.read());

  const stopLoading = entryStore.onChangeElsewhere(load);
  // There is no debounce: a killed app gives no warning, and one entry is small.
  const stopSaving = appStore.subscribe(() => {
    if (loading || current() === onDisk) return;
    const changes = changedEntries(onDisk, current());
    onDisk = current();
    writing = Promise.all([writing, entryStore.write(changes).catch(reportUnsaved)]);
  });
  return () => {
    stopSaving();
    stopLoading();
  };
}

/** Loads this admin's persisted slices and saves their changes. Stopping leaves what is on disk. */
export async function persistSlices(adminId: string): Promise<Unsubscribe> {
  const stops = await Promise.all(
    Object.keys(PERSISTED_SLICES).map((slice) => persistSlice(adminId, slice as PersistedSlice)),
  );
  return () => stops.forEach((stop) => stop());
}

/** Whether a persisted slice has an entry, such as a draft, whose name ends in this record's or thread's id. */
export function hasEntryAbout(id: string): boolean {
  const state = appStore.getState();
  return Object.keys(PERSISTED_SLICES).some((slice) =>
    Object.keys(state[slice as PersistedSlice]).some((name) => name.endsWith(id)),
  );
}
