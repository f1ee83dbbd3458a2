import type { ReactElement } from 'react';

import { Loaded, MoreButton } from '../ui/Loaded.tsx';
import { momentText } from '../ui/Parts.tsx';
import { RecordRow } from '../ui/RecordRow.tsx';
import { useThreads, useUnreadThreads } from './useUnread.ts';

export function ThreadList(): ReactElement {
  const query = useThreads();
  const unread = useUnreadThreads();
  return (
    <>
      <h1>Chats</h1>
      <Loaded query={query}>
        {(threads) => (
          <div className="records">
            {threads.length === 0 && (
              <p className="empty">No messages yet. Each quotation and order has a chat.</p>
            )}
            {threads.map(
              ({ id, ref, lastMessage }) =>
                lastMessage && (
                  <RecordRow
                    key={id}
                    href={`/chats/${id}`}
                    reference={ref}
                    unread={unread.has(id)}
                    title={lastMessage.preview}
                    detail={`${lastMessage.authorName}, ${momentText(lastMessage.createdAt)}`}
                  />
                ),
            )}
          </div>
        )}
      </Loaded>
      <MoreButton query={query} />
    </>
  );
}
