import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius, size, space } from '@/constants/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const inks = {
  accent: 'inverse',
  approve: 'inverse',
  revise: 'inverse',
  reject: 'inverse',
  outline: 'secondary',
  plain: 'accent',
  plainDanger: 'reject',
  dashed: 'accent',
  inverse: 'accent',
} as const satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof inks;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** For a button inside a card or a row. */
  compact?: boolean;
  /** Where the label alone is ambiguous, such as "Remove" on each of several lines. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  icon,
  busy = false,
  disabled = false,
  compact,
  accessibleName,
  style,
  testID,
}: ButtonProps): ReactElement {
  const tone = disabled ? 'muted' : inks[variant];
  const bare = variant === 'plain' || variant === 'plainDanger';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibleName ?? label}
      testID={testID}
      style={[
        styles.button,
        (compact || bare) && styles.compact,
        looks[variant],
        disabled && !bare && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color[tone]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 16 : 18} color={color[tone]} />
      )}
      <AppText variant={compact ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const looks = StyleSheet.create({
  accent: { backgroundColor: color.accent },
  approve: { backgroundColor: color.approve },
  revise: { backgroundColor: color.revise },
  reject: { backgroundColor: color.reject },
  outline: { backgroundColor: color.card, borderColor: color.faint },
  plain: { paddingHorizontal: space.sm },
  plainDanger: { paddingHorizontal: space.sm },
  dashed: { backgroundColor: color.accentTint, borderColor: color.accent, borderStyle: 'dashed' },
  inverse: { backgroundColor: color.card },
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.touch },
  disabled: { backgroundColor: color.hairline, borderColor: color.hairline },
});
