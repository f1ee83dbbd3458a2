import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { AUTHOR_ROLE_LABELS } from '@rqa/domain/roles';
import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { LineTable } from '@/components/shared/records/LineTable';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FactRow } from '@/components/ui/FactRow';
import { Field } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRevision } from '@/hooks/quotations/useRevision';
import { dayAndTimeText } from '@/utils/instants';

import { AwaitedRevision } from './AwaitedRevision';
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
  const { revisions } = quotation;
  const exists = (number?: number): number is number => revisions.some((each) => each.number === number);
  const laterNumber = exists(to) ? to : quotation.currentRevision;
  const earlierNumber = exists(from) ? from : Math.max(laterNumber - 1, 1);
  const earlier = useRevision(quotation, earlierNumber);
  const later = useRevision(quotation, laterNumber);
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
              value={earlierNumber}
              onChange={(number) => onChoose({ from: number, to: laterNumber })}
            />
          </Field>
          <Field label="To revision">
            <ChoiceChips
              label="To revision"
              options={options}
              value={laterNumber}
              onChange={(number) => onChoose({ from: earlierNumber, to: number })}
            />
          </Field>
        </Card>
      )}
      {earlierNumber !== laterNumber && later.revision && (
        <>
          <SectionHeading title={`From ${earlierNumber} to ${laterNumber}`} />
          {earlier.revision ? (
            <Card testID="changes">
              <RevisionChanges earlier={earlier.revision} later={later.revision} terms={quotation} />
            </Card>
          ) : (
            <AwaitedRevision {...earlier} />
          )}
        </>
      )}
      <SectionHeading title={`Revision ${laterNumber} in full`} />
      {later.revision ? (
        <RevisionInFull quotation={quotation} revision={later.revision} />
      ) : (
        <AwaitedRevision {...later} />
      )}
    </ScrollScreen>
  );
}

function RevisionInFull({
  quotation,
  revision,
}: {
  quotation: QuotationDetail;
  revision: QuoteRevision;
}): ReactElement {
  return (
    <>
      <Card>
        <FactRow label="By" value={`${revision.authorName}, ${dayAndTimeText(revision.createdAt)}`} />
        <FactRow label="Requested date" value={showDate(revision.requestedDate)} />
        <FactRow label="Total" value={showMoney(revision.total, quotation.currency)} total />
        {revision.note ? <Note label="Note">{revision.note}</Note> : null}
        {revision.requirements ? <Note label="Requirements">{revision.requirements}</Note> : null}
      </Card>
      <LineTable lines={revision.lines} terms={quotation} />
    </>
  );
}
