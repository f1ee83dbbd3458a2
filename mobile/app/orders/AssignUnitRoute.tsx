import type { ReactElement } from 'react';

import { AssignmentForm } from '@/components/order/AssignmentForm';
import { RecordLoader } from '@/components/records/RecordLoader';
import { useOrderDetail } from '@/hooks/orderQueries';
import type { StackProps } from '@/navigation/routes';

export function AssignUnitRoute({ route: { params }, navigation }: StackProps<'AssignUnit'>): ReactElement {
  return (
    <RecordLoader query={useOrderDetail(params.id)} title="Assign unit">
      {(order) => (
        <AssignmentForm key={order.id} order={order} onAssigned={() => navigation.popTo('Order', params)} />
      )}
    </RecordLoader>
  );
}
