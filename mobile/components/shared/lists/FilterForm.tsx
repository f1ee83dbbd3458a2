import { useNavigation } from '@react-navigation/native';
import { shiftDate } from '@rqa/domain/calendar';
import { GOODS_LABELS, GOODS_TYPES } from '@rqa/domain/quotation-flow';
import { calendarDate } from '@rqa/domain/schemas/common';
import { useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SideBySide } from '@/components/ui/SideBySide';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useToday } from '@/hooks/device/useClock';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { NO_CHOICES, type ListChoices } from '@/store/filters';

import type { ListKind } from './listKind';
import { SiteSelect } from './SiteSelect';

const TYPE_OPTIONS = [
  { value: null, label: 'Any' },
  ...GOODS_TYPES.map((value) => ({ value, label: GOODS_LABELS[value] })),
];

const RECENT_SPANS = [
  { label: 'Today', days: 1 },
  { label: 'Last 7 days', days: 7 },
  { label: 'Last 30 days', days: 30 },
];

function dateProblem(date: string | null): string | undefined {
  return date === null ? undefined : calendarDate.safeParse(date).error?.issues[0]?.message;
}

/** The filter screen. Nothing reaches the list until Apply. */
export function FilterForm({ kind }: { kind: ListKind }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const applied = useListChoices(kind.name);
  const [draft, setDraft] = useState(applied.choices);
  const { statuses, from, to } = draft;
  const edit = (changes: Partial<ListChoices>): void => setDraft({ ...draft, ...changes });

  const fromProblem = dateProblem(from);
  const toProblem =
    dateProblem(to) ?? (from && to && to < from ? 'Choose a day on or after From' : undefined);
  const toggle = (status: string): void =>
    edit({
      statuses: statuses.includes(status)
        ? statuses.filter((other) => other !== status)
        : [...statuses, status],
    });
  const apply = (): void => {
    // A search typed just before this screen opened may have reached the list since.
    const { search, sort } = applied.choices;
    applied.replace({ ...draft, search, sort });
    navigation.goBack();
  };

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={`Filter ${kind.name}`}
          actions={
            <Button label="Reset" variant="plainDanger" compact onPress={() => setDraft(NO_CHOICES)} />
          }
        />
      }
      footer={
        <SideBySide>
          <Button label="Cancel" variant="outline" onPress={() => navigation.goBack()} />
          <Button label="Apply" disabled={Boolean(fromProblem ?? toProblem)} onPress={apply} />
        </SideBySide>
      }
    >
      <Card>
        <Field label="Status">
          <ChipRow role="group" aria-label="Status">
            {Object.entries(kind.statusLabels).map(([status, label]) => (
              <Chip
                key={status}
                role="checkbox"
                label={label}
                selected={statuses.includes(status)}
                onPress={() => toggle(status)}
              />
            ))}
          </ChipRow>
        </Field>
      </Card>
      <Card variant="rows">
        {kind.inProduction ? (
          <ToggleRow
            label="Overdue only"
            detail="Past the production date, and not yet Ready"
            value={draft.overdue}
            onChange={(overdue) => edit({ overdue })}
          />
        ) : (
          <ToggleRow
            label="Documents to check only"
            detail="Approved, with an upload that nobody has verified or rejected"
            value={draft.toCheck}
            onChange={(toCheck) => edit({ toCheck })}
          />
        )}
      </Card>
      <Card>
        <SiteSelect site="Store" value={draft.storeId} onChange={(storeId) => edit({ storeId })} />
        {kind.inProduction && (
          <SiteSelect site="Unit" value={draft.unitId} onChange={(unitId) => edit({ unitId })} />
        )}
        <Field label="Type">
          <ChoiceChips
            label="Type"
            options={TYPE_OPTIONS}
            value={draft.type}
            onChange={(type) => edit({ type })}
          />
        </Field>
      </Card>
      <Card>
        <Field label={kind.datesLabel}>
          <ChipRow>
            {RECENT_SPANS.map(({ label, days }) => {
              const span = { from: shiftDate(today, 1 - days), to: today };
              return (
                <Chip
                  key={label}
                  label={label}
                  selected={from === span.from && to === span.to}
                  onPress={() => edit(span)}
                />
              );
            })}
          </ChipRow>
        </Field>
        <SideBySide minWidth={180}>
          <DateField
            label="From"
            clearable
            value={from}
            error={fromProblem}
            onChange={(date) => edit({ from: date })}
          />
          <DateField
            label="To"
            clearable
            value={to}
            error={toProblem}
            onChange={(date) => edit({ to: date })}
          />
        </SideBySide>
      </Card>
    </ScrollScreen>
  );
}
