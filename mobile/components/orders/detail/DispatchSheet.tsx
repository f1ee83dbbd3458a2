import { zodResolver } from '@hookform/resolvers/zod';
import { dispatchForm } from '@rqa/domain/schemas/order-forms';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

const resolver = zodResolver(dispatchForm);

export function DispatchSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const form = useDraftForm('dispatch', order.id, resolver, { carrier: '', trackingRef: '' });
  const action = useOrderAction(order, 'dispatch', { form, afterSaved: onClose });
  const send = form.handleSubmit((fields) => action.submit(fields));
  return (
    <ActionSheet
      title="Mark dispatched"
      action={action}
      confirmLabel="Confirm dispatch"
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <RestoredNotice form={form} action={action} />
      <FormText control={form.control} name="carrier" label="Carrier" autoCapitalize="words" />
      <FormText
        control={form.control}
        name="trackingRef"
        label="Tracking reference"
        hint="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ActionSheet>
  );
}
