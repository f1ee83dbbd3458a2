import { zodResolver } from '@hookform/resolvers/zod';
import { inviteBody } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormText } from '@/components/shared/records/FormText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useInvitation } from '@/hooks/directory/useDirectoryActions';

import { RoleChoice } from './RoleChoice';

const resolver = zodResolver(inviteBody);

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useDraftForm('invitation', 'new', resolver, { email: '', name: '', role: 'admin' });
  const { control } = form;
  const invite = useInvitation(form);
  const send = form.handleSubmit(async (body) => {
    const outcome = await invite.run(body);
    if (outcome.ok) onClose();
    else if (form.placeRefusal?.(outcome.failure)) invite.clearFailure();
  });

  return (
    <ConfirmSheet
      visible
      title="Invite admin"
      confirmLabel="Send invitation"
      cancelLabel="Not now"
      busy={invite.busy}
      disabled={invite.unavailable}
      error={invite.failure?.message}
      onConfirm={() => void send()}
      onClose={onClose}
    >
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
    </ConfirmSheet>
  );
}
