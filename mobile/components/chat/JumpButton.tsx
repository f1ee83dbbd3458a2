import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { radius, shadow, space } from '@/constants/theme';

interface JumpButtonProps {
  to: 'unread' | 'newest';
  label: string;
  onPress: () => void;
}

/** Floats over the top of the list for unread messages, and over its foot for the newest. */
export function JumpButton({ to, label, onPress }: JumpButtonProps): ReactElement {
  const icon = to === 'unread' ? 'arrow-up' : 'arrow-down';
  return (
    <Button
      label={label}
      accessibleName={`Go to ${label}`}
      icon={icon}
      compact
      onPress={onPress}
      style={[styles.button, styles[to]]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.gutter,
    borderRadius: radius.round,
    boxShadow: shadow.floating,
  },
  unread: { top: space.sm },
  newest: { bottom: space.sm },
});
