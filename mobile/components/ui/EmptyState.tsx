import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color={color.faint} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="title" align="center">
            {title}
          </AppText>
        ) : null}
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl, paddingVertical: 48 },
  words: { gap: space.xs, maxWidth: '100%' },
  action: { paddingHorizontal: space.xl },
});
