import { zodResolver } from '@hookform/resolvers/zod';
import { staffPatchBody, type StaffMember } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useDirectorySaving } from '@/hooks/directory/useDirectoryActions';

import { MemberSignOutSheet } from './MemberSignOutSheet';
import { RoleChoice } from './RoleChoice';

const resolver = zodResolver(staffPatchBody.pick({ name: true, role: true, active: true }).required());

export function MemberSheet({ member, onClose }: { member: StaffMember; onClose: () => void }): ReactElement {
  const isSelf = useSignedInAdmin().id === member.id;
  const form = useDraftForm('adminName', member.id, resolver, {
    name: member.name,
    role: member.role,
    active: member.active,
  });
  const action = useDirectorySaving('staff', member, { form, afterSaved: onClose });
  const role = useController({ control: form.control, name: 'role' }).field;
  const active = useController({ control: form.control, name: 'active' }).field;
  const save = form.handleSubmit((values) => action.submit(values));
  const [signingOut, setSigningOut] = useState(false);

  if (signingOut) return <MemberSignOutSheet member={member} onClose={onClose} />;
  return (
    <ActionSheet
      title="Edit admin"
      action={action}
      confirmLabel="Save admin"
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <RestoredNotice form={form} action={action} />
      <FormText control={form.control} name="name" label="Name" hint={member.email} autoCapitalize="words" />
      <RoleChoice value={role.value} onChange={role.onChange} />
      <ToggleRow
        label="Active"
        detail="An inactive admin is signed out and cannot sign in."
        value={active.value}
        onChange={active.onChange}
      />
      {isSelf && (!active.value || role.value !== 'super_admin') && (
        <Notice kind="warning" message="This is your own account. Only another super admin can undo this." />
      )}
      {!isSelf && member.active && (
        <Button label="Sign out everywhere" variant="plainDanger" onPress={() => setSigningOut(true)} />
      )}
    </ActionSheet>
  );
}
