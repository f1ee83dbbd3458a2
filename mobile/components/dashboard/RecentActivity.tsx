import { auditSentence } from '@rqa/domain/audit-sentence';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { ReactElement } from 'react';

import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNow } from '@/hooks/device/useClock';
import { useOpenSubject } from '@/hooks/notifications/useOpenSubject';
import { agoText } from '@/utils/instants';

export function RecentActivity({ events }: { events: readonly AuditEvent[] }): ReactElement {
  const openSubject = useOpenSubject();
  const now = useNow();
  return (
    <>
      <SectionHeading title="Recent activity" />
      <RowsCard testID="activity" empty="Nothing has happened yet.">
        {events.map(({ id, subjectType, subjectId, subjectRef, at, ...event }) => (
          <IconRow
            key={id}
            icon={subjectType === 'order' ? 'cube-outline' : 'document-text-outline'}
            label={auditSentence(event)}
            detail={`${subjectRef} · ${agoText(at, now)}`}
            maxLines={3}
            onPress={() =>
              openSubject({ subjectType: subjectType === 'order' ? 'order' : 'quotation', subjectId })
            }
          />
        ))}
      </RowsCard>
    </>
  );
}
