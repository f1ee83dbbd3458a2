import { LIMITS } from '@rqa/domain/limits';
import type { Message } from '@rqa/domain/schemas/chat';
import { foldText } from '@rqa/domain/text';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { color, hues, radius, space } from '@/constants/theme';
import { useMessageSearch } from '@/hooks/chat/useMessageSearch';
import { dayAndTimeText } from '@/utils/instants';
import { excerptAround } from '@/utils/excerpt';

interface ThreadSearchProps {
  threadId: string;
  onChoose: (message: Message) => void;
}

/** Covers the thread, whose scroll position is unchanged. */
export function ThreadSearch(props: ThreadSearchProps): ReactElement {
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed.trim());
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <View style={styles.field}>
        <SearchField
          label="Search this chat"
          autoFocus
          maxLength={LIMITS.label}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {foldText(text) === '' ? (
        <EmptyState
          icon="search-outline"
          message="Find a word, a number or a file's name, anywhere in this chat."
        />
      ) : (
        <Matches {...props} text={text} />
      )}
    </View>
  );
}

function Matches({ threadId, text, onChoose }: ThreadSearchProps & { text: string }): ReactElement {
  const found = useMessageSearch(threadId, text);
  const count = `${found.items.length}${found.hasNextPage ? '+' : ''} found`;
  return (
    <PagedList
      items={found.items}
      source={found}
      keyOf={({ id }) => id}
      renderItem={(message) => <Match message={message} text={text} onPress={() => onChoose(message)} />}
      summary={found.isPending ? undefined : found.isPaused ? `${count} on this device` : count}
      empty={{ icon: 'search-outline', message: 'Nothing matches. Try fewer letters or another word.' }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function Match({
  message,
  text,
  onPress,
}: {
  message: Message;
  text: string;
  onPress: () => void;
}): ReactElement {
  const { body, attachment, authorName, createdAt } = message;
  const excerpt = excerptAround(body, text) ?? excerptAround(attachment?.name ?? '', text);
  return (
    <Touchable onPress={onPress} style={styles.match}>
      <Row spread>
        <AppText variant="label" tone="secondary">
          {authorName}
        </AppText>
        <AppText variant="meta" tone="muted">
          {dayAndTimeText(createdAt)}
        </AppText>
      </Row>
      <AppText numberOfLines={3}>
        {excerpt ? excerpt.before : body}
        <AppText variant="strong" style={styles.mark}>
          {excerpt?.match}
        </AppText>
        {excerpt?.after}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: color.page },
  field: { paddingHorizontal: space.gutter, paddingTop: space.gutter },
  match: {
    gap: space.xs,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.card,
  },
  mark: { backgroundColor: hues.amber.fill },
});
