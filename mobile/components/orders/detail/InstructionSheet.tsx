import { zodResolver } from '@hookform/resolvers/zod';
import { instructionForm } from '@rqa/domain/schemas/order-forms';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useOrderAction } from '@/hooks/orders/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

const resolver = zodResolver(instructionForm);

export function InstructionSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const form = useDraftForm('instruction', order.id, resolver, { text: '' });
  const action = useOrderAction(order, 'instructions', { form, afterSaved: onClose });
  const send = form.handleSubmit((fields) => action.submit(fields));
  return (
    <ActionSheet
      title="Add instruction"
      action={action}
      confirmLabel="Send instruction"
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      <RestoredNotice form={form} action={action} />
      <FormText
        control={form.control}
        name="text"
        label="Instruction"
        hint="The unit sees it. It cannot be edited later."
        multiline
      />
    </ActionSheet>
  );
}
