import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { AUTHOR_ROLE_LABELS } from '@rqa/domain/roles';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { LineCard } from '@/components/shared/records/LineCard';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FactRow } from '@/components/ui/FactRow';
import { Field } from '@/components/ui/Field';
import { FoldedList } from '@/components/ui/FoldedList';
import { Note } from '@/components/ui/Note';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { dayAndTimeText } from '@/utils/instants';
import { revisionOf } from '@/utils/quotationFacts';

import { RevisionChanges } from './RevisionChanges';

interface Pair {
  from?: number;
  to?: number;
}

interface RevisionComparisonProps extends Pair {
  quotation: QuotationDetail;
  onChoose: (pair: Pair) => void;
}

/** One revision in full, under what it changed from any other. */
export function RevisionComparison({ quotation, from, to, onChoose }: RevisionComparisonProps): ReactElement {
  const { revisions, currency } = quotation;
  const later = revisions.find(({ number }) => number === to) ?? revisionOf(quotation);
  const earlier =
    revisions.find(({ number }) => number === from) ?? revisionOf(quotation, Math.max(later.number - 1, 1));
  const options = revisions.map(({ number, authorRole }) => ({
    value: number,
    label: `${number} · ${AUTHOR_ROLE_LABELS[authorRole]}`,
  }));

  return (
    <ScrollScreen header={<StackHeader title="Compare revisions" subtitle={quotation.ref} />}>
      {revisions.length > 1 && (
        <Card>
          <Field label="From revision">
            <ChoiceChips
              label="From revision"
              options={options}
              value={earlier.number}
              onChange={(number) => onChoose({ from: number, to: later.number })}
            />
          </Field>
          <Field label="To revision">
            <ChoiceChips
              label="To revision"
              options={options}
              value={later.number}
              onChange={(number) => onChoose({ from: earlier.number, to: number })}
            />
          </Field>
        </Card>
      )}
      {earlier !== later && (
        <>
          <SectionHeading title={`From ${earlier.number} to ${later.number}`} />
          <Card testID="changes">
            <RevisionChanges earlier={earlier} later={later} terms={quotation} />
          </Card>
        </>
      )}
      <SectionHeading title={`Revision ${later.number} in full`} />
      <Card>
        <FactRow label="By" value={`${later.authorName}, ${dayAndTimeText(later.createdAt)}`} />
        <FactRow label="Requested date" value={showDate(later.requestedDate)} />
        <FactRow label="Total" value={showMoney(later.total, currency)} total />
        {later.note ? <Note label="Note">{later.note}</Note> : null}
        {later.requirements ? <Note label="Requirements">{later.requirements}</Note> : null}
      </Card>
      <FoldedList items={later.lines} noun="lines">
        {(line, index) => <LineCard key={line.key} line={line} number={index + 1} terms={quotation} />}
      </FoldedList>
    </ScrollScreen>
  );
}
