import { unbrokenUpTo } from '@rqa/domain/message-runs';
import type { Thread } from '@rqa/domain/schemas/chat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { space } from '@/constants/theme';
import type { MessageWindow } from '@/hooks/chat/useMessages';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useReadMark, type UnreadSpan } from '@/hooks/chat/useThread';

import { isDivider, unreadLabel, withDividers, type ChatEntry, type ChatRow } from './chatRows';
import { DividerRow } from './DividerRow';
import { JumpButton } from './JumpButton';
import { ListEdge } from './ListEdge';
import { MessageRow } from './MessageRow';
import { useFollowing } from './useFollowing';
import type { MessageChoice } from './useMessageChoice';

export interface MessageListHandle {
  showNewest(): void;
}

interface MessageListProps {
  /** Undefined until the unread range is recorded, so that nothing is marked read before that. */
  thread: Thread | undefined;
  messages: MessageWindow;
  unsent: ChatEntry[];
  unread: UnreadSpan | undefined;
  choice: MessageChoice;
  /** Whether the search results hide the list. */
  covered: boolean;
  ref: Ref<MessageListHandle>;
}

/** Points drawn beyond the screen: few while at the end, so that the chat opens quickly. */
const DRAW_AHEAD = { atEnd: 40, scrolling: 500 };
const CONTEXT_ABOVE = 64;

const keyOf = (row: ChatRow): string => (isDivider(row) ? row.key : row.clientId);
const seqOf = (row: ChatRow): number => (isDivider(row) ? Infinity : (row.seq ?? Infinity));
const typeOf = (row: ChatRow): string => (isDivider(row) ? 'divider' : row.attachment ? 'file' : 'text');

/** Opens at the newest message, or at the one jumped to. Each jump needs a new `key`. */
export function MessageList({
  thread,
  messages,
  unsent,
  unread,
  choice,
  covered,
  ref,
}: MessageListProps): ReactElement {
  const { shown, older, newer, place, jumpTo } = messages;
  const { openMenu, toggle, selection } = choice;
  const adminId = useSignedInAdmin().id;
  const list = useRef<FlashListRef<ChatRow>>(null);

  const reachesEnd = !newer.hasMore;
  const stored = useMemo(() => withDividers(shown, unread, adminId), [shown, unread, adminId]);
  const rows = useMemo(() => (reachesEnd ? [...stored, ...unsent] : stored), [stored, unsent, reachesEnd]);
  const opensAtEnd = place.seq === null;
  const {
    following: atNewest,
    onScroll,
    stayAtEnd,
    follow,
  } = useFollowing(opensAtEnd, reachesEnd, () =>
    list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
  );

  // Not `initialScrollIndex`, with which FlashList 2.0 leaves the later rows at their guessed places.
  const [placed, setPlaced] = useState(opensAtEnd);
  const goToPlace = async (): Promise<void> => {
    const view = list.current;
    if (opensAtEnd || !view) return;
    const index = rows.findIndex((row) => seqOf(row) === place.seq);
    await view.scrollToIndex({ index, viewOffset: -CONTEXT_ABOVE });
    // Content that fits the screen never scrolls, so no scroll event would say that its end is in sight.
    if (view.getFirstItemOffset() + view.getChildContainerDimensions().height <= view.getWindowSize().height)
      follow();
    setPlaced(true);
  };

  // FlashList opens with the last message alone. A second render, before that is painted, fills the screen above it.
  const [laidOut, setLaidOut] = useState(false);
  const afterLayout = (): void => {
    setLaidOut(true);
    stayAtEnd();
  };

  useReadMark(thread, shown, atNewest && !covered);

  const latest = messages.latest.data ?? [];
  const [seenUpTo, setSeenUpTo] = useState(unbrokenUpTo(latest));
  if (atNewest && seenUpTo !== unbrokenUpTo(latest)) setSeenUpTo(unbrokenUpTo(latest));
  const arrivals = latest.filter(({ seq, authorId }) => seq > seenUpTo && authorId !== adminId).length;

  const newest = latest.at(-1);
  const cameLive = newest && unread && newest.seq > unread.lastSeq && newest.authorId !== adminId;
  useAnnouncement(cameLive ? `${newest.authorName}: ${newest.body}` : undefined);

  const showNewest = (): void => {
    if (!atNewest) void jumpTo(null);
  };
  useImperativeHandle(ref, () => ({ showNewest }));

  // The earliest message that has been on screen, which tells whether unread ones still lie above.
  const [earliestSeen, setEarliestSeen] = useState(Infinity);
  const unreadFrom = place.serial === 0 && unread?.unreadCount ? unread.lastReadSeq + 1 : Infinity;
  const noteViewable = ({ viewableItems }: { viewableItems: { item: ChatRow }[] }): void => {
    setEarliestSeen((earliest) => Math.min(earliest, ...viewableItems.map(({ item }) => seqOf(item))));
  };
  const unreadAbove = earliestSeen !== Infinity && unreadFrom < earliestSeen;

  return (
    <GestureHandlerRootView
      style={[styles.fill, covered && styles.covered]}
      aria-hidden={covered}
      onLayout={stayAtEnd}
    >
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={({ item }) =>
          isDivider(item) ? (
            <DividerRow divider={item} />
          ) : (
            <MessageRow
              entry={item}
              own={item.authorId === adminId}
              found={item.seq !== null && item.seq === place.seq}
              selected={selection?.has(item.clientId)}
              onMenu={openMenu}
              onToggle={toggle}
            />
          )
        }
        drawDistance={!laidOut ? 0 : atNewest ? DRAW_AHEAD.atEnd : DRAW_AHEAD.scrolling}
        onCommitLayoutEffect={laidOut ? undefined : afterLayout}
        onLoad={goToPlace}
        maintainVisibleContentPosition={{ startRenderingFromBottom: opensAtEnd }}
        onScroll={onScroll}
        onContentSizeChange={stayAtEnd}
        onViewableItemsChanged={noteViewable}
        onStartReached={placed ? older.load : undefined}
        onStartReachedThreshold={1}
        onEndReached={newer.load}
        ListHeaderComponent={<ListEdge edge={older} side="older" />}
        ListFooterComponent={reachesEnd ? null : <ListEdge edge={newer} side="newer" />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={styles.content}
        testID="thread"
      />
      {unread && unreadAbove && (
        <JumpButton to="unread" label={unreadLabel(unread)} onPress={() => void jumpTo(unreadFrom)} />
      )}
      {!atNewest && (
        <JumpButton to="newest" label={arrivals > 0 ? `${arrivals} new` : 'Newest'} onPress={showNewest} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Hidden, not unmounted: the scroll position stays, and the Tab key skips the list.
  covered: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
  content: { paddingBottom: space.xs },
});
