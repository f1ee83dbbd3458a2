import { showDate } from '@rqa/domain/calendar';
import { compareRevisions, isUnchanged } from '@rqa/domain/comparison';
import { fieldChanges, pricingText, type FieldChange } from '@rqa/domain/line-words';
import type { QuoteTerms } from '@rqa/domain/lines';
import { showChange, showMoney } from '@rqa/domain/money';
import type { QuoteRevision } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { StatusPill } from '../ui/Parts.tsx';

function Change({ label, before, after }: FieldChange): ReactElement {
  return (
    <p className="row">
      <span className="meta">{label}</span>
      <span>
        <del>{before}</del> → <strong>{after}</strong>
      </span>
    </p>
  );
}

interface RevisionChangesProps {
  earlier: QuoteRevision;
  later: QuoteRevision;
  terms: QuoteTerms;
}

export function RevisionChanges({ earlier, later, terms }: RevisionChangesProps): ReactElement {
  const difference = compareRevisions(earlier, later);
  if (isUnchanged(difference)) return <p>The lines and the date are as you sent them.</p>;
  const { added, removed, changed, requestedDate, total } = difference;
  const money = (amount: string): string => showMoney(amount, terms.currency);

  return (
    <>
      {changed.map((change) => (
        <div key={change.after.key}>
          <StatusPill status="amber" label="Changed" /> <strong>{change.after.description}</strong>
          {fieldChanges(change, { earlier: earlier.lines, later: later.lines }, terms).map((field) => (
            <Change key={field.label} {...field} />
          ))}
        </div>
      ))}
      {added.map((line) => (
        <p key={line.key}>
          <StatusPill status="green" label="Added" /> <strong>{line.description}</strong>{' '}
          {pricingText(line, later.lines, terms.currency)}
        </p>
      ))}
      {removed.map((line) => (
        <p key={line.key}>
          <StatusPill status="red" label="Removed" /> <strong>{line.description}</strong>{' '}
          {money(line.lineTotal)}
        </p>
      ))}
      {requestedDate && (
        <Change
          label="Requested date"
          before={showDate(requestedDate.before)}
          after={showDate(requestedDate.after)}
        />
      )}
      {total.direction !== 'same' && (
        <Change
          label={`Total, ${showChange(total, terms.currency)}`}
          before={money(earlier.total)}
          after={money(later.total)}
        />
      )}
    </>
  );
}
