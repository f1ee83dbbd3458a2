import { ORDER_PATH, ORDER_STAGE_LABELS, ORDER_STAGES } from '@rqa/domain/order-flow';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { dayAndTimeText } from '@/utils/instants';

/** The stages reached, each with who and when, and then those still to come. */
export function StageTimeline({ order: { status, timeline } }: { order: OrderDetail }): ReactElement {
  const cancelled = status === 'cancelled';
  const steps = (cancelled ? ORDER_STAGES : ORDER_PATH).map((stage): TimelineStep => {
    const arrival = timeline.find(({ subjectType, to }) => subjectType === 'order' && to === stage);
    return {
      key: stage,
      title: ORDER_STAGE_LABELS[stage],
      meta: arrival && `${arrival.actorName} · ${dayAndTimeText(arrival.at)}`,
      hue: stage === 'cancelled' ? 'red' : 'accent',
      upcoming: !arrival,
    };
  });
  return (
    <>
      <SectionHeading title="Status" />
      <Card testID="stages">
        <Timeline steps={cancelled ? steps.filter(({ upcoming }) => !upcoming) : steps} />
      </Card>
    </>
  );
}
