import { zodResolver } from '@hookform/resolvers/zod';
import { datesForm, promiseOnlyForm } from '@rqa/domain/schemas/order-forms';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormDate } from '@/components/shared/records/FormDate';
import { useOrderAction } from '@/hooks/orders/useOrderAction';
import { showFieldErrors } from '@/utils/fieldErrors';

import type { OrderSheetProps } from './orderSheets';
import { OrderStanding } from './OrderStanding';
import { useLateQuestion } from './useLateQuestion';

export function DatesSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const hasUnit = order.unitId !== null;
  const form = useForm({
    resolver: zodResolver(hasUnit ? datesForm : promiseOnlyForm),
    // A date that the admin has not touched follows the order, so saving never undoes a colleague's change.
    values: { productionDue: order.productionDue, promisedDate: order.promisedDate as string | null },
    resetOptions: { keepDirtyValues: true },
  });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  const action = useOrderAction(order, 'dates', {
    placeRefusal: (failure) => showFieldErrors(failure, form),
  });
  const [productionDue, promisedDate] = useWatch({ control, name: ['productionDue', 'promisedDate'] });
  const changed = Boolean(dirtyFields.productionDue || dirtyFields.promisedDate);
  const late = useLateQuestion(productionDue, changed ? promisedDate : null);

  const save = form.handleSubmit((dates) =>
    action.submit(
      { ...dates, productionDue: dates.productionDue ?? undefined, acceptLate: late.acceptLate },
      onClose,
    ),
  );
  return (
    <ActionSheet
      title="Change dates"
      action={{ ...action, disabled: action.disabled || !changed || late.unanswered }}
      confirmLabel="Save dates"
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <OrderStanding order={action.seen} />
      {hasUnit && <FormDate control={control} name="productionDue" label="Production due" />}
      <FormDate control={control} name="promisedDate" label="Promised date" />
      {late.question}
    </ActionSheet>
  );
}
