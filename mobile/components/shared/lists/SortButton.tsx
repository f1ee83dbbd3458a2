import type { QuoteSort } from '@rqa/domain/quotation-flow';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

interface SortButtonProps {
  options: readonly Option<QuoteSort>[];
  value: QuoteSort;
  onChange: (sort: QuoteSort) => void;
}

export function SortButton(sort: SortButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const label = sort.options.find(({ value }) => value === sort.value)?.label ?? '';
  return (
    <>
      <Button
        label={label}
        accessibleName={`Sort: ${label}`}
        icon="swap-vertical"
        variant="plain"
        compact
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...sort} title="Sort by" visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
