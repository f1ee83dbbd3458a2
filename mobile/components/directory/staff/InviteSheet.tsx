import { zodResolver } from '@hookform/resolvers/zod';
import { inviteBody } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useInvitation } from '@/hooks/directory/useDirectoryActions';
import { showToast } from '@/services/device/toasts';

import { RoleChoice } from './RoleChoice';

const resolver = zodResolver(inviteBody);

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useDraftForm('invitation', 'new', resolver, { email: '', name: '', role: 'admin' });
  const { control } = form;
  const action = useInvitation({
    form,
    afterSaved() {
      showToast('success', 'Invitation sent');
      onClose();
    },
  });
  const send = form.handleSubmit((body) => action.submit(body));

  return (
    <ActionSheet
      title="Invite admin"
      action={action}
      confirmLabel="Send invitation"
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <RestoredNotice form={form} action={action} />
      <FormText
        control={control}
        name="email"
        label="Work e-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText control={control} name="name" label="Name" autoCapitalize="words" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value ?? 'admin'} onChange={field.onChange} />}
      />
    </ActionSheet>
  );
}
