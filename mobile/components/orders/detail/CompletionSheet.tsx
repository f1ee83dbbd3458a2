import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

export function CompletionSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const action = useOrderAction(order, 'complete', { afterSaved: onClose });
  return (
    <ActionSheet
      title="Mark completed?"
      action={action}
      confirmLabel="Confirm completion"
      onConfirm={() => void action.submit({})}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <AppText>Do this once the goods have arrived. It closes the order; its chats stay open.</AppText>
    </ActionSheet>
  );
}
