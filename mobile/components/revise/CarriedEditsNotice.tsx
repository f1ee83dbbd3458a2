import { orphanedLines, type RevisionEdits } from '@rqa/domain/revision-edits';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDraftHandle } from '@/hooks/useDraft';
import { revisionOf } from '@/utils/quotationFacts';

/** Says so when a draft made on an older revision has been laid over this one. */
export function CarriedEditsNotice({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const [edits] = useState(useDraftHandle<RevisionEdits>('revision', quotation.id).read);
  if (!edits || edits.base >= quotation.currentRevision) return null;
  const gone = orphanedLines(edits, revisionOf(quotation, edits.base), revisionOf(quotation));
  const exceptions = gone.map(({ description }) => description).join(', ');
  return (
    <Notice
      kind={exceptions ? 'warning' : 'info'}
      title={`Your edits to revision ${edits.base} now lie over revision ${quotation.currentRevision}`}
      message={exceptions && `No longer on the quotation: ${exceptions}.`}
    />
  );
}
