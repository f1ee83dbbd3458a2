import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { linesForUnit, unitLineDetails } from '@rqa/domain/unit-view';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FoldedList } from '@/components/ui/FoldedList';
import { IconRow } from '@/components/ui/IconRow';
import { Note } from '@/components/ui/Note';

interface UnitPreviewProps {
  order: OrderDetail;
  documentIds: readonly string[];
}

/** What a unit will read of the order, so that a name or a price in the store's own words is caught first. */
export function UnitPreview({ order, documentIds }: UnitPreviewProps): ReactElement {
  const files = order.documents.filter(({ id }) => documentIds.includes(id)).map(({ name }) => name);
  const officeRework = order.updates.filter(({ rework, authorRole }) => rework && authorRole === 'admin');
  return (
    <Card testID="unit-preview">
      <AppText variant="meta" tone="muted">
        Besides this, it gets the reference, type, progress, due date and your instruction.
      </AppText>
      <Note label="Requirements">{order.requirements || 'None given'}</Note>
      <FoldedList items={linesForUnit(order.lines)} noun="lines">
        {(line) => (
          <IconRow
            key={line.key}
            label={`${line.quantity} × ${line.description}`}
            detail={unitLineDetails(line)}
          />
        )}
      </FoldedList>
      {order.instructions.map(({ id, text }) => (
        <Note key={id} label="Earlier instruction">
          {text}
        </Note>
      ))}
      {officeRework.map(({ id, note }) => (
        <Note key={id} label="Earlier rework" hue="amber">
          {note}
        </Note>
      ))}
      <Note label="Files">{files.join('\n') || 'None'}</Note>
    </Card>
  );
}
