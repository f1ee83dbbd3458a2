import type { ReactElement } from 'react';
import { Link } from 'wouter';

import { useUnreadThreads } from './useUnread.ts';

export function ChatLink({ threadId }: { threadId: string }): ReactElement {
  return (
    <Link className="button outline" href={`/chats/${threadId}`}>
      Chat {useUnreadThreads().has(threadId) && <span className="pill red">New message</span>}
    </Link>
  );
}
