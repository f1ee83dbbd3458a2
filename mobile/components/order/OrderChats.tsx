import { useNavigation } from '@react-navigation/native';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import { Fragment, type ReactElement } from 'react';

import { UnreadPill } from '@/components/lists/UnreadPill';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { IconRow } from '@/components/ui/IconRow';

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
    <Card variant="rows">
      {threads.map(({ id, partyName, unreadCount }, index) => (
        <Fragment key={id}>
          {index > 0 && <Hairline />}
          <IconRow
            {...CHAT_KINDS[rankOf(id)]}
            detail={partyName}
            trailing={unreadCount > 0 ? <UnreadPill count={unreadCount} /> : undefined}
            onPress={() => navigation.navigate('Chat', { id })}
          />
        </Fragment>
      ))}
    </Card>
  );
}
