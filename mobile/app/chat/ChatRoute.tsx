import type { ReactElement } from 'react';

import { Conversation } from '@/components/chat/Conversation';
import type { StackProps } from '@/navigation/routes';

export function ChatRoute({ route: { params } }: StackProps<'Chat'>): ReactElement {
  const { id, seq, q } = params;
  return <Conversation key={`${id}/${seq}`} threadId={id} openAt={seq || undefined} searchText={q} />;
}
