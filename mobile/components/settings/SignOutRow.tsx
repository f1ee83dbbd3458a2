import { counted } from '@rqa/domain/text';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconRow } from '@/components/ui/IconRow';
import { useUnsentCount } from '@/hooks/chat/useOutbox';
import { signOut } from '@/store/sessionLifecycle';

export function SignOutRow(): ReactElement {
  const unsent = useUnsentCount();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconRow
        icon="log-out-outline"
        hue="red"
        label="Sign out"
        trailing={null}
        onPress={() => (unsent > 0 ? setAsking(true) : void signOut())}
      />
      <ConfirmSheet
        visible={asking}
        title={unsent > 0 ? `${counted(unsent, 'message')} not sent yet` : 'Every message is now sent'}
        message={
          unsent > 0
            ? 'What is unsent stays on this device, and goes out only when you sign in here again.'
            : undefined
        }
        cancelLabel="Stay signed in"
        confirmLabel="Sign out anyway"
        variant="reject"
        onConfirm={() => void signOut()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
