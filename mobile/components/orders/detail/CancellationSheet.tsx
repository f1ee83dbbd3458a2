import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/shared/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

export function CancellationSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const draft = useDraftHandle<string>('rejection', order.id);
  const action = useOrderAction(order, 'cancel', { form: draft, afterSaved: onClose });
  return (
    <ReasonSheet
      title="Cancel the order?"
      action={action}
      draft={draft}
      confirmLabel="Confirm cancellation"
      onConfirm={(reason) => void action.submit({ reason })}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <AppText>Cancelling is final, and the quotation cannot be ordered again.</AppText>
      <AppText>
        The store reads the reason.{action.seen.unitId && ' The unit is told to stop work, but not why.'}
      </AppText>
    </ReasonSheet>
  );
}
