import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '@/constants/theme';

/** Drawn, because react-native-web's Switch holds an input, and a control may not sit inside another. */
export function ToggleTrack({ on }: { on: boolean }): ReactElement {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: color.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: color.card },
});
