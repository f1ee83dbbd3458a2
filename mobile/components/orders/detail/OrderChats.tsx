import { useNavigation } from '@react-navigation/native';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { UnsentNotices } from '@/components/chat/UnsentMarks';
import { UnreadPill } from '@/components/shared/lists/UnreadPill';
import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';

const CHAT_KINDS = [
  { label: 'Store chat', icon: 'chatbubbles-outline', hue: 'sky' },
  { label: 'Unit chat', icon: 'chatbubbles-outline', hue: 'amber' },
  { label: 'Earlier unit chat', icon: 'archive-outline', hue: 'grey' },
] as const;

export function OrderChats({ order }: { order: OrderDetail }): ReactElement {
  const navigation = useNavigation();
  const rankOf = (id: string): 0 | 1 | 2 => (id === order.threadId ? 0 : id === order.unitThreadId ? 1 : 2);
  const threads = [...order.threads].sort((a, b) => rankOf(a.id) - rankOf(b.id));
  return (
    <>
      <UnsentNotices threadIds={[order.quotationThreadId, ...threads.map(({ id }) => id)]} />
      <RowsCard>
        {threads.map(({ id, partyName, unreadCount }) => (
          <IconRow
            key={id}
            {...CHAT_KINDS[rankOf(id)]}
            detail={partyName}
            trailing={unreadCount > 0 ? <UnreadPill count={unreadCount} /> : undefined}
            onPress={() => navigation.navigate('Chat', { id })}
          />
        ))}
        <IconRow
          label="Quotation chat"
          icon="document-text-outline"
          hue="violet"
          detail={order.quotationRef}
          trailing={
            order.quotationUnreadCount > 0 ? <UnreadPill count={order.quotationUnreadCount} /> : undefined
          }
          onPress={() => navigation.navigate('Chat', { id: order.quotationThreadId })}
        />
      </RowsCard>
    </>
  );
}
