import type { ReactElement } from 'react';

import { IconRow } from '@/components/ui/IconRow';
import { signOut } from '@/store/sessionLifecycle';

export function SignOutRow(): ReactElement {
  return (
    <IconRow
      icon="log-out-outline"
      hue="red"
      label="Sign out"
      trailing={null}
      onPress={() => void signOut()}
    />
  );
}
