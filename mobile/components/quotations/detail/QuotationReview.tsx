import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { AuditTimeline } from '@/components/shared/records/AuditTimeline';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';
import { useOnline } from '@/hooks/device/useOnline';
import { useOpening, useQuotation } from '@/hooks/quotations/useQuotationReview';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { decisionOn } from '@/utils/quotationFacts';

import { ApproveSheet } from './ApproveSheet';
import { Attachments } from './Attachments';
import { DecisionBar } from './DecisionBar';
import { DraftNotice } from './DraftNotice';
import { NextBar } from './NextBar';
import { OutcomeCard } from './OutcomeCard';
import { PricedLines } from './PricedLines';
import { QuotationOverview } from './QuotationOverview';
import { RejectSheet } from './RejectSheet';
import { ResubmissionChanges } from './ResubmissionChanges';
import { RevisionHistory } from './RevisionHistory';
import { SharePdfButton } from './SharePdfButton';
import { SkipButton } from './SkipButton';

export function QuotationReview({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const { id, status } = quotation;
  const { refetch, error } = useQuotation(id);
  const online = useOnline();
  const pastFirstPaint = useDeferredValue(true, false);
  const opening = useOpening(quotation, pastFirstPaint);
  const admin = useSignedInAdmin();
  const decision = decisionOn(quotation);
  const [sheet, setSheet] = useState<'approve' | 'reject' | null>(null);
  const canWrite = useCanWrite(id);
  // The record may show this admin's decision before its reply comes.
  const decidedHere = decision?.actorId === admin.id;
  if (sheet && (decidedHere || opening.problem)) setSheet(null);

  const loadProblem = opening.problem ?? (online && error?.message);
  const retry = opening.problem ? opening.retry : () => void refetch();
  const sheetProps = { quotation, onClose: () => setSheet(null) };

  return (
    <>
      <ScrollScreen
        // A new revision starts again at the top, where its changes are.
        key={quotation.currentRevision}
        onRefresh={refetch}
        header={
          <StackHeader
            title="Quotation"
            offlineDetail="Decisions need a connection"
            actions={
              <>
                <SharePdfButton quotation={quotation} />
                {!decision && <SkipButton id={id} />}
              </>
            }
          />
        }
        footer={
          <>
            {!sheet && <PendingNotice id={id} />}
            {loadProblem && (
              <Notice kind="warning" message={loadProblem} action={{ label: 'Retry', onPress: retry }} />
            )}
            {decision ? (
              <NextBar quotation={quotation} decision={decision} />
            ) : (
              <DecisionBar
                quotation={quotation}
                disabled={!canWrite || opening.problem !== undefined}
                onAsk={setSheet}
              />
            )}
          </>
        }
      >
        <QuotationOverview quotation={quotation} />
        {decision && <OutcomeCard quotation={quotation} decision={decision} />}
        <DraftNotice quotation={quotation} />
        {quotation.resubmitted && awaitsDecision(status) && <ResubmissionChanges quotation={quotation} />}
        <PricedLines quotation={quotation} firstPaint={!pastFirstPaint} />
        {pastFirstPaint && (
          <>
            <Attachments quotation={quotation} />
            <RevisionHistory quotation={quotation} />
            <SectionHeading title="Timeline" />
            <AuditTimeline events={quotation.timeline} />
          </>
        )}
      </ScrollScreen>
      {sheet === 'approve' && <ApproveSheet {...sheetProps} />}
      {sheet === 'reject' && <RejectSheet {...sheetProps} />}
    </>
  );
}
