import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnreadPill } from '@/components/shared/lists/UnreadPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import type { ChatSummary } from '@/hooks/chat/chatCache';
import { useOpenChat } from '@/hooks/chat/useOpenChat';
import { agoText } from '@/utils/instants';

import { AUDIENCE_LOOKS } from '@/components/chat/audienceLooks';
import { UnsentPill } from '@/components/chat/UnsentMarks';

export function ChatCard({ chat, now }: { chat: ChatSummary; now: number }): ReactElement {
  const openChat = useOpenChat();
  const { id, audience, partyName, ref, customerLabel, lastMessage, unreadCount } = chat;
  return (
    <Card testID="chat-row" onPress={() => openChat({ id })} style={styles.card}>
      <IconCircle {...AUDIENCE_LOOKS[audience]} />
      <View style={styles.words}>
        <Row spread>
          <AppText variant="cardTitle">{partyName}</AppText>
          <AppText variant="meta" tone="muted">
            {lastMessage && agoText(lastMessage.createdAt, now)}
          </AppText>
        </Row>
        <AppText variant="label" tone="secondary" numberOfLines={2}>
          <AppText variant="label" tone="accent">
            {ref}
          </AppText>
          {` · ${customerLabel}`}
        </AppText>
        <View style={styles.last}>
          <AppText tone={unreadCount > 0 ? 'text' : 'muted'} numberOfLines={2} style={styles.preview}>
            {lastMessage && `${lastMessage.authorName}: ${lastMessage.preview}`}
          </AppText>
          <UnsentPill threadIds={[id]} />
          <UnreadPill count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  last: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.xs },
  preview: { flexGrow: 1, flexBasis: 140 },
});
