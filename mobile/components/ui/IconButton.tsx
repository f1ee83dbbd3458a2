import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { color, radius, size } from '@/constants/theme';
import type { Tone } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  tone?: Tone;
  count?: number;
  /** Follows the count in the button's name: "Chat, 2 unread". */
  countLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  count = 0,
  countLabel = 'unread',
  busy = false,
  disabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const ink = color[tone ?? (variant === 'accent' ? 'inverse' : 'secondary')];
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} ${countLabel}` : label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled || busy}
      testID={testID}
      style={[styles.button, looks[variant], disabled && styles.disabled]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} size={21} color={ink} />}
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const looks = StyleSheet.create({
  plain: { borderRadius: radius.round },
  round: { borderRadius: radius.round, backgroundColor: color.page },
  square: { borderRadius: radius.button, backgroundColor: color.page },
  outline: {
    borderRadius: radius.input,
    backgroundColor: color.card,
    borderWidth: 1,
    borderColor: color.inputBorder,
  },
  accent: { borderRadius: radius.round, backgroundColor: color.accent },
});

const styles = StyleSheet.create({
  button: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3 },
});
