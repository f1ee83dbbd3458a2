import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useDeferredValue, useState, type ReactElement } from 'react';

import { UnsentNotices } from '@/components/chat/UnsentMarks';
import { AuditTimeline } from '@/components/shared/records/AuditTimeline';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { FullRecordButton } from '@/components/shared/records/FullRecordButton';
import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';
import { useOnline } from '@/hooks/device/useOnline';
import { useOpening, useQuotation } from '@/hooks/quotations/useQuotationReview';
import { useReviewQueue, type QueueScope } from '@/hooks/quotations/useReviewQueue';
import { useVisit } from '@/hooks/quotations/useVisit';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { decisionOn } from '@/utils/quotationFacts';

import { Attachments } from './Attachments';
import { DecisionBar } from './DecisionBar';
import { DraftNotice } from './DraftNotice';
import { NextBar } from './NextBar';
import { OfficeNotes } from './OfficeNotes';
import { OutcomeCard } from './OutcomeCard';
import { PricedLines } from './PricedLines';
import { QuotationOverview } from './QuotationOverview';
import { QuotationSheet, type SheetName } from './QuotationSheet';
import { RestartLinks } from './RestartLinks';
import { ResubmissionChanges } from './ResubmissionChanges';
import { RevisionHistory } from './RevisionHistory';
import { SecondThoughts } from './SecondThoughts';
import { SharePdfButton } from './SharePdfButton';
import { SkipButton } from './SkipButton';

interface QuotationReviewProps {
  quotation: QuotationDetail;
  within?: QueueScope;
}

export function QuotationReview({ quotation, within }: QuotationReviewProps): ReactElement {
  const { id, status, notes } = quotation;
  const { refetch, error } = useQuotation(id);
  const online = useOnline();
  const pastFirstPaint = useDeferredValue(true, false);
  const opening = useOpening(quotation, pastFirstPaint);
  useVisit(quotation, pastFirstPaint);
  const queue = useReviewQueue(within, id);
  const admin = useSignedInAdmin();
  const decision = decisionOn(quotation);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [showedButtons, setShowedButtons] = useState(false);
  if (!decision && !showedButtons) setShowedButtons(true);
  const canWrite = useCanWrite(id);
  // The record may show this admin's decision before its reply comes.
  const decidedHere = decision?.actorId === admin.id;
  if ((sheet === 'approve' || sheet === 'reject') && (decidedHere || opening.problem)) setSheet(null);

  const loadProblem = opening.problem ?? (online && error?.message);
  const retry = opening.problem ? opening.retry : () => void refetch();
  const officeNotes = <OfficeNotes notes={notes} onAdd={() => setSheet('note')} />;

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
                {!decision && <SkipButton queue={queue} />}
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
              <NextBar
                quotation={quotation}
                decision={decision}
                queue={queue}
                replacesButtons={showedButtons}
              />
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
        {decision && (
          <OutcomeCard quotation={quotation} decision={decision}>
            <SecondThoughts quotation={quotation} onAsk={setSheet} />
          </OutcomeCard>
        )}
        <RestartLinks quotation={quotation} />
        <UnsentNotices threadIds={[quotation.threadId]} />
        <DraftNotice quotation={quotation} />
        {/* A colleague's note is read before the prices are. */}
        {notes.length > 0 && officeNotes}
        {quotation.resubmitted && awaitsDecision(status) && <ResubmissionChanges quotation={quotation} />}
        <PricedLines quotation={quotation} firstPaint={!pastFirstPaint} />
        {pastFirstPaint && (
          <>
            <Attachments quotation={quotation} />
            {notes.length === 0 && officeNotes}
            <RevisionHistory quotation={quotation} />
            <SectionHeading title="Timeline" />
            <AuditTimeline events={quotation.timeline} />
            <FullRecordButton quotationId={id} />
          </>
        )}
      </ScrollScreen>
      {sheet && <QuotationSheet name={sheet} quotation={quotation} onClose={() => setSheet(null)} />}
    </>
  );
}
