import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@rqa/domain/limits';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import type { QueueHandle } from '@/hooks/quotations/useReviewQueue';
import type { Decision } from '@/utils/quotationFacts';

import { ActionRow } from './ActionRow';

function queueText({ queue, error, narrowed }: QueueHandle): string {
  if (error) return 'Could not load the queue.';
  if (!queue) return '';
  const { waiting } = queue;
  const count = waiting === 0 ? 'None' : waiting.toLocaleString('en-IN');
  const more = waiting === LIMITS.queueCount ? '+' : '';
  return `${count}${more} still ${waiting === 1 ? 'waits' : 'wait'}${narrowed ? ' in your filters' : ''}.`;
}

function OnwardButton({ queue }: { queue: QueueHandle }): ReactElement {
  const navigation = useNavigation();
  if (queue.error) return <Button label="Retry" icon="refresh" variant="outline" onPress={queue.retry} />;
  if (queue.queue?.next === null)
    return <Button label="Done" variant="outline" onPress={() => navigation.goBack()} />;
  return <Button label="Next" icon="arrow-forward" busy={queue.busy} onPress={() => void queue.openNext()} />;
}

interface NextBarProps {
  quotation: QuotationDetail;
  decision: Decision;
  queue: QueueHandle;
  /** The decision buttons were on screen until this decision came. */
  replacesButtons: boolean;
}

/** Next lies where Approve was, unless a colleague decided under the admin's thumb: then the news lies there. */
export function NextBar({ quotation, decision, queue, replacesButtons }: NextBarProps): ReactElement {
  const own = decision.actorId === useSignedInAdmin().id;
  const notice = (
    <Notice
      kind={decision.kind}
      icon={own ? decision.icon : 'people'}
      testID="queue"
      title={`${decision.verdict}${own ? '' : ` by ${decision.actorName}`}. ${queueText(queue)}`}
    />
  );
  const button = <OnwardButton queue={queue} />;
  const [above, besideChat] = replacesButtons && !own ? [button, notice] : [notice, button];
  return (
    <>
      {above}
      <ActionRow quotation={quotation}>{besideChat}</ActionRow>
    </>
  );
}
