import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { size } from '@/constants/theme';

export interface TouchableProps extends Pick<
  ViewProps,
  'style' | 'testID' | 'role' | `aria-${'label' | 'busy' | 'checked' | 'selected' | 'expanded'}`
> {
  onPress?: () => void;
  /** On a phone only. */
  onLongPress?: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The base of every control: a role, a thumb-sized target, and a visible press. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
