import type { ReactElement } from 'react';

import { ChatList } from '@/components/chat/list/ChatList';

export function ChatsRoute(): ReactElement {
  return <ChatList />;
}
