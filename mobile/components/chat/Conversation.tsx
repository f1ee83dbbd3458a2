import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useMessages } from '@/hooks/chat/useMessages';
import { useQueuedMessages } from '@/hooks/chat/useOutbox';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useThread } from '@/hooks/chat/useThread';

import { unsentEntries } from './chatRows';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { SelectionBar } from './SelectionBar';
import { ThreadSearch } from './ThreadSearch';
import { useMessageChoice } from './useMessageChoice';

export function Conversation({ threadId }: { threadId: string }): ReactElement {
  const admin = useSignedInAdmin();
  const { query, unread } = useThread(threadId);
  const thread = query.data;
  const messages = useMessages(threadId);
  const { latest, shown } = messages;
  const queued = useQueuedMessages(threadId);
  const unsent = useMemo(() => unsentEntries(queued, latest.data ?? [], admin), [queued, latest.data, admin]);
  const choice = useMessageChoice();
  const [searching, setSearching] = useState(false);
  const list = useRef<MessageListHandle>(null);

  const failure = latest.error ?? query.error;
  const isEmpty = shown.length + unsent.length === 0;
  const noSuchThread = !thread && failure?.kind === 'refused';
  const reload = (): void => void Promise.all([latest.refetch(), query.refetch()]);

  let body = (
    <MessageList
      key={`list-${messages.place.serial}`}
      ref={list}
      thread={unread && thread}
      messages={messages}
      unsent={unsent}
      unread={unread}
      choice={choice}
      covered={searching}
    />
  );
  if (isEmpty && latest.data) {
    const message = `Write to ${thread?.partyName ?? 'the other side'} below.`;
    body = <EmptyState icon="chatbubbles-outline" title="No messages yet" message={message} />;
  } else if (isEmpty && failure?.kind === 'offline') {
    const message = 'This chat will load when the connection is back. You can write meanwhile.';
    body = <EmptyState icon="cloud-offline-outline" message={message} />;
  } else if (isEmpty && failure) {
    body = <FailedState cause={failure.message} retrying={latest.isFetching} onRetry={reload} />;
  } else if (isEmpty) {
    body = (
      <View style={styles.inset}>
        <LoadingState cards={2} />
      </View>
    );
  }

  const header = (
    <StackHeader
      title={thread?.audience === 'unit' ? 'Unit chat' : thread ? 'Store chat' : 'Chat'}
      subtitle={thread && `${thread.ref} · ${thread.partyName}`}
      offlineDetail="Messages go out when you are back"
      actions={
        shown.length > 0 && (
          <IconButton
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : 'Search this chat'}
            variant="square"
            onPress={() => setSearching(!searching)}
          />
        )
      }
    />
  );
  const footer = choice.selection ? (
    <SelectionBar thread={thread} selection={choice.selection} onDone={choice.endSelecting} />
  ) : (
    <Composer threadId={threadId} onSent={() => list.current?.showNewest()} />
  );

  return (
    <Screen header={header} footer={searching || noSuchThread ? null : footer}>
      {!isEmpty && failure && failure.kind !== 'offline' && (
        <View style={styles.inset}>
          <Notice
            kind="warning"
            title="Could not refresh"
            message={failure.message}
            action={{ label: 'Retry', onPress: reload }}
          />
        </View>
      )}
      {body}
      {searching && (
        <ThreadSearch
          threadId={threadId}
          onChoose={({ seq }) => void messages.jumpTo(seq).then((arrived) => setSearching(!arrived))}
        />
      )}
      {choice.menu && (
        <MessageMenu
          key={`menu-${choice.menu.serial}`}
          {...choice.menu}
          thread={thread}
          unsent={unsent}
          onSelect={choice.toggle}
          onClose={choice.closeMenu}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ inset: { padding: space.gutter } });
