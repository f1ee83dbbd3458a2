import type { MailDelivery } from '@rqa/domain/schemas/auth';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import type { InviteBody, StaffMember } from '@rqa/domain/schemas/directory';

import { useVersionedAction, type VersionedAction } from '@/hooks/actions/useVersionedAction';
import { useWrite, type ActionLink, type Write } from '@/hooks/actions/useWrite';
import {
  addToDirectory,
  editInDirectory,
  inviteMember,
  signOutMember,
  type DirectoryName,
} from '@/services/api/directory';

import { reloadFromDirectory, showInDirectory } from './useDirectory';

const NOUNS = { stores: 'store', units: 'unit', staff: 'admin' };

/** Stands for the id of a store, unit or admin that is being added. */
export const newEntryId = (directory: DirectoryName): string => `new-${directory}`;

/** Saves a store, a unit or an admin. One with no id is added. */
export function useDirectorySaving<Entry extends LoadedVersion & { id?: string; name: string }>(
  directory: DirectoryName,
  entry: Entry,
  link: ActionLink & { form: { edited: boolean } },
): VersionedAction<Entry, Partial<Entry>> {
  const { id } = entry;
  return useVersionedAction({
    ...link,
    subject: { type: directory, id: id ?? newEntryId(directory), name: entry.name || 'Directory' },
    label: id ? 'Edit' : `New ${NOUNS[directory]}`,
    latest: entry,
    followsLatest: !link.form.edited,
    refetch: async () => (id ? ((await reloadFromDirectory(directory, id)) as Entry | undefined) : undefined),
    send: (body: Partial<Entry>, key) =>
      id ? editInDirectory(directory, id, body, key) : addToDirectory(directory, body, key),
    onSaved: (saved) => showInDirectory(directory, saved),
  });
}

export function useInvitation(
  link: ActionLink,
  onMailed: (delivery?: MailDelivery) => void,
): Write<InviteBody> {
  return useWrite({
    ...link,
    subject: { type: 'staff', id: newEntryId('staff'), name: 'Staff' },
    label: 'Invitation',
    send: inviteMember,
    onSaved({ delivery, ...member }) {
      showInDirectory('staff', member);
      onMailed(delivery);
    },
  });
}

export function useMemberSignOut({ id, name }: StaffMember, link: ActionLink): Write<void> {
  return useWrite({
    ...link,
    subject: { type: 'staff', id, name },
    label: 'Sign-out',
    send: (_nothing: void, key) => signOutMember(id, key),
    onSaved: (member) => showInDirectory('staff', member),
  });
}
