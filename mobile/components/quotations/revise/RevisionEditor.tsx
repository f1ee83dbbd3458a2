import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { useSeenRevision } from '@/hooks/quotations/useSeenRevision';

import { RevisionScreen } from './RevisionScreen';

/** The form stays on the revision that the admin saw. Reload makes a new form, which takes up the draft. */
export function RevisionEditor({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const version = useSeenRevision(quotation);
  const [enteredOn] = useState(quotation.currentRevision);
  const unread = quotation.status === 'submitted' || quotation.currentRevision !== enteredOn;
  return <RevisionScreen unread={unread} key={version.seen.updatedAt} latest={quotation} version={version} />;
}
