import type { ReactElement } from 'react';

import { KeptReasonSheet } from '@/components/records/KeptReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/useDraft';
import { useOrderAction } from '@/hooks/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

export function CancellationSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const draft = useDraftHandle<string>('rejection', order.id);
  const action = useOrderAction(order, 'cancel', draft);
  return (
    <KeptReasonSheet
      title="Cancel the order?"
      action={action}
      draft={draft}
      confirmLabel="Confirm cancellation"
      onConfirm={(reason) => void action.submit({ reason }, onClose)}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <AppText>Cancelling is final, and the quotation cannot be ordered again.</AppText>
    </KeptReasonSheet>
  );
}
