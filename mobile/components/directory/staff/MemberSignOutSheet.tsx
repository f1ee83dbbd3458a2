import type { StaffMember } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { useMemberSignOut } from '@/hooks/directory/useDirectoryActions';
import { showToast } from '@/services/device/toasts';

export function MemberSignOutSheet({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}): ReactElement {
  const action = useMemberSignOut(member, {
    afterSaved() {
      showToast('success', `${member.name} is signed out everywhere`);
      onClose();
    },
  });
  return (
    <ActionSheet
      title="Sign out on every device?"
      action={action}
      confirmLabel="Confirm sign-out"
      variant="reject"
      onConfirm={() => void action.submit()}
      onClose={onClose}
    >
      <AppText tone="secondary">
        {member.name} will need a new code on each device. If a lost phone can still read {member.email},
        deactivate the account instead.
      </AppText>
    </ActionSheet>
  );
}
