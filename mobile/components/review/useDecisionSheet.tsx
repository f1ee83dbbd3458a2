import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { ActionProblem } from '@/components/records/ActionProblem';
import { ConflictNotice } from '@/components/records/ConflictNotice';
import { Notice } from '@/components/ui/Notice';
import type { Action } from '@/hooks/useAction';
import { useSeenRevision } from '@/hooks/useSeenRevision';

export interface DecisionSheetProps {
  quotation: QuotationDetail;
  onClose: () => void;
}

interface DecisionSheet {
  seen: QuotationDetail;
  problem: ReactElement;
  confirm: { busy: boolean; disabled: boolean };
}

/** Ties a sheet to the version that it opened on. Reload closes it, onto the quotation as it now stands. */
export function useDecisionSheet<Body>(
  { quotation, onClose }: DecisionSheetProps,
  decision: Action<Body, QuotationDetail>,
): DecisionSheet {
  const { seen, outdated, since } = useSeenRevision(quotation);
  const disabled = outdated || decision.conflict || decision.unavailable;
  // A decision must carry the updatedAt that the opening answers with.
  const stillOpening = quotation.status === 'submitted' && !disabled;

  let problem = <ActionProblem failure={decision.failure} onReload={onClose} />;
  if (decision.unavailable)
    problem = <Notice kind="warning" message="You are offline. Confirm once the connection is back." />;
  if (outdated) problem = <ConflictNotice events={since} onReload={onClose} />;
  return { seen, problem, confirm: { disabled, busy: decision.busy || stillOpening } };
}
