import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';
import { size } from '@/constants/theme';
import { ignoringSecondTap } from './secondTap';

export interface TouchableProps extends Pick<
  ViewProps,
  'style' | 'testID' | 'role' | `aria-${'label' | 'busy' | 'checked' | 'selected' | 'expanded'}`
> {
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The base of every control: a role, a thumb-sized target, a visible press, and a guard against double taps. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps): ReactElement {
  // react-native-web answers the space bar only on buttons; radios, switches and tabs need it too.
  const needsSpaceBar = Platform.OS === 'web' && role !== 'button' && !rest.disabled;
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  };
  return (
    <Pressable
      role={role}
      onPress={onPress && ignoringSecondTap(onPress)}
      {...(needsSpaceBar && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
});
