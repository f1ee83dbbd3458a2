import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hues, radius, type Hue } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { PlainView } from './Plain';

interface IconCircleProps {
  icon: IconName;
  hue?: Hue;
  size?: number;
}

export function IconCircle({ icon, hue = 'accent', size = 36 }: IconCircleProps): ReactElement {
  return (
    <PlainView style={[styles.circle, { width: size, height: size, backgroundColor: hues[hue].fill }]}>
      <Icon name={icon} size={size / 2} color={hues[hue].ink} />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
