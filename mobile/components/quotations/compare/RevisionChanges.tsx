import { showDate } from '@rqa/domain/calendar';
import { compareRevisions, type KeyedLine, type RevisionContent } from '@rqa/domain/comparison';
import { basisText, fieldChanges, quantityTimesPrice, type FieldChange } from '@rqa/domain/line-words';
import type { QuoteTerms } from '@rqa/domain/lines';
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

import { OldAndNew } from './OldAndNew';

const HUES = { Changed: 'amber', Added: 'green', Removed: 'red' } as const;

interface LineChange {
  kind: keyof typeof HUES;
  line: KeyedLine;
  changes?: FieldChange[];
}

interface RevisionChangesProps {
  earlier: RevisionContent;
  later: RevisionContent;
  terms: QuoteTerms;
}

/** Everything that differs between two revisions, the total first. */
export function RevisionChanges({ earlier, later, terms }: RevisionChangesProps): ReactElement {
  const { currency } = terms;
  const { added, removed, changed, requestedDate, requirements, total } = compareRevisions(earlier, later);
  const lines: LineChange[] = [
    ...changed.map((change) => ({
      kind: 'Changed' as const,
      line: change.after,
      changes: fieldChanges(change, { earlier: earlier.lines, later: later.lines }, terms),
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

function ChangedLine({ kind, line, changes, currency }: LineChange & { currency: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Row>
        <Pill label={kind} hue={HUES[kind]} />
        <AppText variant="strong">{line.description}</AppText>
      </Row>
      {changes ? (
        changes.map((change, index) => <OldAndNew key={index} {...change} />)
      ) : (
        <FactRow
          label={basisText(line, [], currency) ?? quantityTimesPrice(line, currency)}
          value={showMoney(line.lineTotal, currency)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.hairline },
});
