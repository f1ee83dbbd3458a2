import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/constants/theme';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import type { Messages } from '@/hooks/chat/messageCache';
import { useMessages } from '@/hooks/chat/useMessages';
import { useQueuedMessages } from '@/hooks/chat/useOutbox';
import { useReading, type Sight } from '@/hooks/chat/useReading';
import { isReplacedUnit, useThread } from '@/hooks/chat/useThread';

import { unsentEntries } from './chatRows';
import { Composer } from './Composer';
import { DealBar } from './DealBar';
import { HitStepper, type Hit } from './HitStepper';
import { JumpButtons } from './JumpButtons';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { SelectionBar } from './SelectionBar';
import { ThreadSearch } from './ThreadSearch';
import { useMessageChoice } from './useMessageChoice';

interface ConversationProps {
  threadId: string;
  /** The number of a message to open at, and the search that found it. */
  openAt?: number;
  searchText?: string;
}

const NONE: Messages = [];

export function Conversation({ threadId, openAt, searchText }: ConversationProps): ReactElement {
  const admin = useSignedInAdmin();
  const { query, unread } = useThread(threadId);
  const thread = query.data;
  const messages = useMessages(threadId, openAt);
  const { latest, shown, following, jumpTo } = messages;
  const known = latest.data ?? NONE;
  const unsent = unsentEntries(useQueuedMessages(threadId), known, admin);
  const choice = useMessageChoice();

  const [searching, setSearching] = useState(false);
  const [typed, setTyped] = useState(searchText ?? '');
  const [hit, setHit] = useState<Hit | null>(openAt && searchText ? { text: searchText, seq: openAt } : null);
  const showHit = async (next: Hit): Promise<void> => {
    if (!(await jumpTo(next.seq))) return;
    setHit(next);
    setSearching(false);
  };

  const [sight, setSight] = useState<Sight | null>(null);
  const noteSight = (next: Sight | null): void =>
    setSight((last) => (last?.first === next?.first && last?.last === next?.last ? last : next));
  // Nothing is marked read before the server has said what was unread.
  const reading = useReading(unread && thread, known, searching ? null : sight);

  const newest = known.at(-1);
  const cameLive = newest && unread && newest.seq > unread.lastSeq && newest.authorId !== admin.id;
  useAnnouncement(cameLive ? `${newest.authorName}: ${newest.body}` : undefined);

  const failure = latest.error ?? query.error;
  const isEmpty = shown.length === 0 && (unsent.length === 0 || !following);
  const noSuchThread = !thread && failure?.kind === 'refused';
  const reload = (): void => void Promise.all([latest.refetch(), query.refetch()]);

  let body = (
    <View style={styles.fill}>
      <MessageList
        key={messages.place.serial}
        messages={messages}
        unsent={unsent}
        unread={unread}
        search={hit?.text}
        choice={choice}
        covered={searching}
        sight={sight}
        onSight={noteSight}
      />
      {!searching && <JumpButtons messages={messages} reading={reading} sight={sight} />}
    </View>
  );
  if (isEmpty && latest.data?.length === 0) {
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
    <>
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
      {thread?.deal && <DealBar thread={thread} deal={thread.deal} />}
    </>
  );
  const footer = choice.selection ? (
    <SelectionBar thread={thread} selection={choice.selection} onDone={choice.endSelecting} />
  ) : (
    <>
      {thread?.deal && isReplacedUnit(thread, thread.deal) && (
        <Notice
          kind="warning"
          message={`${thread.partyName} no longer has this order. It can read this chat, but cannot answer.`}
        />
      )}
      <Composer threadId={threadId} onSent={() => void (following || jumpTo(null))} />
    </>
  );

  return (
    <Screen header={header} footer={searching || noSuchThread ? null : footer}>
      {hit && !searching && (
        <HitStepper
          threadId={threadId}
          hit={hit}
          onStep={(seq) => void showHit({ ...hit, seq })}
          onShowList={() => setSearching(true)}
          onEnd={() => setHit(null)}
        />
      )}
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
          typed={typed}
          onType={setTyped}
          onChoose={(seq) => void showHit({ text: typed.trim(), seq })}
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

const styles = StyleSheet.create({ fill: { flex: 1 }, inset: { padding: space.gutter } });
