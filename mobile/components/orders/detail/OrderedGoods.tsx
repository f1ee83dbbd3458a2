import { useNavigation } from '@react-navigation/native';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { LineTable } from '@/components/shared/records/LineTable';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Note } from '@/components/ui/Note';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function OrderedGoods({ order }: { order: OrderDetail }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Goods" />
      <LineTable lines={order.lines} terms={order} />
      <Card>
        <Note label="Requirements">{order.requirements || 'None given'}</Note>
        <IconRow
          icon="document-text-outline"
          label="Open the quotation"
          detail={order.quotationRef}
          onPress={() => navigation.navigate('Quotation', { id: order.quotationId })}
        />
      </Card>
    </>
  );
}
