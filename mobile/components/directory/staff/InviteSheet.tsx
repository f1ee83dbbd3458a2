import { zodResolver } from '@hookform/resolvers/zod';
import type { MailDelivery } from '@rqa/domain/schemas/auth';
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

const UNMAILED = {
  slow: 'The mail server is slow. If no mail arrives, tell them where the app is.',
  printed: 'No mail is set up, so tell them where the app is.',
};

function reportMail(delivery: MailDelivery = 'sent'): void {
  if (delivery === 'sent') showToast('success', 'Invitation sent');
  else showToast('info', 'Admin added', { detail: UNMAILED[delivery] });
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useDraftForm('invitation', 'new', resolver, { email: '', name: '', role: 'admin' });
  const { control } = form;
  const action = useInvitation({ form, afterSaved: onClose }, reportMail);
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
