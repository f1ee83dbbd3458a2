import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState } from 'react';

export interface SeenRevision {
  /** The quotation as the admin saw it. */
  seen: QuotationDetail;
  /** It has since been decided or revised, so nothing may be sent for it. */
  outdated: boolean;
  /** What happened meanwhile. */
  since: AuditEvent[];
  /** Moves on to the quotation as it now stands. */
  catchUp(): void;
}

/**
 * Holds on to the version that was on screen when a sheet or form opened. Being opened for review changes
 * a quotation's `updatedAt` but not its content, so that alone does not outdate it.
 */
export function useSeenRevision(latest: QuotationDetail): SeenRevision {
  const [seen, setSeen] = useState(latest);
  const decidedMeanwhile = awaitsDecision(seen.status) && !awaitsDecision(latest.status);
  return {
    seen,
    outdated: decidedMeanwhile || seen.currentRevision !== latest.currentRevision,
    since: latest.timeline
      .slice(seen.timeline.length)
      .filter(({ action }) => action.startsWith('quotation.') && action !== 'quotation.open'),
    catchUp: () => setSeen(latest),
  };
}
