import { useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { useRevisionRequest } from '@/hooks/quotations/useDecisions';

import { RevisionScreen } from './RevisionScreen';

/** The form stays on the revision that the admin saw. Reload makes a new form, which takes up the draft. */
export function RevisionEditor({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const navigation = useNavigation();
  const action = useRevisionRequest(quotation, { afterSaved: () => navigation.goBack() });
  const [enteredOn] = useState(quotation.currentRevision);
  const unread = quotation.status === 'submitted' || quotation.currentRevision !== enteredOn;
  return <RevisionScreen unread={unread} key={action.seen.updatedAt} latest={quotation} action={action} />;
}
