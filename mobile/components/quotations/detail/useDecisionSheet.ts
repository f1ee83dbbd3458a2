import type { QuotationDetail } from '@rqa/domain/schemas/quotations';

import type { Action } from '@/hooks/actions/useAction';
import type { ActionState } from '@/hooks/actions/useVersionedAction';
import { useSeenRevision } from '@/hooks/quotations/useSeenRevision';

export interface DecisionSheetProps {
  quotation: QuotationDetail;
  onClose: () => void;
}

/** Ties a sheet to the version that it opened on. Reload closes it, onto the quotation as it now stands. */
export function useDecisionSheet<Body>(
  { quotation, onClose }: DecisionSheetProps,
  decision: Action<Body, QuotationDetail>,
): ActionState & { seen: QuotationDetail } {
  const { seen, outdated, since } = useSeenRevision(quotation);
  const conflict = outdated || decision.conflict;
  const disabled = conflict || decision.unavailable;
  // A decision must carry the updatedAt that the opening answers with.
  const stillOpening = quotation.status === 'submitted' && !disabled;
  return {
    seen,
    busy: decision.busy || stillOpening,
    disabled,
    offline: decision.unavailable,
    missed: conflict ? since : null,
    problem: decision.failure?.message ?? null,
    reload: onClose,
  };
}
