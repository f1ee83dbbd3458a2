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

const WORDS = {
  dispatch: {
    title: 'Mark dispatched',
    confirmLabel: 'Confirm dispatch',
    hint: 'Optional. You can add it later.',
  },
  shipment: {
    title: 'Correct the shipment',
    confirmLabel: 'Save shipment',
    hint: 'The store sees the correction.',
  },
};

function CarrierSheet({
  order,
  onClose,
  move,
}: OrderSheetProps & { move: keyof typeof WORDS }): ReactElement {
  const form = useDraftForm('dispatch', order.id, resolver, {
    carrier: order.carrier ?? '',
    trackingRef: order.trackingRef ?? '',
  });
  const action = useOrderAction(order, move, { form, afterSaved: onClose });
  const send = form.handleSubmit((fields) => action.submit(fields));
  const { hint, ...words } = WORDS[move];
  return (
    <ActionSheet {...words} action={action} onConfirm={() => void send()} onClose={onClose}>
      <OrderStanding order={action.seen} />
      <RestoredNotice form={form} action={action} />
      <FormText control={form.control} name="carrier" label="Carrier" autoCapitalize="words" />
      <FormText
        control={form.control}
        name="trackingRef"
        label="Tracking reference"
        hint={hint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ActionSheet>
  );
}

export function DispatchSheet(props: OrderSheetProps): ReactElement {
  return <CarrierSheet {...props} move="dispatch" />;
}

export function ShipmentSheet(props: OrderSheetProps): ReactElement {
  return <CarrierSheet {...props} move="shipment" />;
}
