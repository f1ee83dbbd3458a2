import type { PartnerKey } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { useKeyRevocation, type KeyOwner } from '@/hooks/directory/usePartnerKeys';

interface RevocationSheetProps {
  owner: KeyOwner;
  partnerKey: PartnerKey;
  onClose: () => void;
}

export function RevocationSheet({ owner, partnerKey, onClose }: RevocationSheetProps): ReactElement {
  const action = useKeyRevocation(owner, partnerKey.id, { afterSaved: onClose });
  return (
    <ActionSheet
      title="Revoke this key?"
      action={action}
      confirmLabel="Revoke key"
      variant="reject"
      onConfirm={() => void action.submit()}
      onClose={onClose}
    >
      <AppText tone="secondary">
        Tools that use “{partnerKey.label}” lose access at once. This cannot be undone.
      </AppText>
    </ActionSheet>
  );
}
