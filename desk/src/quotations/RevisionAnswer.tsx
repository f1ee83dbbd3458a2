import { quoteActionProblem } from '@rqa/domain/quotation-actions';
import { editsIn, valuesFor } from '@rqa/domain/revision-edits';
import type { PartnerQuotation, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { useStored } from '../hooks/useStored.ts';
import { useWrite } from '../hooks/useWrite.ts';
import { TextArea } from '../ui/Field.tsx';
import { Notice } from '../ui/Notice.tsx';
import { Quoted, Section } from '../ui/Parts.tsx';
import { WriteForm } from '../ui/WriteForm.tsx';
import { QuotationForm, type QuotationValues } from './QuotationForm.tsx';
import { RevisionChanges } from './RevisionChanges.tsx';

interface CounterOffer extends QuotationValues {
  note: string;
  /** The number of the revision that it answers. */
  answers: number;
}

/**
 * What head office changed, and the store's answer to it. It stays mounted in every status, so that an answer
 * whose reply was lost is still settled, and its draft erased.
 */
export function RevisionAnswer({ quotation }: { quotation: PartnerQuotation }): ReactElement | null {
  const { id, revisions, updatedAt, requirements } = quotation;
  const latest = revisions.at(-1) as QuoteRevision;
  const draft = useStored<CounterOffer>(`draft:counter:${id}`);
  const write = useWrite(`/partner/quotations/${id}/resubmit`, () => draft.set(null));
  // Head office can amend a revision while it is being read, and nobody should accept figures unseen.
  const [seen, setSeen] = useState<number | null>(null);

  const waiting = quoteActionProblem(quotation, 'resubmit') === null;
  if (seen !== null && !waiting) setSeen(null);
  if (!waiting) return null;
  if (seen === null) setSeen(latest.number);

  const counter = draft.value;
  const amended = (counter?.answers ?? seen ?? latest.number) !== latest.number;
  const change = (fields: Partial<CounterOffer>): void =>
    draft.set({ ...(counter as CounterOffer), ...fields });
  const carryOn = (): void => {
    setSeen(latest.number);
    if (!counter) return;
    const base = revisions.find(({ number }) => number === counter.answers) ?? latest;
    change({ ...valuesFor(latest, editsIn(counter, base)), answers: latest.number });
  };
  const ownLast = [...revisions].reverse().find(({ authorRole }) => authorRole === 'store');
  const earlier = ownLast ?? (revisions[0] as QuoteRevision);

  return (
    <Section title="What head office changed">
      <div className="card">
        <RevisionChanges earlier={earlier} later={latest} terms={quotation} />
        {revisions
          .filter(({ number }) => number > earlier.number)
          .map((revision) => (
            <Quoted key={revision.id} label={`Note from ${revision.authorName}`} text={revision.note} />
          ))}
      </div>
      {amended && (
        <Notice hue="amber">
          Head office has sent new figures. Read them above before you answer.
          <button className="outline" onClick={carryOn}>
            {counter ? 'Keep my changes and continue' : 'Continue'}
          </button>
        </Notice>
      )}
      {!amended && !counter && (
        <WriteForm
          write={write}
          onSubmit={() => write.send({ updatedAt, lines: latest.lines })}
          buttons={
            <>
              <button
                type="button"
                className="outline"
                onClick={() => draft.set({ ...valuesFor(latest), requirements, answers: latest.number })}
              >
                Make a counter-offer
              </button>
              <button>Accept revision</button>
            </>
          }
        />
      )}
      {!amended && counter && (
        <QuotationForm
          values={counter}
          terms={quotation}
          write={write}
          onChange={change}
          otherFields={{ updatedAt, note: counter.note }}
          after={(problems) => (
            <TextArea
              label="Note"
              value={counter.note}
              problem={problems.note}
              onChange={(note) => change({ note })}
            />
          )}
          buttons={
            <>
              <button
                type="button"
                className="outline"
                onClick={() => window.confirm('Erase this counter-offer?') && draft.set(null)}
              >
                Discard
              </button>
              <button>Send counter-offer</button>
            </>
          }
        />
      )}
    </Section>
  );
}
