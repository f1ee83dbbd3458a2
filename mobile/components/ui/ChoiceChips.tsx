import type { ReactElement } from 'react';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChoiceChipsProps<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  scroll?: boolean;
  disabled?: boolean;
}

export function ChoiceChips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  scroll,
  disabled,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} scroll={scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
