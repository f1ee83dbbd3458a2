import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { color, space } from '@/constants/theme';

import type { Divider } from './chatRows';

export function DividerRow({ divider }: { divider: Divider }): ReactElement {
  const unread = divider.divides === 'unread';
  const rule = <View style={[styles.rule, unread && styles.unreadRule]} />;
  return (
    <View style={styles.row}>
      {rule}
      <AppText variant="caps" tone={unread ? 'reject' : 'muted'} heading={2} align="center">
        {divider.label}
      </AppText>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: color.rule },
  unreadRule: { backgroundColor: color.reject },
});
