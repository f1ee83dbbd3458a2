import { useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { ActionProblem } from '@/components/shared/records/ActionProblem';
import { ConflictNotice } from '@/components/shared/records/ConflictNotice';
import { Notice } from '@/components/ui/Notice';
import { useQuotation } from '@/hooks/quotations/useQuotationReview';
import type { SeenRevision } from '@/hooks/quotations/useSeenRevision';
import { decisionOn } from '@/utils/quotationFacts';

import type { RevisionSending } from './useRevisionSending';

interface SendingProblemProps {
  action: RevisionSending['action'];
  latest: QuotationDetail;
  version: SeenRevision;
  unread: boolean;
}

/** Why the revision cannot be sent, or was not. */
export function SendingProblem({
  action,
  latest,
  version,
  unread,
}: SendingProblemProps): ReactElement | null {
  const navigation = useNavigation();
  const { refetch } = useQuotation(latest.id);
  const decision = decisionOn(latest);
  if (action.busy) return null;
  if (version.outdated) return <ConflictNotice events={version.since} onReload={version.catchUp} />;
  if (decision) {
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
  return <ActionProblem failure={action.failure} onReload={() => void refetch()} />;
}
