import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconRow } from '@/components/ui/IconRow';
import { useSignOutEverywhere } from '@/hooks/auth/useSignOutEverywhere';
import { useOnline } from '@/hooks/device/useOnline';

export function SignOutEverywhereRow(): ReactElement {
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const { mutate, reset, isPending, error } = useSignOutEverywhere();
  const failure =
    error?.kind === 'offline' ? 'There was no reply. Confirm again, to be sure.' : error?.message;
  return (
    <>
      <IconRow
        icon="phone-portrait-outline"
        hue="red"
        label="Sign out everywhere"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Sign out on every device?"
        message="Use this for a lost phone. Each device, this one too, will need a new code. Drafts and unsent messages stay where they are."
        confirmLabel="Confirm sign-out"
        variant="reject"
        busy={isPending}
        disabled={!online}
        error={online ? failure : 'You are offline. Confirm once the connection is back.'}
        onConfirm={() => mutate()}
        onClose={() => {
          setAsking(false);
          reset();
        }}
      />
    </>
  );
}
