import { auditSentence } from '@rqa/domain/audit-sentence';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import { WORDING } from '@rqa/domain/wording';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { timeText } from '@/utils/instants';

interface ConflictNoticeProps {
  /** What has happened since the admin loaded the record, where that is known. */
  events?: readonly AuditEvent[];
  /** Why Reload failed. */
  problem?: string;
  onReload: () => void;
}

const EVENTS_NAMED = 3;

export function ConflictNotice({ events = [], problem, onReload }: ConflictNoticeProps): ReactElement {
  const story = events
    .slice(-EVENTS_NAMED)
    .map((event) => `${auditSentence(event)} at ${timeText(event.at)}.`)
    .concat(problem ? `Could not reload. ${problem}` : [])
    .join(' ');
  return (
    <Notice
      kind="danger"
      title={WORDING.conflict}
      message={story}
      action={{ label: 'Reload', onPress: onReload }}
    />
  );
}
