import { showDate } from '@rqa/domain/calendar';
import { compareRevisions, type KeyedLine, type RevisionContent } from '@rqa/domain/comparison';
import { LINE_FIELD_LABELS, type LineField } from '@rqa/domain/line-fields';
import { showChange, showMoney } from '@rqa/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { FoldedList } from '@/components/ui/FoldedList';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { color, space } from '@/constants/theme';
import { lineFieldText, quantityTimesPrice } from '@/utils/lineText';

import { OldAndNew } from './OldAndNew';

const HUES = { Changed: 'amber', Added: 'green', Removed: 'red' } as const;

interface LineChange {
  kind: keyof typeof HUES;
  line: KeyedLine;
  before?: KeyedLine;
  fields?: LineField[];
}

interface RevisionChangesProps {
  earlier: RevisionContent;
  later: RevisionContent;
  currency: string;
}

/** Everything that differs between two revisions, the total first. */
export function RevisionChanges({ earlier, later, currency }: RevisionChangesProps): ReactElement {
  const { added, removed, changed, requestedDate, requirements, total } = compareRevisions(earlier, later);
  const lines: LineChange[] = [
    ...changed.map(({ before, after, fields }) => ({
      kind: 'Changed' as const,
      line: after,
      before,
      fields,
    })),
    ...added.map((line) => ({ kind: 'Added' as const, line })),
    ...removed.map((line) => ({ kind: 'Removed' as const, line })),
  ];

  return (
    <>
      {total.direction !== 'same' && (
        <OldAndNew
          label="Total"
          before={showMoney(earlier.total, currency)}
          after={showMoney(later.total, currency)}
        />
      )}
      <FactRow
        label="Difference"
        value={showChange(total, currency)}
        tone={total.direction === 'same' ? 'muted' : 'revise'}
      />
      {requestedDate && (
        <OldAndNew
          label="Requested date"
          before={showDate(requestedDate.before)}
          after={showDate(requestedDate.after)}
        />
      )}
      <FoldedList items={lines} noun="changes">
        {(change) => <ChangedLine key={change.line.key} {...change} currency={currency} />}
      </FoldedList>
      {requirements && (
        <>
          <Note label="Requirements before" hue="grey">
            {requirements.before || 'None given'}
          </Note>
          <Note label="Requirements after" hue="amber">
            {requirements.after || 'None given'}
          </Note>
        </>
      )}
    </>
  );
}

function ChangedLine({
  kind,
  line,
  before,
  fields = [],
  currency,
}: LineChange & { currency: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Row>
        <Pill label={kind} hue={HUES[kind]} />
        <AppText variant="strong">{line.description}</AppText>
      </Row>
      {before ? (
        fields.map((field) => (
          <OldAndNew
            key={field}
            label={LINE_FIELD_LABELS[field]}
            before={lineFieldText(before, field, currency)}
            after={lineFieldText(line, field, currency)}
          />
        ))
      ) : (
        <FactRow label={quantityTimesPrice(line, currency)} value={showMoney(line.lineTotal, currency)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.hairline },
});
