import { AUDIT_PHRASES } from '@rqa/domain/audit';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useNow } from '@/hooks/useClock';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import { agoText } from '@/utils/instants';

const SHOWN = 10;

const ICONS: Record<AuditEvent['subjectType'], IconName> = {
  quotation: 'document-text-outline',
  order: 'cube-outline',
  store: 'storefront-outline',
  unit: 'construct-outline',
  admin: 'person-outline',
};

export function RecentActivity({ events }: { events: readonly AuditEvent[] }): ReactElement {
  const openSubject = useOpenSubject();
  const now = useNow();
  return (
    <>
      <SectionHeading title="Recent activity" />
      <RowsCard testID="activity" empty="Nothing has happened yet.">
        {events.slice(0, SHOWN).map(({ id, actorName, action, subjectType, subjectId, subjectRef, at }) => (
          <IconRow
            key={id}
            icon={ICONS[subjectType]}
            label={`${actorName} ${AUDIT_PHRASES[action]}`}
            detail={`${subjectRef} · ${agoText(at, now)}`}
            maxLines={2}
            onPress={
              subjectType === 'quotation' || subjectType === 'order'
                ? () => openSubject({ subjectType, subjectId })
                : undefined
            }
          />
        ))}
      </RowsCard>
    </>
  );
}
