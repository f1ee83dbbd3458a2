import type { ReactElement } from 'react';

import { Conversation } from '@/components/chat/Conversation';
import type { StackProps } from '@/navigation/routes';

export function ChatRoute({ route: { params } }: StackProps<'Chat'>): ReactElement {
  return <Conversation key={params.id} threadId={params.id} />;
}
