import { useNavigation } from '@react-navigation/native';
import { takesRevision } from '@rqa/domain/quotation-actions';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { Notice } from '@/components/ui/Notice';
import type { RevisionRequest } from '@/hooks/quotations/useDecisions';
import { decisionOn } from '@/utils/quotationFacts';

interface SendingProblemProps {
  action: RevisionRequest;
  latest: QuotationDetail;
  unread: boolean;
}

/** Why the revision cannot be sent, or was not. */
export function SendingProblem({ action, latest, unread }: SendingProblemProps): ReactElement | null {
  const navigation = useNavigation();
  const decision = decisionOn(latest);
  if (action.busy || action.held || action.missed) return <ActionNotice action={action} />;
  if (decision && (unread || !takesRevision(latest))) {
    return (
      <Notice
        kind="warning"
        title={`${decision.verdict} by ${decision.actorName}`}
        message="Your edits are kept, but cannot be sent now."
      />
    );
  }
  if (unread) {
    return (
      <Notice
        message="Look at this version before you send. Your edits are kept."
        action={{ label: 'View it', onPress: () => navigation.goBack() }}
      />
    );
  }
  return <ActionNotice action={{ ...action, offline: false }} />;
}
