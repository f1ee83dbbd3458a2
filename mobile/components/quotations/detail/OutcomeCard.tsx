import { useNavigation } from '@react-navigation/native';
import { missingDocumentsProblem } from '@rqa/domain/documents';
import { QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Note } from '@/components/ui/Note';
import { useNow } from '@/hooks/device/useClock';
import { dayAndTimeText, elapsedText } from '@/utils/instants';
import type { Decision } from '@/utils/quotationFacts';

const LOOKS = {
  success: { tone: 'approve', hue: 'green' },
  warning: { tone: 'revise', hue: 'amber' },
  danger: { tone: 'reject', hue: 'red' },
  info: { tone: 'secondary', hue: 'grey' },
} as const;

/** Who decided, when and why, and where the quotation goes from here. */
export function OutcomeCard({
  quotation,
  decision,
  children,
}: {
  quotation: QuotationDetail;
  decision: Decision;
  /** The buttons that go back on it. */
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const { id, status, closedAt, revisedAt, orderId } = quotation;
  const now = useNow();
  const { tone, hue } = LOOKS[decision.kind];
  return (
    <Card testID="outcome">
      <IconText icon={decision.icon} variant="cardTitle" tone={tone}>
        {decision.verdict} by {decision.actorName}
      </IconText>
      <AppText variant="meta" tone="muted">
        {dayAndTimeText(decision.at)} · Revision {decision.revision}
        {closedAt !== null && ` · Was ${QUOTE_STATUS_LABELS[status]}`}
        {status === 'revision_requested' &&
          !closedAt &&
          ` · Waiting for the store for ${elapsedText(revisedAt, now)}`}
      </AppText>
      {decision.note ? <Note hue={hue}>{decision.note}</Note> : null}
      {status === 'approved' && !closedAt && (
        <>
          <AppText tone="secondary">
            {missingDocumentsProblem(quotation.requiredKinds, quotation.documents)
              ? 'It can become an order once its documents are verified.'
              : 'It is ready to become an order.'}
          </AppText>
          <Button
            label="Validate documents"
            icon="document-text-outline"
            variant="outline"
            onPress={() => navigation.navigate('Documents', { id })}
          />
        </>
      )}
      {orderId && (
        <Button
          label="Open the order"
          icon="cube-outline"
          variant="outline"
          onPress={() => navigation.navigate('Order', { id: orderId })}
        />
      )}
      {children}
    </Card>
  );
}
