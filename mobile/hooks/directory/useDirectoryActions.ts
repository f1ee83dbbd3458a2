import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { InviteBody, StaffMember } from '@rqa/domain/schemas/directory';

import { useAction, type Action } from '@/hooks/actions/useAction';
import type { FormLink } from '@/hooks/actions/useDraftForm';
import { useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import {
  addToDirectory,
  editInDirectory,
  type Directories,
  type DirectoryName,
} from '@/services/api/directory';
import { showToast } from '@/services/device/toasts';

import { reloadFromDirectory, showInDirectory } from './useDirectory';

/** Saves a store, a unit or an admin. One with no id is added. */
export function useDirectorySaving<Name extends DirectoryName, Entry extends LoadedVersion & { id?: string }>(
  name: Name,
  entry: Entry,
  form: FormLink,
): VersionedAction<Entry, Partial<Entry>, Directories[Name]> {
  const { id } = entry;
  return useVersionedAction({
    latest: entry,
    refetch: async () => (id ? ((await reloadFromDirectory(name, id)) as Entry | undefined) : undefined),
    send: (body: Partial<Entry>, key) =>
      id ? editInDirectory(name, id, body, key) : addToDirectory(name, body, key),
    onSaved(saved) {
      form.discard?.();
      showInDirectory(name, saved);
    },
    placeRefusal: form.placeRefusal,
  });
}

export function useInvitation(form: FormLink): Action<InviteBody, StaffMember> {
  return useAction({
    send: (body: InviteBody, key) => addToDirectory('staff', body, key),
    onDone(member) {
      form.discard?.();
      showInDirectory('staff', member);
      showToast('success', `Invited ${member.email}`);
    },
  });
}
