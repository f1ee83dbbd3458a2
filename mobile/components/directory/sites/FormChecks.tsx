import type { GoodsType } from '@rqa/domain/quotation-flow';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';

import type { SiteValues } from './siteKinds';

interface FormChecksProps {
  control: Control<SiteValues>;
  name: 'capabilities' | `requiredDocuments.${GoodsType}`;
  label: string;
  /** Each value that can be ticked, with its label. */
  labels: Record<string, string>;
}

export function FormChecks({ control, name, label, labels }: FormChecksProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const ticked: readonly string[] = field.value ?? [];
  const toggle = (value: string): void =>
    field.onChange(Object.keys(labels).filter((each) => ticked.includes(each) !== (each === value)));
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRow role="group" aria-label={label}>
        {Object.entries(labels).map(([value, text]) => (
          <Chip
            key={value}
            role="checkbox"
            label={text}
            selected={ticked.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
