import { monthOf, shiftDate } from '@rqa/domain/calendar';
import { calendarDate } from '@rqa/domain/schemas/common';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SideBySide } from '@/components/ui/SideBySide';
import { useToday } from '@/hooks/device/useClock';

export interface DateRange {
  from: string | null;
  to: string | null;
}

const RANGES = {
  Today: (today) => ({ from: today, to: today }),
  'Last 7 days': (today) => ({ from: shiftDate(today, -6), to: today }),
  'Last 30 days': (today) => ({ from: shiftDate(today, -29), to: today }),
  'This month': monthOf,
  'Last month': (today) => monthOf(shiftDate(monthOf(today).from, -1)),
} satisfies Record<string, (today: string) => DateRange>;

export type RangeName = keyof typeof RANGES;

function dateProblem(date: string | null): string | undefined {
  return date === null ? undefined : calendarDate.safeParse(date).error?.issues[0]?.message;
}

function problemsOf({ from, to }: DateRange): Record<keyof DateRange, string | undefined> {
  const backwards = from && to && to < from ? 'Choose a day on or after From' : undefined;
  return { from: dateProblem(from), to: dateProblem(to) ?? backwards };
}

export function isUsableRange(range: DateRange): boolean {
  return !Object.values(problemsOf(range)).some(Boolean);
}

interface DateRangeCardProps {
  label: string;
  /** The two fields' names. */
  ends: Record<keyof DateRange, string>;
  shortcuts: RangeName[];
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeCard({ label, ends, shortcuts, value, onChange }: DateRangeCardProps): ReactElement {
  const today = useToday();
  const problems = problemsOf(value);
  return (
    <Card>
      <Field label={label}>
        <ChipRow role="group" aria-label={label}>
          {shortcuts.map((name) => {
            const range = RANGES[name](today);
            const selected = value.from === range.from && value.to === range.to;
            return <Chip key={name} label={name} selected={selected} onPress={() => onChange(range)} />;
          })}
        </ChipRow>
      </Field>
      <SideBySide minWidth={180}>
        {(['from', 'to'] as const).map((end) => (
          <DateField
            key={end}
            label={ends[end]}
            clearable
            value={value[end]}
            error={problems[end]}
            onChange={(date) => onChange({ ...value, [end]: date })}
          />
        ))}
      </SideBySide>
    </Card>
  );
}
