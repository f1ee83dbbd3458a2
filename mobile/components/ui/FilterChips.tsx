import type { ReactElement } from 'react';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export interface ActiveFilter {
  key: string;
  label: string;
  onRemove: () => void;
}

/** The filters in force, each removable. Nothing shows when there are none. */
export function FilterChips({
  filters,
  onClear,
}: {
  filters: readonly ActiveFilter[];
  onClear: () => void;
}): ReactElement | null {
  if (filters.length === 0) return null;
  return (
    <ChipRow>
      {filters.map(({ key, label, onRemove }) => (
        <Chip
          key={key}
          removable
          label={label}
          accessibleName={`Remove filter ${label}`}
          onPress={onRemove}
        />
      ))}
      <Button
        label="Clear"
        accessibleName="Clear all filters"
        variant="plainDanger"
        compact
        onPress={onClear}
      />
    </ChipRow>
  );
}
