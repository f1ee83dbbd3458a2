import { zodResolver } from '@hookform/resolvers/zod';
import { instructionForm } from '@rqa/domain/schemas/order-forms';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/records/ActionSheet';
import { FormText } from '@/components/records/FormText';
import { useKeptForm } from '@/hooks/useKeptForm';
import { useOrderAction } from '@/hooks/useOrderAction';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';

const resolver = zodResolver(instructionForm);

export function InstructionSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const form = useKeptForm('instruction', order.id, resolver, { text: '' });
  const action = useOrderAction(order, 'instructions', form);
  const send = form.handleSubmit((fields) => action.submit(fields, onClose));
  return (
    <ActionSheet
      title="Add instruction"
      action={action}
      confirmLabel="Send instruction"
      onConfirm={() => void send()}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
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
