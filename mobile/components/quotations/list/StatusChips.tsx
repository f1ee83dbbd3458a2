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

const GROUPS: { label: string; statuses: readonly QuoteStatus[] }[] = [
  { label: 'All', statuses: [] },
  { label: 'To decide', statuses: UNDECIDED_STATUSES },
  ...QUOTE_STATUSES.map((status) => ({ label: QUOTE_STATUS_LABELS[status], statuses: [status] })),
];

/** "12", or "99+" where the server stopped counting. */
function countText({ counts, cap }: StatusCounts, statuses: readonly QuoteStatus[]): string {
  const parts = (statuses.length > 0 ? statuses : QUOTE_STATUSES).map((status) => counts[status]);
  if (cap !== null && parts.some((part) => part >= cap)) return `${cap - 1}+`;
  return parts.reduce((sum, part) => sum + part, 0).toLocaleString();
}

/** Filters the list by status. Each count respects the search and the other filters. */
export function StatusChips(): ReactElement {
  const { choices, change } = useListChoices('quotations');
  const { status, sort, ...others } = toListParams(choices);
  const { data: counts, isFetching } = useStatusCounts(others);
  // Holds a count's place while it loads, so that the chips hardly move.
  const noCount = isFetching ? '…' : undefined;
  return (
    <ChipRow role="radiogroup" aria-label="Status" scroll>
      {GROUPS.map(({ label, statuses }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          count={counts ? countText(counts, statuses) : noCount}
          selected={[...statuses].sort().join(',') === (status ?? '')}
          onPress={() => change({ statuses })}
        />
      ))}
    </ChipRow>
  );
}
