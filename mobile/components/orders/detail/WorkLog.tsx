import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { dayAndTimeText } from '@/utils/instants';

import { MoveButton } from './MoveButton';
import type { OrderPartProps } from './orderSheets';

const byline = (entry: { authorName: string; createdAt: number }): string =>
  `${entry.authorName} · ${dayAndTimeText(entry.createdAt)}`;

/** What the unit has reported, newest first, and what it has been told. */
export function WorkLog(props: OrderPartProps): ReactElement {
  const { updates, instructions } = props.order;
  const reports = [...updates].reverse().map((update): TimelineStep => ({
    key: update.id,
    title: update.rework ? 'Rework' : `${ORDER_STAGE_LABELS[update.stage]} · ${update.percent}%`,
    hue: update.rework ? 'amber' : 'accent',
    meta: byline(update),
    note: update.note,
  }));
  return (
    <>
      <SectionHeading title="Production updates" />
      <Card testID="updates">
        {reports.length > 0 ? (
          <Timeline steps={reports} />
        ) : (
          <AppText tone="muted">No progress has been reported.</AppText>
        )}
      </Card>
      <SectionHeading title="Instructions" />
      <Card testID="instructions">
        {instructions.length === 0 && <AppText tone="muted">No instructions have been given.</AppText>}
        {instructions.map((instruction) => (
          <Note key={instruction.id} label={byline(instruction)}>
            {instruction.text}
          </Note>
        ))}
        <MoveButton {...props} move="instruct" label="Add instruction" icon="add" variant="dashed" />
      </Card>
    </>
  );
}
