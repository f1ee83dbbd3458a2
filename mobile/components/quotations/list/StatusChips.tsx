import {
  QUOTE_STATUS_LABELS,
  QUOTE_STATUSES,
  UNDECIDED_STATUSES,
  type QuoteStatus,
} from '@rqa/domain/quotation-flow';
import type { StatusCounts } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useStatusCounts } from '@/hooks/quotations/quotationQueries';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { toListParams } from '@/store/filters';

interface Group {
  label: string;
  statuses: readonly QuoteStatus[];
  closed?: true;
}

const GROUPS: Group[] = [
  { label: 'All', statuses: [] },
  { label: 'To decide', statuses: UNDECIDED_STATUSES },
  ...QUOTE_STATUSES.map((status) => ({ label: QUOTE_STATUS_LABELS[status], statuses: [status] })),
  { label: 'Closed', statuses: [], closed: true },
];

/** "12", or "99+" where the server stopped counting. */
function countText({ counts, closed, cap }: StatusCounts, group: Group): string {
  const all = [...Object.values(counts), closed];
  const parts = group.closed
    ? [closed]
    : group.statuses.length > 0
      ? group.statuses.map((status) => counts[status])
      : all;
  if (cap !== null && parts.some((part) => part >= cap)) return `${cap - 1}+`;
  return parts.reduce((sum, part) => sum + part, 0).toLocaleString();
}

/** Filters the list by status. Each count respects the search and the other filters. */
export function StatusChips(): ReactElement {
  const { choices, change } = useListChoices('quotations');
  const { status, closed, sort, ...others } = toListParams(choices);
  const { data: counts, isFetching } = useStatusCounts(others);
  // Holds a count's place while it loads, so that the chips hardly move.
  const noCount = isFetching ? '…' : undefined;
  return (
    <ChipRow role="radiogroup" aria-label="Status" scroll>
      {GROUPS.map((group) => (
        <Chip
          key={group.label}
          role="radio"
          label={group.label}
          count={counts ? countText(counts, group) : noCount}
          selected={[...group.statuses].sort().join(',') === (status ?? '') && !group.closed === !closed}
          onPress={() => change({ statuses: group.statuses, closed: group.closed ?? false })}
        />
      ))}
    </ChipRow>
  );
}
