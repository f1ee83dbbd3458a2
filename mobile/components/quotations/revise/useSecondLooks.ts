import type { PreviewedRevision } from '@rqa/domain/revision-preview';
import { secondLooksAt, type SecondLook } from '@rqa/domain/second-looks';

import { useToday } from '@/hooks/device/useClock';

import type { RevisionForm } from './useRevisionForm';

export function useSecondLooks({
  base,
  quotation,
}: RevisionForm): (revision: PreviewedRevision) => SecondLook[] {
  const today = useToday();
  return (revision) => secondLooksAt(base, revision, quotation, today);
}
