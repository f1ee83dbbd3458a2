import type { ReactElement } from 'react';

import { ReasonSheet } from '@/components/shared/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

export function ReworkSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const draft = useDraftHandle<string>('rework', order.id);
  const action = useOrderAction(order, 'rework', { form: draft, afterSaved: onClose });
  return (
    <ReasonSheet
      title="Record rework?"
      action={action}
      draft={draft}
      variant="revise"
      confirmLabel="Confirm rework"
      onConfirm={(reason) => void action.submit({ reason })}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <AppText>
        The quality check starts again at 0%. The unit reads the reason, and the store does not.
      </AppText>
    </ReasonSheet>
  );
}
