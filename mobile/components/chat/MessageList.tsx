import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { color, radius, space } from '@/constants/theme';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import type { MessageWindow } from '@/hooks/chat/useMessages';
import type { Sight } from '@/hooks/chat/useReading';
import type { UnreadSpan } from '@/hooks/chat/useThread';
import { dayHeading } from '@/utils/instants';

import { AnchoredScrollView } from './AnchoredScrollView';
import { isDivider, withDividers, type ChatEntry, type ChatRow } from './chatRows';
import { DividerRow } from './DividerRow';
import { ListEdge } from './ListEdge';
import { MessageRow } from './MessageRow';
import type { MessageChoice } from './useMessageChoice';
import { useThreadScroll, type ScrollSight } from './useThreadScroll';

interface MessageListProps {
  messages: MessageWindow;
  unsent: ChatEntry[];
  unread: UnreadSpan | undefined;
  /** The text searched for, while stepping through its hits. */
  search: string | undefined;
  choice: MessageChoice;
  /** Whether the search results hide the list. */
  covered: boolean;
  sight: Sight | null;
  onSight: (sight: Sight | null) => void;
}

/** Pictures load only within this many messages of the screen. */
const PICTURES_AHEAD = 3;

const seqOf = (row: ChatRow | undefined): number | null => (!row || isDivider(row) ? null : row.seq);

/** Opens at the newest message, or at the one jumped to. Each jump needs a new `key`. */
export function MessageList(props: MessageListProps): ReactElement {
  const { messages, unsent, unread, search, choice, covered, sight, onSight } = props;
  const { shown, older, newer, place, setFollowing } = messages;
  const { openMenu, toggle, selection } = choice;
  const adminId = useSignedInAdmin().id;
  const hasEnd = !newer.hasMore;
  const rows = [...withDividers(shown, unread), ...(hasEnd ? unsent : [])];
  const [day, setDay] = useState<string | null>(null);

  const noteSight = ({ indexes, following, nearStart, nearEnd }: ScrollSight): void => {
    const onScreen = indexes.flatMap((index) => rows[index] ?? []);
    const seqs = onScreen.flatMap((row) => seqOf(row) ?? []);
    onSight(seqs.length > 0 ? { first: Math.min(...seqs), last: Math.max(...seqs) } : null);
    setFollowing(following);
    // The day floats over the list unless its own divider is at the top.
    const top = onScreen.find((row) => !isDivider(row) || row.divides === 'day');
    setDay(top && !isDivider(top) ? dayHeading(top.createdAt) : null);
    if (nearStart && !older.failure) older.load();
    if (nearEnd && !newer.failure) newer.load();
  };
  const target = place.seq === null ? null : rows.findIndex((row) => seqOf(row) === place.seq);
  const { props: scroll, markRef, placed } = useThreadScroll({ rows, target, hasEnd, onSight: noteSight });

  const isNear = (seq: number | null): boolean =>
    seq === null ||
    (sight !== null && seq >= sight.first - PICTURES_AHEAD && seq <= sight.last + PICTURES_AHEAD);

  return (
    <GestureHandlerRootView style={[styles.fill, covered && styles.covered]} aria-hidden={covered}>
      <AnchoredScrollView
        {...scroll}
        testID="thread"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        style={!placed && styles.unplaced}
        contentContainerStyle={styles.content}
      >
        <ListEdge edge={older} side="older" />
        {rows.map((row) =>
          isDivider(row) ? (
            <DividerRow key={row.key} divider={row} />
          ) : (
            <MessageRow
              key={row.clientId}
              entry={row}
              own={row.authorId === adminId}
              near={row.attachment !== null && isNear(row.seq)}
              search={search}
              markRef={search !== undefined && row.seq === place.seq ? markRef : undefined}
              selected={selection?.has(row.clientId)}
              onMenu={openMenu}
              onToggle={toggle}
            />
          ),
        )}
        {!hasEnd && <ListEdge edge={newer} side="newer" />}
      </AnchoredScrollView>
      {day && (
        <View style={styles.day}>
          <AppText testID="day-in-view" variant="caps" tone="secondary">
            {day}
          </AppText>
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Hidden, not unmounted: the scroll position stays, and the Tab key skips the list.
  covered: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
  // A phone scrolls a frame after it lays out. A browser does both before painting.
  unplaced: Platform.select({ web: {}, default: { opacity: 0 } }),
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: space.xs },
  day: {
    position: 'absolute',
    top: space.xs,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
