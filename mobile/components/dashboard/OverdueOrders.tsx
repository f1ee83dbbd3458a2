import { useNavigation } from '@react-navigation/native';
import { showDate } from '@rqa/domain/calendar';
import type { Dashboard } from '@rqa/domain/schemas/overview';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useOpenList } from '@/hooks/lists/useOpenList';

import type { Scope } from './CountTiles';

export function OverdueOrders({
  overdue,
  scope,
}: {
  overdue: Dashboard['overdue'];
  scope: Scope;
}): ReactElement {
  const navigation = useNavigation();
  const openList = useOpenList();
  const orders = overdue.items;
  const seeAll = (): void => openList('orders', { ...scope, overdue: true });
  return (
    <>
      <SectionHeading
        title="Overdue"
        action={
          overdue.count > orders.length && (
            <Button
              label={`See all ${overdue.count.toLocaleString('en-IN')}`}
              variant="plain"
              compact
              onPress={seeAll}
            />
          )
        }
      />
      <RowsCard testID="overdue" empty="No order is overdue.">
        {orders.map(({ id, ref, customerLabel, unitName, productionDue }) => (
          <IconRow
            key={id}
            icon="alarm-outline"
            hue="red"
            label={`${ref} · ${customerLabel}`}
            detail={[productionDue && `Was due ${showDate(productionDue)}`, unitName]
              .filter(Boolean)
              .join(' · ')}
            maxLines={3}
            onPress={() => navigation.navigate('Order', { id })}
          />
        ))}
      </RowsCard>
    </>
  );
}
