import { useNavigation } from '@react-navigation/native';
import { awaitsDecision } from '@rqa/domain/quotation-flow';
import { surprisesIn } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { ActionProblem } from '@/components/records/ActionProblem';
import { ConflictNotice } from '@/components/records/ConflictNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useQuotation } from '@/hooks/useQuotationReview';
import type { SeenRevision } from '@/hooks/useSeenRevision';
import { decisionOn } from '@/utils/quotationFacts';

import { ChangesSheet } from './ChangesSheet';
import { RunningTotal } from './RunningTotal';
import type { RevisionForm } from './useRevisionForm';
import { useRevisionSending } from './useRevisionSending';

interface RevisionFooterProps {
  editor: RevisionForm;
  latest: QuotationDetail;
  version: SeenRevision;
  onProblemAt: (path: string) => void;
}

export function RevisionFooter({ editor, latest, version, onProblemAt }: RevisionFooterProps): ReactElement {
  const navigation = useNavigation();
  const { refetch } = useQuotation(latest.id);
  const { action, check, send } = useRevisionSending(editor, latest, version, onProblemAt);
  const [reviewing, setReviewing] = useState(false);
  const shown = reviewing ? editor.previewOf(editor.form.getValues()) : null;
  const decision = decisionOn(latest);
  const disabled = action.unavailable || (!version.outdated && latest.status !== 'under_review');

  const sendUnlessSurprising = async (): Promise<void> => {
    const revision = await check();
    if (revision && surprisesIn(revision.difference).length > 0 && !version.outdated) setReviewing(true);
    else if (revision) await send(revision);
  };

  const sendAsShown = async (): Promise<void> => {
    setReviewing(false);
    const revision = await check();
    if (revision) await send(revision);
  };

  let problem = <ActionProblem failure={action.failure} onReload={() => void refetch()} />;
  if (version.outdated && !action.busy) {
    problem = <ConflictNotice events={version.since} onReload={version.catchUp} />;
  } else if (decision && !awaitsDecision(version.seen.status)) {
    problem = (
      <Notice
        kind="warning"
        title={`${decision.verdict} by ${decision.actorName}`}
        message="Your edits are kept, but cannot be sent now."
      />
    );
  } else if (latest.status === 'submitted') {
    problem = (
      <Notice
        message="Look at this version before you send. Your edits are kept."
        action={{ label: 'View it', onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <>
      {problem}
      <RunningTotal
        editor={editor}
        currency={latest.currency}
        onShowChanges={() => setReviewing(true)}
        onProblemAt={onProblemAt}
      />
      <Button
        label="Send revision"
        variant="revise"
        busy={action.busy}
        disabled={disabled}
        onPress={() => void sendUnlessSurprising()}
      />
      {shown?.ok && (
        <ChangesSheet
          base={editor.base}
          revision={shown.value}
          currency={latest.currency}
          disabled={disabled}
          onSend={() => void sendAsShown()}
          onClose={() => setReviewing(false)}
        />
      )}
    </>
  );
}
