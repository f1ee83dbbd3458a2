import { showDate } from '@rqa/domain/calendar';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';

import type { ActiveFilter } from '@/components/ui/FilterChips';
import type { ChoicesHandle } from '@/hooks/lists/useListChoices';
import { useAllStores, useAllUnits } from '@/hooks/directory/useSites';
import { NO_CHOICES, type ListChoices } from '@/store/filters';

import type { ListKind } from './listKind';

/** A removable chip for each filter in force. */
export function useActiveFilters(kind: ListKind, { choices, change }: ChoicesHandle): ActiveFilter[] {
  const { statuses, storeId, unitId, type, from, to, decidedFrom, decidedTo, overdue, closed, toCheck } =
    choices;
  const store = useAllStores(storeId !== null).data?.find(({ id }) => id === storeId);
  const unit = useAllUnits(unitId !== null).data?.find(({ id }) => id === unitId);

  const labels: [keyof ListChoices, string | false | null][] = [
    ['storeId', storeId && (store?.name ?? 'One store')],
    ['unitId', unitId && (unit?.name ?? 'One unit')],
    ['type', type && GOODS_LABELS[type]],
    ['overdue', overdue && 'Overdue'],
    ['closed', closed && 'Closed'],
    ['toCheck', toCheck && 'Documents to check'],
    ['from', from && `From ${showDate(from)}`],
    ['to', to && `To ${showDate(to)}`],
    ['decidedFrom', decidedFrom && `Decided from ${showDate(decidedFrom)}`],
    ['decidedTo', decidedTo && `Decided to ${showDate(decidedTo)}`],
  ];
  return [
    ...statuses.map((status) => ({
      key: status,
      label: kind.statusLabels[status] ?? status,
      onRemove: () => change({ statuses: statuses.filter((other) => other !== status) }),
    })),
    ...labels.flatMap(([key, label]) =>
      label ? { key, label, onRemove: () => change({ [key]: NO_CHOICES[key] }) } : [],
    ),
  ];
}
