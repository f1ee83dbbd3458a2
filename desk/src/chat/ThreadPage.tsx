import type { Message, Thread } from '@rqa/domain/schemas/chat';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Link } from 'wouter';

import { usePages, useRecord } from '../api/queries.ts';
import { Loaded, MoreButton } from '../ui/Loaded.tsx';
import { MessageBubble } from './MessageBubble.tsx';
import { MessageForm } from './MessageForm.tsx';
import { useReadMarks } from './useUnread.ts';

/** Marks the latest message read once this tab is in front. */
function useReadMark(threadId: string, latestAt: number | undefined): void {
  const marks = useReadMarks();
  const mark = useEffectEvent(() => {
    if (latestAt && !document.hidden) marks.set({ ...marks.read(), [threadId]: latestAt });
  });
  useEffect(() => {
    const listener = (): void => mark();
    listener();
    document.addEventListener('visibilitychange', listener);
    return () => document.removeEventListener('visibilitychange', listener);
  }, [latestAt]);
}

export function ThreadPage({ id }: { id: string }): ReactElement {
  const thread = useRecord<Pick<Thread, 'ref' | 'subjectType' | 'subjectId'>>(`/threads/${id}`).data;
  const query = usePages<Message>(`/threads/${id}/messages`);
  useReadMark(id, query.data?.[0]?.createdAt);

  return (
    <div className="chat">
      <div className="row">
        <h1>Chat</h1>
        {thread && (
          <Link className="button outline" href={`/${thread.subjectType}s/${thread.subjectId}`}>
            {thread.ref}
          </Link>
        )}
      </div>
      <Loaded query={query}>
        {(messages) => (
          <>
            {/* The outer box is reversed, so that it opens at the latest message and stays there. */}
            <div className="messages" role="log" aria-label="Messages" tabIndex={0}>
              <div className="stack">
                <MoreButton query={query} label="Show earlier messages" />
                {messages.length === 0 && <p className="empty">No messages yet.</p>}
                {[...messages].reverse().map((message) => (
                  <MessageBubble key={message.id} message={message} />
                ))}
              </div>
            </div>
            <MessageForm threadId={id} posted={messages} />
          </>
        )}
      </Loaded>
    </div>
  );
}
