import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_KIND_LABELS, DOCUMENT_KINDS, documentsEndedAs } from '@rqa/domain/documents';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { Fragment, useState, type ReactElement } from 'react';

import { ActionRow } from '@/components/quotations/detail/ActionRow';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';
import { confirmationProblem } from '@/hooks/quotations/useDocumentReview';
import { useQuotation } from '@/hooks/quotations/useQuotationReview';

import { ConfirmationSheet } from './ConfirmationSheet';
import { UploadReview } from './UploadReview';

interface DocumentValidationProps {
  quotation: QuotationDetail;
  onConfirmed: (orderId: string) => void;
}

export function DocumentValidation({ quotation, onConfirmed }: DocumentValidationProps): ReactElement {
  const { id, requiredKinds, documents, orderId } = quotation;
  const navigation = useNavigation();
  const canWrite = useCanWrite(id);
  const { refetch } = useQuotation(id);
  const [confirming, setConfirming] = useState(false);
  const total = showMoney(quotation.total, quotation.currency);
  const problem = confirmationProblem(quotation);

  const groups = DOCUMENT_KINDS.map((kind) => ({
    kind,
    required: requiredKinds.includes(kind),
    uploads: documents
      .filter((document) => document.kind === kind)
      .sort((a, b) => b.uploadedAt - a.uploadedAt),
  }))
    .filter(({ required, uploads }) => required || uploads.length > 0)
    .sort((a, b) => Number(b.required) - Number(a.required));

  return (
    <>
      <ScrollScreen
        onRefresh={refetch}
        header={
          <StackHeader
            title="Document validation"
            subtitle={`${quotation.ref} · ${quotation.customerLabel}`}
            offlineDetail="Actions need a connection"
          />
        }
        footer={
          <>
            <FactRow label="Total due" value={total} total testID="total-due" />
            {!confirming && <PendingNotice id={id} />}
            {problem !== null && <Notice kind={orderId ? 'success' : 'warning'} message={problem} />}
            <ActionRow quotation={quotation}>
              {orderId ? (
                <Button
                  label="Open the order"
                  onPress={() => navigation.navigate('Order', { id: orderId })}
                />
              ) : (
                <Button
                  label="Confirm order"
                  disabled={problem !== null || !canWrite}
                  onPress={() => setConfirming(true)}
                />
              )}
            </ActionRow>
          </>
        }
      >
        {groups.length === 0 && (
          <EmptyState
            icon="documents-outline"
            message="This store needs no documents for this type of order."
          />
        )}
        {groups.map(({ kind, required, uploads }) => (
          <Fragment key={kind}>
            <SectionHeading
              title={DOCUMENT_KIND_LABELS[kind]}
              action={<Pill label={required ? 'Required' : 'Optional'} hue={required ? 'blue' : 'grey'} />}
            />
            {uploads.length === 0 && (
              <Card>
                <AppText tone="muted">Not uploaded yet. Ask the store in the chat.</AppText>
              </Card>
            )}
            {uploads.map((document) => (
              <UploadReview
                key={document.id}
                document={document}
                quotationRef={quotation.ref}
                caption={`${total} due from ${quotation.customerLabel}`}
                reviewable={!documentsEndedAs(quotation)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollScreen>
      {confirming && (
        <ConfirmationSheet
          quotation={quotation}
          onClose={() => setConfirming(false)}
          onConfirmed={(newOrderId) => {
            setConfirming(false);
            onConfirmed(newOrderId);
          }}
        />
      )}
    </>
  );
}
