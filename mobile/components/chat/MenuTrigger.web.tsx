import { useState, type MouseEvent, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { size, space } from '@/constants/theme';
import { timeText } from '@/utils/instants';

import { LongPressArea } from './LongPressArea';
import type { MenuTriggerProps } from './MenuTrigger';

/** Besides the long press: a right click, and a button in the margin for a mouse, a keyboard or a screen reader. */
export function MenuTrigger({ entry, onMenu, children }: MenuTriggerProps): ReactElement {
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const onContextMenu = (event: MouseEvent<HTMLElement>): void => {
    // React also passes on the events of an image that was opened from this bubble.
    if (!event.currentTarget.contains(event.target as Node)) return;
    event.preventDefault();
    onMenu();
  };
  return (
    <div
      style={CONTENTS}
      onContextMenu={onContextMenu}
      onPointerEnter={({ pointerType }) => setHovered(pointerType === 'mouse')}
      onPointerLeave={() => setHovered(false)}
    >
      <LongPressArea gestureId={`hold-${entry.clientId}`} onHold={onMenu}>
        {children}
      </LongPressArea>
      <Pressable
        role="button"
        aria-label={`Actions: ${entry.authorName}, ${timeText(entry.createdAt)}`}
        aria-haspopup="dialog"
        onPress={onMenu}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.button}
      >
        {(hovered || focused) && <Icon name="ellipsis-horizontal" />}
      </Pressable>
      <View style={styles.filler} />
    </div>
  );
}

const CONTENTS = { display: 'contents' } as const;

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xl,
  },
  filler: { flex: 1 },
});
