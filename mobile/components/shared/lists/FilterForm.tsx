import { useNavigation } from '@react-navigation/native';
import { GOODS_LABELS, GOODS_TYPES } from '@rqa/domain/quotation-flow';
import { useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SideBySide } from '@/components/ui/SideBySide';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { NO_CHOICES, type ListChoices } from '@/store/filters';

import { DateRangeCard, isUsableRange, type RangeName } from './DateRangeCard';
import type { ListKind } from './listKind';
import { SiteSelect } from './SiteSelect';

const TYPE_OPTIONS = [
  { value: null, label: 'Any' },
  ...GOODS_TYPES.map((value) => ({ value, label: GOODS_LABELS[value] })),
];

const MONTHS: RangeName[] = ['This month', 'Last month'];

/** The filter screen. Nothing reaches the list until Apply. */
export function FilterForm({ kind }: { kind: ListKind }): ReactElement {
  const navigation = useNavigation();
  const applied = useListChoices(kind.name);
  const [draft, setDraft] = useState(applied.choices);
  const { statuses } = draft;
  const edit = (changes: Partial<ListChoices>): void => setDraft({ ...draft, ...changes });

  const decided = { from: draft.decidedFrom, to: draft.decidedTo };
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
          <Button label="Apply" disabled={![draft, decided].every(isUsableRange)} onPress={apply} />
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
      <DateRangeCard
        label={kind.datesLabel}
        ends={{ from: 'From', to: 'To' }}
        shortcuts={['Today', 'Last 7 days', 'Last 30 days', ...(kind.inProduction ? MONTHS : [])]}
        value={{ from: draft.from, to: draft.to }}
        onChange={edit}
      />
      {!kind.inProduction && (
        <DateRangeCard
          label="Approved or rejected"
          ends={{ from: 'Decided from', to: 'Decided to' }}
          shortcuts={MONTHS}
          value={decided}
          onChange={({ from, to }) => edit({ decidedFrom: from, decidedTo: to })}
        />
      )}
    </ScrollScreen>
  );
}
