import type { RevisionContent } from '@rqa/domain/comparison';
import { secondLooksIn, type PreviewedRevision, type SecondLook } from '@rqa/domain/revision-preview';
import type { ReactElement } from 'react';

import { RevisionChanges } from '@/components/quotations/compare/RevisionChanges';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FoldedList } from '@/components/ui/FoldedList';
import { Notice } from '@/components/ui/Notice';

const WARNINGS: Record<SecondLook['kind'], string> = {
  zero_price: 'The price is zero.',
  tenfold_price: 'The price changes about tenfold, or more.',
  tenfold_quantity: 'The quantity changes about tenfold, or more.',
  tenfold_weight: 'The weight changes about tenfold, or more.',
};

interface ChangesSheetProps {
  base: RevisionContent;
  revision: PreviewedRevision;
  currency: string;
  disabled: boolean;
  onSend: () => void;
  onClose: () => void;
}

/** The changes in full. It opens by itself, before sending, when one of them looks like a mistake. */
export function ChangesSheet({
  base,
  revision,
  currency,
  disabled,
  onSend,
  onClose,
}: ChangesSheetProps): ReactElement {
  const secondLooks = secondLooksIn(revision.difference);
  return (
    <ConfirmSheet
      visible
      title={secondLooks.length > 0 ? 'Take a second look' : 'Your changes'}
      cancelLabel="Keep editing"
      confirmLabel={secondLooks.length > 0 ? 'Send anyway' : 'Send these changes'}
      variant="revise"
      disabled={disabled}
      onConfirm={onSend}
      onClose={onClose}
    >
      <FoldedList items={secondLooks} noun="warnings">
        {({ line, kind }) => (
          <Notice key={line.key + kind} kind="warning" title={line.description} message={WARNINGS[kind]} />
        )}
      </FoldedList>
      <RevisionChanges earlier={base} later={revision} currency={currency} />
    </ConfirmSheet>
  );
}
