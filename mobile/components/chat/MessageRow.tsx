import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { color, size, space } from '@/constants/theme';

import { Bubble, type BubbleProps } from './Bubble';
import type { ChatEntry } from './chatRows';
import { MenuTrigger } from './MenuTrigger';

interface MessageRowProps extends Omit<BubbleProps, 'onMenu'> {
  /** Undefined unless the admin is selecting. */
  selected: boolean | undefined;
  onMenu: (entry: ChatEntry) => void;
  onToggle: (entry: ChatEntry) => void;
}

export const MessageRow = memo(function MessageRow({
  selected,
  onMenu,
  onToggle,
  ...bubble
}: MessageRowProps): ReactElement {
  const { entry, own } = bubble;
  const side = own && styles.own;
  if (selected === undefined) {
    const openMenu = (): void => onMenu(entry);
    return (
      <View style={[styles.row, side]}>
        <MenuTrigger entry={entry} onMenu={openMenu}>
          <Bubble {...bubble} onMenu={openMenu} />
        </MenuTrigger>
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={() => onToggle(entry)}
      style={[styles.row, side, selected && styles.selected]}
    >
      <View style={styles.bubble}>
        <Bubble {...bubble} />
      </View>
      <View style={styles.tick}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? color.accent : color.inputBorder}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: 3,
  },
  own: { flexDirection: 'row-reverse' },
  selected: { backgroundColor: color.rule },
  bubble: { flexShrink: 1 },
  tick: { width: size.touch, alignItems: 'center' },
});
