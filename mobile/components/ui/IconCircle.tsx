import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, radius, type Hue } from '@/constants/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconCircle({ icon, hue = 'accent', size = 36 }: IconCircleProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: hues[hue].fill }]}>
      <Icon name={icon} size={size / 2} color={hues[hue].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
