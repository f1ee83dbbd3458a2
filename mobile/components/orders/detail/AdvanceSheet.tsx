import { nextProductionStage, ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

export function AdvanceSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const action = useOrderAction(order, 'advance', { afterSaved: onClose });
  const status = nextProductionStage(action.seen.status);
  return (
    <ActionSheet
      title="Advance the order?"
      action={action}
      confirmLabel={status ? `Move to ${ORDER_STAGE_LABELS[status]}` : 'Advance'}
      onConfirm={() => status && void action.submit({ status })}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <AppText>The unit usually reports this itself. An order cannot move back.</AppText>
    </ActionSheet>
  );
}
