import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/constants/theme';
import { AppText } from './AppText';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <AppText variant="meta" tone="muted" figures>
        {label} {percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs },
  track: { height: 6, borderRadius: radius.round, backgroundColor: color.rule, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: color.accent },
});
