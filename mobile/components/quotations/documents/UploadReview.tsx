import type { DocumentState } from '@rqa/domain/documents';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import { useState, type ReactElement } from 'react';

import { FileTile } from '@/components/shared/files/FileTile';
import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { PendingPill } from '@/components/shared/records/PendingNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Hue } from '@/constants/theme';
import { useVerification } from '@/hooks/quotations/useDocumentReview';
import { dayAndTimeText } from '@/utils/instants';

import { UploadRejectionSheet } from './UploadRejectionSheet';

const STATE_PILLS: Record<DocumentState, { label: string; hue: Hue }> = {
  pending: { label: 'Pending', hue: 'amber' },
  verified: { label: 'Verified', hue: 'green' },
  rejected: { label: 'Rejected', hue: 'red' },
};

/** One upload: its file, its state and, while `reviewable`, Verify and Reject. Either can be reversed. */
export function UploadReview({
  document,
  quotationRef,
  caption,
  reviewable,
}: {
  document: QuoteDocument;
  quotationRef: string;
  /** What to check the file against, shown with it in the viewer. */
  caption: string;
  reviewable: boolean;
}): ReactElement {
  const { fileUrl, name, mime, sizeBytes, state, rejectReason } = document;
  const verification = useVerification(document, quotationRef);
  const [rejecting, setRejecting] = useState(false);
  const disabled = state === 'verified' ? verification.offline || verification.held : verification.disabled;
  const reject = { disabled: disabled || verification.busy, onPress: () => setRejecting(true) };
  const verify = { disabled, busy: verification.busy, onPress: () => void verification.submit({}) };

  return (
    <Card testID="upload">
      <Row spread>
        <AppText variant="meta" tone="muted">
          Uploaded {dayAndTimeText(document.uploadedAt)}
        </AppText>
        <Row>
          {!verification.busy && <PendingPill id={document.quotationId} part={document.id} />}
          <Pill {...STATE_PILLS[state]} />
        </Row>
      </Row>
      <FileTile url={fileUrl} name={name} mime={mime} sizeBytes={sizeBytes} caption={caption} />
      {rejectReason !== null && (
        <Note label="Reason" hue="red">
          {rejectReason}
        </Note>
      )}
      {state !== 'verified' && (
        <ActionNotice action={{ ...verification, offline: false, pending: undefined }} />
      )}
      {reviewable && state === 'pending' && (
        <SideBySide>
          <Button {...reject} label="Reject" accessibleName={`Reject ${name}`} variant="outline" />
          <Button {...verify} label="Verify" accessibleName={`Verify ${name}`} variant="approve" />
        </SideBySide>
      )}
      {reviewable && state === 'verified' && (
        <Button {...reject} label="Reject instead" variant="plainDanger" compact />
      )}
      {reviewable && state === 'rejected' && (
        <Button {...verify} label="Verify instead" variant="plain" compact />
      )}
      {rejecting && (
        <UploadRejectionSheet
          document={document}
          quotationRef={quotationRef}
          onClose={() => setRejecting(false)}
        />
      )}
    </Card>
  );
}
