import type { InboxEntry } from '@rqa/domain/schemas/overview';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { ALERT_LOOKS } from '@/constants/alertLooks';
import { color, radius, space } from '@/constants/theme';
import { useOpenEntry } from '@/hooks/notifications/useInbox';
import { timeText } from '@/utils/instants';

export function InboxRow({ entry }: { entry: InboxEntry }): ReactElement {
  const open = useOpenEntry();
  const { ref: reference, text, read, category } = entry;
  const time = timeText(entry.createdAt);
  return (
    <Card
      testID="inbox-row"
      accessibleName={`${read ? '' : 'Unread. '}${reference}, ${time}. ${text}`}
      onPress={() => open(entry)}
      style={styles.card}
    >
      <IconCircle {...ALERT_LOOKS[category]} />
      <View style={styles.words}>
        <Row spread>
          <AppText variant={read ? 'strong' : 'cardTitle'} tone={read ? 'secondary' : 'accent'}>
            {reference}
          </AppText>
          <Row>
            <AppText variant="meta" tone="muted" figures>
              {time}
            </AppText>
            {!read && <View style={styles.dot} />}
          </Row>
        </Row>
        <AppText tone={read ? 'muted' : 'text'}>{text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  dot: { width: 10, height: 10, borderRadius: radius.round, backgroundColor: color.accent },
});
