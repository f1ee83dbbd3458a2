import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { radius, shadow, space } from '@/constants/theme';
import type { MessageWindow } from '@/hooks/chat/useMessages';
import type { Reading, Sight } from '@/hooks/chat/useReading';
import { useOnline } from '@/hooks/device/useOnline';

import { unreadLabel } from './chatRows';

interface JumpButtonsProps {
  messages: MessageWindow;
  reading: Reading;
  sight: Sight | null;
}

/** Float over the list: at its top while unread messages lie above, and at its foot away from the newest. */
export function JumpButtons({
  messages: { following, jumpTo },
  reading,
  sight,
}: JumpButtonsProps): ReactElement {
  const online = useOnline();
  const { firstUnseen, newCount, markAllRead } = reading;
  const jump = (label: string, icon: 'arrow-up' | 'arrow-down', seq: number | null): ReactElement => (
    <Button
      label={label}
      accessibleName={`Go to ${label}`}
      icon={icon}
      compact
      onPress={() => void jumpTo(seq)}
      style={styles.floating}
    />
  );
  return (
    <>
      {sight && firstUnseen !== null && firstUnseen < sight.first && (
        <View style={[styles.corner, styles.top]}>
          {jump(unreadLabel(reading), 'arrow-up', firstUnseen)}
          {online && (
            <View style={styles.floating}>
              <IconButton
                icon="checkmark-done"
                label="Mark all as read"
                variant="round"
                onPress={markAllRead}
              />
            </View>
          )}
        </View>
      )}
      {!following && (
        <View style={[styles.corner, styles.foot]}>
          {jump(newCount > 0 ? `${newCount} new` : 'Newest', 'arrow-down', null)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  // Below the floating day.
  top: { top: space.xl + space.sm },
  foot: { bottom: space.sm },
  floating: { borderRadius: radius.round, boxShadow: shadow.floating },
});
