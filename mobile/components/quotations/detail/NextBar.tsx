import { StackActions, useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { useReviewQueue, type ReviewQueue } from '@/hooks/quotations/useReviewQueue';
import type { Decision } from '@/utils/quotationFacts';

import { ActionRow } from './ActionRow';

function queueText({ waiting, capped, narrowed }: ReviewQueue): string {
  const count = waiting === 0 ? 'None' : `${waiting.toLocaleString('en-IN')}${capped ? '+' : ''}`;
  return `${count} still ${waiting === 1 ? 'waits' : 'wait'}${narrowed ? ' in your filters' : ''}.`;
}

/** Takes the decision buttons' place, so that Next lies where Approve was. */
export function NextBar({
  quotation,
  decision,
}: {
  quotation: QuotationDetail;
  decision: Decision;
}): ReactElement {
  const navigation = useNavigation();
  const { queue, isPending } = useReviewQueue(useListChoices('quotations').choices, quotation.id);
  const nextId = queue?.nextId;
  return (
    <>
      <Notice
        kind={decision.kind}
        icon="checkmark-circle"
        testID="queue"
        title={`${decision.verdict}. ${queue ? queueText(queue) : ''}`}
      />
      <ActionRow quotation={quotation}>
        {nextId || isPending ? (
          <Button
            label="Next"
            icon="arrow-forward"
            busy={isPending}
            onPress={() => navigation.dispatch(StackActions.replace('Quotation', { id: nextId }))}
          />
        ) : (
          <Button label="Done" variant="outline" onPress={() => navigation.goBack()} />
        )}
      </ActionRow>
    </>
  );
}
