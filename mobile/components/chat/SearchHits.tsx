import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { useMessageSearch, type FoundMessage } from '@/hooks/chat/useMessageSearch';
import { excerptAround } from '@/utils/excerpt';
import { dayAndTimeText } from '@/utils/instants';

import { MessageText } from './MessageText';

interface SearchHitsProps {
  /** Null searches every chat. */
  threadId: string | null;
  text: string;
  onChoose: (message: FoundMessage) => void;
}

export function SearchHits({ threadId, text, onChoose }: SearchHitsProps): ReactElement {
  const found = useMessageSearch(threadId, text);
  const count = `${found.items.length}${found.hasNextPage ? '+' : ''} found`;
  return (
    <PagedList
      items={found.items}
      source={found}
      keyOf={({ id }) => id}
      renderItem={(message) => <Hit message={message} text={text} onPress={() => onChoose(message)} />}
      underTabBar={threadId === null}
      summary={found.isPending ? 'Searching…' : found.isPaused ? `${count} on this device` : count}
      empty={{ icon: 'search-outline', message: 'Nothing matches. Try fewer letters or another word.' }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function Hit({
  message,
  text,
  onPress,
}: {
  message: FoundMessage;
  text: string;
  onPress: () => void;
}): ReactElement {
  const { body, attachment, authorName, createdAt, ref, partyName, customerLabel } = message;
  const excerpt = excerptAround(body, text) ?? excerptAround(attachment?.name ?? '', text) ?? body;
  return (
    <Card testID="search-hit" onPress={onPress} style={styles.hit}>
      {ref !== undefined && (
        <AppText variant="label" tone="accent" numberOfLines={2}>
          {[ref, partyName, customerLabel].filter(Boolean).join(' · ')}
        </AppText>
      )}
      <Row spread>
        <AppText variant="label" tone="secondary">
          {authorName}
        </AppText>
        <AppText variant="meta" tone="muted">
          {dayAndTimeText(createdAt)}
        </AppText>
      </Row>
      <MessageText text={excerpt} search={text} numberOfLines={3} />
    </Card>
  );
}

const styles = StyleSheet.create({ hit: { gap: space.xs, paddingVertical: space.md } });
