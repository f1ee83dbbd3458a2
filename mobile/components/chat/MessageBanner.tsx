import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { column } from '@/components/ui/column';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { color, hues, radius, shadow, size, space } from '@/constants/theme';
import { useChatAlerts } from '@/hooks/chat/useChatAlerts';
import { useOpenChat } from '@/hooks/chat/useOpenChat';

const LOOKS = {
  arrived: { icon: 'chatbubble-ellipses', fill: color.bar },
  failed: { icon: 'alert-circle', fill: hues.red.ink },
} as const;
/** It lies under the header and far from the foot, so it covers neither Back nor a decision. */
const BELOW_HEADER = 60;

export function MessageBanner(): ReactElement {
  const { banner, dismiss } = useChatAlerts();
  const openChat = useOpenChat();
  const { top } = useSafeAreaInsets();
  useAnnouncement(banner ? `${banner.title}. ${banner.text}` : undefined);
  return (
    <View aria-live="polite" style={[styles.region, { top: top + BELOW_HEADER }]}>
      {banner && (
        <View
          testID="message-banner"
          style={[styles.banner, column, { backgroundColor: LOOKS[banner.kind].fill }]}
        >
          <Touchable onPress={() => openChat({ id: banner.threadId })} style={styles.message}>
            <Icon name={LOOKS[banner.kind].icon} size={20} color={color.inverse} />
            <View style={styles.words}>
              <AppText variant="label" tone="inverse" numberOfLines={2}>
                {banner.title}
              </AppText>
              <AppText tone="inverse" numberOfLines={2}>
                {banner.text}
              </AppText>
            </View>
          </Touchable>
          <Touchable aria-label="Dismiss" onPress={dismiss} style={styles.dismiss}>
            <Icon name="close" size={20} color={color.inverse} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'box-none' },
  banner: { flexDirection: 'row', borderRadius: radius.card, boxShadow: shadow.floating },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.card,
    paddingVertical: space.sm + 2,
  },
  words: { flex: 1, gap: space.xxs },
  dismiss: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
});
