import { isOverdue, isPastPromise, isWithInactiveUnit } from '@rqa/domain/order-flow';
import type { OrderSummary } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/Pill';

/** The pills that say an order needs attention. They go in a Row. */
export function OrderMarks({ order, today }: { order: OrderSummary; today: string }): ReactElement {
  return (
    <>
      {order.status === 'confirmed' && <Pill label="Needs a unit" hue="amber" icon="construct-outline" />}
      {isOverdue(order, today) && <Pill label="Overdue" hue="red" icon="alarm-outline" />}
      {isPastPromise(order, today) && <Pill label="Past promised date" hue="red" icon="calendar-outline" />}
      {isWithInactiveUnit(order) && <Pill label="Unit deactivated" hue="amber" icon="warning" />}
    </>
  );
}
