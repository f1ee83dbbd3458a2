import { zodResolver } from '@hookform/resolvers/zod';
import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { confirmationForm } from '@rqa/domain/schemas/order-forms';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormDate } from '@/components/shared/records/FormDate';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { useOrderConfirmation } from '@/hooks/quotations/useDocumentReview';
import { showFieldErrors } from '@/utils/fieldErrors';

interface ConfirmationSheetProps {
  quotation: QuotationDetail;
  onConfirmed: (order: OrderDetail) => void;
  onClose: () => void;
}

const resolver = zodResolver(confirmationForm);

export function ConfirmationSheet({ quotation, onConfirmed, onClose }: ConfirmationSheetProps): ReactElement {
  const form = useForm({ resolver, defaultValues: { promisedDate: quotation.requestedDate } });
  const action = useOrderConfirmation(quotation, {
    placeRefusal: (failure) => showFieldErrors(failure, form),
  });
  const { seen } = action;
  const confirm = form.handleSubmit((fields) => action.submit(fields, onConfirmed));
  return (
    <ActionSheet
      title={`Make ${seen.ref} an order?`}
      // Once a colleague has made the order, the screen beneath leads to it.
      action={quotation.orderId ? { ...action, reload: onClose } : action}
      confirmLabel="Create order"
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <AppText tone="secondary" numberOfLines={3}>
        {seen.customerLabel} · {seen.storeName}
      </AppText>
      <FactRow label="Total" value={showMoney(seen.total, seen.currency)} total />
      <FormDate
        control={form.control}
        name="promisedDate"
        label="Promised date"
        hint={`The store asked for ${showDate(seen.requestedDate)}`}
      />
    </ActionSheet>
  );
}
