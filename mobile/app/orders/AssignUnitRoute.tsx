import type { ReactElement } from 'react';

import { AssignmentForm } from '@/components/orders/detail/AssignmentForm';
import { RecordLoader } from '@/components/shared/records/RecordLoader';
import { useOrderDetail } from '@/hooks/orders/orderQueries';
import type { StackProps } from '@/navigation/routes';

export function AssignUnitRoute({ route: { params }, navigation }: StackProps<'AssignUnit'>): ReactElement {
  return (
    <RecordLoader id={params.id} query={useOrderDetail(params.id)} title="Assign unit">
      {(order) => (
        <AssignmentForm key={order.id} order={order} onAssigned={() => navigation.popTo('Order', params)} />
      )}
    </RecordLoader>
  );
}
