import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { size, space } from '@/constants/theme';
import type { ThreadEdge } from '@/hooks/chat/useMessages';
import { useOnline } from '@/hooks/device/useOnline';

/** The row above or below the loaded messages. Its height is constant, so that the messages never shift. */
export function ListEdge({ edge, side }: { edge: ThreadEdge; side: 'older' | 'newer' }): ReactElement {
  const online = useOnline();
  const resume = useEffectEvent(() => edge.failure && edge.load());
  useEffect(() => {
    if (online) resume();
  }, [online]);

  const note = edge.hasMore ? `Go online for ${side} messages` : 'Kept with the record, never edited';
  return (
    <View style={styles.edge}>
      {edge.hasMore && online ? (
        <Button
          label={edge.failure ? 'Could not load more. Try again' : `Show ${side}`}
          variant="plain"
          compact
          busy={edge.loading}
          onPress={edge.load}
        />
      ) : (
        <AppText variant="meta" tone="muted" align="center">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
  },
});
