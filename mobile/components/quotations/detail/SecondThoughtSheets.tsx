import { StackActions, useNavigation } from '@react-navigation/native';
import { showMoney } from '@rqa/domain/money';
import { QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { ReasonSheet } from '@/components/shared/records/ReasonSheet';
import { AppText } from '@/components/ui/AppText';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useClosing, useReopening, useRestart } from '@/hooks/quotations/useSecondThoughts';

import type { QuotationSheetProps } from './QuotationSheet';

const CLOSING_REASONS = ['Customer withdrew', 'No answer from the customer', 'Bought elsewhere'];
const RESTART_REASONS = ['Decided by mistake', 'Customer came back', 'Rates have changed'];

export function CloseSheet({ quotation, onClose }: QuotationSheetProps): ReactElement {
  const draft = useDraftHandle<string>('closing', quotation.id);
  const closing = useClosing(quotation, { form: draft, afterSaved: onClose });
  return (
    <ReasonSheet
      title={`Close ${quotation.ref}?`}
      onClose={onClose}
      suggestions={CLOSING_REASONS}
      action={{ ...closing, reload: onClose }}
      draft={draft}
      confirmLabel="Confirm closing"
      onConfirm={(reason) => void closing.submit({ reason })}
    >
      <AppText tone="secondary">
        It leaves the counts and goes no further, until you reopen it. The store sees what you write.
      </AppText>
    </ReasonSheet>
  );
}

export function ReopenSheet({ quotation, onClose }: QuotationSheetProps): ReactElement {
  const reopening = useReopening(quotation, { afterSaved: onClose });
  const { ref, status, total, currency } = reopening.seen;
  return (
    <ActionSheet
      title={`Reopen ${ref}?`}
      onClose={onClose}
      action={{ ...reopening, reload: onClose }}
      confirmLabel="Confirm reopening"
      onConfirm={() => void reopening.submit({})}
    >
      <AppText tone="secondary">
        It goes back to {QUOTE_STATUS_LABELS[status]} at {showMoney(total, currency)}, and the store is told.
        To review its prices anew, choose Start again.
      </AppText>
    </ActionSheet>
  );
}

export function RestartSheet({ quotation, onClose }: QuotationSheetProps): ReactElement {
  const navigation = useNavigation();
  const draft = useDraftHandle<string>('restart', quotation.id);
  const restart = useRestart(quotation, {
    form: draft,
    afterSaved: (id) => navigation.dispatch(StackActions.replace('Quotation', { id })),
  });
  const { ref, status, closedAt, currentRevision } = restart.seen;
  const original =
    status === 'rejected' ? 'stays rejected' : closedAt ? 'stays closed for good' : 'is closed for good';
  return (
    <ReasonSheet
      title={`Start ${ref} again?`}
      onClose={onClose}
      suggestions={RESTART_REASONS}
      action={{ ...restart, reload: onClose }}
      draft={draft}
      variant="accent"
      confirmLabel="Make the new quotation"
      onConfirm={(reason) => void restart.submit({ reason })}
    >
      <AppText tone="secondary">
        Revision {currentRevision} and its documents become a new quotation, to be reviewed under a new
        reference. This one {original}. The store sees what you write.
      </AppText>
    </ReasonSheet>
  );
}
