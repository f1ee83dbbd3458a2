import type { Profile } from '@rqa/domain/schemas/auth';

import { openEntryStore, type EntryStore } from './storedEntries';

const profileStore = (adminId: string): EntryStore => openEntryStore(adminId, 'session', 1);

/** Stored so that the app can start with no connection. */
export async function readSavedProfile(adminId: string): Promise<Profile | null> {
  const { profile = null } = await profileStore(adminId).read();
  return profile as Profile | null;
}

export function writeSavedProfile(adminId: string, profile: Profile | null): Promise<void> {
  return profileStore(adminId).write({ profile });
}
