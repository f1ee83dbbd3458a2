import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { dismissWrite, usePendingWrite } from '@/hooks/actions/usePendingWrite';
import { isUnsettled, type PendingWrite } from '@/store/pendingWrites';
import { WRITE_TITLES, writeText } from '@/utils/writeWording';

const KINDS = { sending: 'info', unconfirmed: 'warning', notSent: 'danger', unknown: 'warning' } as const;

export function WriteNotice({ write }: { write: PendingWrite }): ReactElement {
  const unsettled = isUnsettled(write);
  return (
    <Notice
      testID="pending-write"
      kind={KINDS[write.state]}
      icon={unsettled ? 'time' : undefined}
      title={WRITE_TITLES[write.state]}
      message={writeText(write)}
      action={unsettled ? undefined : { label: 'Dismiss', onPress: () => dismissWrite(write) }}
    />
  );
}

/** For a record's screen: its write that is not confirmed, or that ended unsaved. */
export function PendingNotice({ id }: { id: string }): ReactElement | null {
  const write = usePendingWrite(id);
  return write && write.state !== 'sending' ? <WriteNotice write={write} /> : null;
}

/** The same for its row in a list. */
export function PendingPill({ id, part }: { id: string; part?: string }): ReactElement | null {
  const write = usePendingWrite(id, part);
  return write && (!part || write.subject.part) ? (
    <Pill label={WRITE_TITLES[write.state]} hue={write.state === 'notSent' ? 'red' : 'amber'} />
  ) : null;
}
