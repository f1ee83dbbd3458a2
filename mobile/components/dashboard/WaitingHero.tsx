import { useNavigation } from '@react-navigation/native';
import { UNDECIDED_STATUSES } from '@rqa/domain/quotation-flow';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { color, radius } from '@/constants/theme';
import { useNow } from '@/hooks/device/useClock';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { useOpenList } from '@/hooks/lists/useOpenList';
import { useReviewQueue } from '@/hooks/quotations/useReviewQueue';
import { NO_CHOICES } from '@/store/filters';
import { elapsedText } from '@/utils/instants';

export function WaitingHero({ count, storeId }: { count: number; storeId: string | null }): ReactElement {
  const navigation = useNavigation();
  const list = useListChoices('quotations');
  const openList = useOpenList();
  const { queue, latest } = useReviewQueue({ ...NO_CHOICES, storeId });
  const head = queue?.longestWaiting;
  const now = useNow();
  const [starting, setStarting] = useState(false);

  const start = async (): Promise<void> => {
    setStarting(true);
    const id = (await latest())?.nextId;
    setStarting(false);
    if (!navigation.isFocused()) return;
    if (!id) return openList('quotations', { storeId, statuses: UNDECIDED_STATUSES, sort: 'waiting' });
    // Next follows the list's filters, so they are made to cover what this card counts.
    list.replace({ storeId, sort: list.choices.sort });
    navigation.navigate('Quotation', { id });
  };

  const longest = head ? `Longest wait ${elapsedText(head.waitingSince, now)} · ${head.ref}` : ' ';
  return (
    <Card variant="accent" testID="waiting" style={styles.card}>
      <View style={styles.ring} />
      <AppText variant="strong" tone="inverseMuted">
        Waiting for a decision
      </AppText>
      <Row spread>
        <AppText variant="hero" tone="inverse" figures>
          {count.toLocaleString('en-IN')}
        </AppText>
        {count > 0 && (
          <Button
            label="Start review"
            icon="arrow-forward"
            variant="inverse"
            busy={starting}
            onPress={() => void start()}
          />
        )}
      </Row>
      <AppText variant="meta" tone="inverseMuted">
        {count > 0 ? longest : 'You are up to date.'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -56,
    right: -44,
    width: 176,
    height: 176,
    borderRadius: radius.round,
    borderWidth: 18,
    borderColor: color.inverse,
    opacity: 0.07,
    pointerEvents: 'none',
  },
});
