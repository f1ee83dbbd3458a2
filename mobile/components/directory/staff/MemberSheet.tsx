import { zodResolver } from '@hookform/resolvers/zod';
import { inviteBody, type StaffMember } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useDirectorySaving } from '@/hooks/directory/useDirectoryActions';

import { RoleChoice } from './RoleChoice';

type Changes = Partial<Pick<StaffMember, 'name' | 'role' | 'active'>>;

const resolver = zodResolver(inviteBody.pick({ name: true }));

/** Only what the admin changed is sent, so a save after Reload leaves a colleague's edit standing. */
export function MemberSheet({ member, onClose }: { member: StaffMember; onClose: () => void }): ReactElement {
  const isSelf = useSignedInAdmin().id === member.id;
  const [nameAtFirst] = useState(member.name);
  const form = useDraftForm('adminName', member.id, resolver, { name: nameAtFirst });
  const [access, setAccess] = useState<Changes>({});
  const action = useDirectorySaving('staff', member, form);
  const { role, active } = { ...action.seen, ...access };
  const save = form.handleSubmit(({ name }) =>
    action.submit({ ...access, ...(name !== nameAtFirst && { name }) }, onClose),
  );

  return (
    <ActionSheet
      title="Edit admin"
      action={action}
      confirmLabel="Save admin"
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label="Name" hint={member.email} autoCapitalize="words" />
      <RoleChoice value={role} onChange={(chosen) => setAccess({ ...access, role: chosen })} />
      <ToggleRow
        label="Active"
        detail="An inactive admin is signed out and cannot sign in."
        value={active}
        onChange={(on) => setAccess({ ...access, active: on })}
      />
      {isSelf && (!active || role !== 'super_admin') && (
        <Notice kind="warning" message="This is your own account. Only another super admin can undo this." />
      )}
    </ActionSheet>
  );
}
