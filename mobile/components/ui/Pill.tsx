import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, space, type Hue } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  hue?: Hue;
  icon?: IconName;
}

/** Fills the width of a column; put it in a Row to keep it to its label. */
export function Pill({ label, hue = 'grey', icon }: PillProps): ReactElement {
  const { ink, fill } = hues[hue];
  if (!icon) {
    return (
      <AppText variant="pill" style={[styles.pill, { color: ink, backgroundColor: fill }]}>
        {label}
      </AppText>
    );
  }
  return (
    <View style={[styles.pill, styles.withIcon, { backgroundColor: fill }]}>
      <Icon name={icon} size={12} color={ink} />
      <AppText variant="pill" style={{ color: ink }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: 20,
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
