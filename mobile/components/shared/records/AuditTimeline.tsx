import type { AuditAction } from '@rqa/domain/audit';
import { auditSentence } from '@rqa/domain/audit-sentence';
import { AUTHOR_ROLE_LABELS } from '@rqa/domain/roles';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Timeline } from '@/components/ui/Timeline';
import type { Hue } from '@/constants/theme';
import { dayAndTimeText } from '@/utils/instants';

const HUES: Partial<Record<AuditAction, Hue>> = {
  'quotation.open': 'blue',
  'quotation.revise': 'amber',
  'quotation.reject': 'red',
  'document.reject': 'red',
  'order.accept_late': 'amber',
  'order.rework': 'amber',
  'order.cancel': 'red',
};

/** Who did what to a quotation or an order, oldest first. */
export function AuditTimeline({ events }: { events: readonly AuditEvent[] }): ReactElement {
  const steps = events.map(({ id, actorName, actorRole, action, to, revision, note, at }) => ({
    key: id,
    title: auditSentence({ actorName, action, to }),
    meta: [AUTHOR_ROLE_LABELS[actorRole], dayAndTimeText(at), revision && `Revision ${revision}`]
      .filter(Boolean)
      .join(' · '),
    note,
    hue: HUES[action],
  }));
  return (
    <Card testID="timeline">
      <Timeline steps={steps} />
    </Card>
  );
}
