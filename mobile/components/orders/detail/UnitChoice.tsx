import { useNavigation } from '@react-navigation/native';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { EligibleUnit, OrderSummary } from '@rqa/domain/schemas/orders';
import { counted } from '@rqa/domain/text';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { RadioRows } from '@/components/ui/RadioRows';

interface UnitChoiceProps {
  order: OrderSummary;
  units: UseQueryResult<EligibleUnit[]>;
  value: string;
  onChange: (unitId: string) => void;
  error?: string;
}

export function UnitChoice({ order, units, error, ...choice }: UnitChoiceProps): ReactElement {
  const navigation = useNavigation();
  if (!units.data) {
    return units.error ? (
      <FailedState
        title="Could not load the units"
        cause={units.error.message}
        retrying={units.isFetching}
        onRetry={() => void units.refetch()}
      />
    ) : (
      <LoadingState label="Loading the units" cards={1} />
    );
  }

  const options = units.data
    .filter(({ id }) => id !== order.unitId)
    .map(({ id, name, code, city, openLoad }) => ({
      value: id,
      label: name,
      detail: [code, city, counted(openLoad, 'open order')].filter(Boolean).join(' · '),
    }));
  if (options.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        message={`No ${order.unitId ? 'other ' : ''}active unit handles ${GOODS_LABELS[order.type].toLowerCase()} orders.`}
        action={{ label: 'Manage units', onPress: () => navigation.navigate('Units') }}
      />
    );
  }
  return (
    <>
      {error ? <Notice kind="danger" message={error} /> : null}
      <Card variant="rows">
        <RadioRows label="Unit" options={options} {...choice} />
      </Card>
    </>
  );
}
