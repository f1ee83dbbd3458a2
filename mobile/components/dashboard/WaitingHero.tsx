import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { color, radius } from '@/constants/theme';
import { useNow } from '@/hooks/device/useClock';
import { useReviewQueue } from '@/hooks/quotations/useReviewQueue';
import { elapsedText } from '@/utils/instants';

export function WaitingHero({ count }: { count: number }): ReactElement {
  const { queue, busy, openNext } = useReviewQueue('dashboard');
  const now = useNow();

  const longest = queue?.waitingSince
    ? `Longest wait ${elapsedText(queue.waitingSince, now)} · Next is ${queue.next?.ref}`
    : ' ';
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
            busy={busy}
            onPress={() => void openNext()}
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
