import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';

/** A short piece of text after a small icon of the same tone. */
export function IconText({ icon, tone = 'muted', ...text }: AppTextProps & { icon: IconName }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color[tone]} />
      <AppText variant="meta" tone={tone} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 1, flexShrink: 1, maxWidth: '100%' },
});
