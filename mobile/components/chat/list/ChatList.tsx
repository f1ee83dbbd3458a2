import { useScrollToTop } from '@react-navigation/native';
import { LIMITS } from '@rqa/domain/limits';
import { searchTerms } from '@rqa/domain/search';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/shared/frames/TabHeader';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollAnchoring } from '@/components/ui/useScrollAnchoring';
import { space } from '@/constants/theme';
import type { ChatSummary } from '@/hooks/chat/chatCache';
import { useChatList } from '@/hooks/chat/useChats';
import { useOpenChat } from '@/hooks/chat/useOpenChat';
import { useNow } from '@/hooks/device/useClock';

import { SearchHits } from '@/components/chat/SearchHits';
import { UnsentNotices } from '@/components/chat/UnsentMarks';
import { ChatCard } from './ChatCard';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
] as const;

export function ChatList(): ReactElement {
  const openChat = useOpenChat();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const text = useDeferredValue(typed.trim());
  return (
    <Screen header={<TabHeader title="Chats" />}>
      <View style={styles.field}>
        <SearchField
          label="Search all messages"
          maxLength={LIMITS.label}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {searchTerms(text).length > 0 ? (
        <SearchHits
          threadId={null}
          text={text}
          onChoose={({ threadId, seq }) => openChat({ id: threadId, seq, q: text })}
        />
      ) : (
        <Chats key={filter} filter={filter} onFilter={setFilter} />
      )}
    </Screen>
  );
}

type Filter = (typeof FILTERS)[number]['value'];

function Chats({ filter, onFilter }: { filter: Filter; onFilter: (filter: Filter) => void }): ReactElement {
  const chats = useChatList(filter === 'unread');
  const now = useNow();
  const list = useRef<FlashListRef<ChatSummary>>(null);
  const anchoring = useScrollAnchoring();
  useScrollToTop(list);
  return (
    <PagedList
      ref={list}
      testID="chats"
      items={chats.items}
      source={chats}
      // A chat that moves to the top gets a new key, so that the view does not follow it there.
      keyOf={({ id, lastSeq }) => `${id}/${lastSeq}`}
      renderItem={(chat) => <ChatCard chat={chat} now={now} />}
      underTabBar
      header={<UnsentNotices />}
      summary={<ChoiceChips label="Show" options={FILTERS} value={filter} onChange={onFilter} />}
      empty={
        filter === 'unread'
          ? {
              icon: 'checkmark-done-outline',
              message: 'Nothing unread.',
              action: { label: 'Show all chats', onPress: () => onFilter('all') },
            }
          : {
              icon: 'chatbubbles-outline',
              message: 'No messages yet. Start a chat from a quotation or an order.',
            }
      }
      {...anchoring}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: space.gutter, paddingTop: space.gutter } });
