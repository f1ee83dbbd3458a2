import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useScrollAnchoring } from '@/components/ui/useScrollAnchoring';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useNow } from '@/hooks/device/useClock';
import { useInbox, useMarkAllRead, useUnreadTotal } from '@/hooks/notifications/useInbox';
import { dayHeading } from '@/utils/instants';

import { InboxRow } from './InboxRow';

/** A day's heading, or an entry. */
type Line = string | InboxEntry;

function underDayHeadings(entries: readonly InboxEntry[], now: number): Line[] {
  const days = new Map<string, Line[]>();
  for (const entry of entries) {
    const day = dayHeading(entry.createdAt, now);
    if (!days.has(day)) days.set(day, [day]);
    days.get(day)?.push(entry);
  }
  return [...days.values()].flat();
}

export function Inbox(): ReactElement {
  const inbox = useInbox();
  const unread = useUnreadTotal();
  const markAll = useMarkAllRead();
  const lines = underDayHeadings(inbox.items, useNow());
  const anchoring = useScrollAnchoring();

  const refetch = (): Promise<boolean> => {
    refreshQueries(cacheKeys.notifications.unread);
    return inbox.refetch();
  };

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      <PagedList
        testID="inbox"
        items={lines}
        source={{ ...inbox, refetch }}
        keyOf={(line) => (typeof line === 'string' ? line : line.id)}
        getItemType={(line) => typeof line}
        renderItem={(line) =>
          typeof line === 'string' ? <SectionHeading title={line} /> : <InboxRow entry={line} />
        }
        summary={
          <Button
            label="Mark all read"
            icon="checkmark-done"
            variant="plain"
            compact
            busy={markAll.busy}
            disabled={markAll.unavailable || (unread === 0 && inbox.items.every(({ read }) => read))}
            onPress={() => void markAll.run()}
          />
        }
        empty={{ icon: 'notifications-outline', message: 'No notifications yet.' }}
        {...anchoring}
      />
    </Screen>
  );
}
