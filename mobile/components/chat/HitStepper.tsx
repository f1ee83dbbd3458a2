import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { color, space } from '@/constants/theme';
import { useMessageSearch } from '@/hooks/chat/useMessageSearch';

export interface Hit {
  text: string;
  seq: number;
}

interface HitStepperProps {
  threadId: string;
  hit: Hit;
  onStep: (seq: number) => void;
  onShowList: () => void;
  onEnd: () => void;
}

/** Says which hit is on screen, and steps to its neighbours. */
export function HitStepper({ threadId, hit, onStep, onShowList, onEnd }: HitStepperProps): ReactElement {
  const found = useMessageSearch(threadId, hit.text);
  const seqs = found.items.map(({ seq }) => seq);
  const older = seqs.find((seq) => seq < hit.seq);
  const newer = seqs.filter((seq) => seq > hit.seq).at(-1);

  const needsMore =
    older === undefined && found.hasNextPage && !found.isFetching && !found.isFetchNextPageError;
  const loadMore = useEffectEvent(() => void found.fetchNextPage());
  useEffect(() => {
    if (needsMore) loadMore();
  }, [needsMore, seqs.length]);

  const number = seqs.indexOf(hit.seq) + 1;
  const position = number > 0 ? `${number} of ${seqs.length}${found.hasNextPage ? '+' : ''}` : 'All results';
  return (
    <View style={styles.bar}>
      <Touchable aria-label={`Show all results, ${position}`} onPress={onShowList} style={styles.summary}>
        <AppText variant="strong" numberOfLines={1}>
          “{hit.text}”
        </AppText>
        <AppText variant="meta" tone="muted" figures aria-live="polite">
          {position}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-up"
        label="Older match"
        disabled={!older}
        onPress={() => older && onStep(older)}
      />
      <IconButton
        icon="chevron-down"
        label="Newer match"
        disabled={!newer || number === 0}
        onPress={() => newer && onStep(newer)}
      />
      <IconButton icon="close" label="End search" onPress={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: color.card,
    borderBottomWidth: 1,
    borderBottomColor: color.hairline,
  },
  summary: { flex: 1, justifyContent: 'center', paddingLeft: space.card },
});
