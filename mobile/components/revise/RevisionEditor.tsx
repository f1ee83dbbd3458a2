import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { useSeenRevision } from '@/hooks/useSeenRevision';

import { RevisionScreen } from './RevisionScreen';

/** The form stays on the revision that the admin saw. Reload makes a new form, which takes up the draft. */
export function RevisionEditor({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const version = useSeenRevision(quotation);
  return <RevisionScreen key={version.seen.updatedAt} latest={quotation} version={version} />;
}
