import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { color, radius, shadow, space } from '@/constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `rows` holds IconRows or ToggleRows, which bring their own spacing; `accent` is the green hero card. */
  variant?: keyof typeof looks;
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  /** A pressable card's name. Without it, screen readers read the card's text. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  variant = 'plain',
  onPress,
  accessibleName,
  style,
  ...rest
}: CardProps): ReactElement {
  const look = [styles.card, looks[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} aria-label={accessibleName} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const looks = StyleSheet.create({
  plain: { paddingVertical: space.card, gap: space.sm + 2 },
  rows: { paddingVertical: space.xs },
  accent: {
    paddingVertical: space.lg,
    gap: space.sm,
    backgroundColor: color.accent,
    borderColor: color.accent,
  },
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.card,
    backgroundColor: color.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.hairline,
    boxShadow: shadow.card,
  },
});
