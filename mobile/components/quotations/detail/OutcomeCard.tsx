import { useNavigation } from '@react-navigation/native';
import { missingDocumentsProblem } from '@rqa/domain/documents';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Note } from '@/components/ui/Note';
import { dayAndTimeText } from '@/utils/instants';
import type { Decision } from '@/utils/quotationFacts';

const LOOKS = {
  success: { icon: 'checkmark-circle', tone: 'approve', hue: 'green' },
  warning: { icon: 'create', tone: 'revise', hue: 'amber' },
  danger: { icon: 'close-circle', tone: 'reject', hue: 'red' },
} as const;

/** Who decided, when and why, and where the quotation goes from here. */
export function OutcomeCard({
  quotation,
  decision,
}: {
  quotation: QuotationDetail;
  decision: Decision;
}): ReactElement {
  const navigation = useNavigation();
  const { id, status, orderId } = quotation;
  const { icon, tone, hue } = LOOKS[decision.kind];
  return (
    <Card testID="outcome">
      <IconText icon={icon} variant="cardTitle" tone={tone}>
        {decision.verdict} by {decision.actorName}
      </IconText>
      <AppText variant="meta" tone="muted">
        {dayAndTimeText(decision.at)} · Revision {decision.revision}
        {status === 'revision_requested' && ' · Waiting for the store'}
      </AppText>
      {decision.note ? <Note hue={hue}>{decision.note}</Note> : null}
      {status === 'approved' && (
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
    </Card>
  );
}
