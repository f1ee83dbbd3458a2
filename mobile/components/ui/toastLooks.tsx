import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { color, hues, radius, shadow, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ToastCardProps extends Pick<ToastConfigParams<unknown>, 'text1' | 'text2' | 'isVisible'> {
  icon: IconName;
  fill: string;
}

function ToastCard({ text1, text2, isVisible, icon, fill }: ToastCardProps): ReactElement {
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join('. ') : undefined);
  // The library leaves a hidden toast mounted, where screen readers would still find its text.
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <View style={[styles.toast, { backgroundColor: fill }]}>
          <Icon name={icon} size={20} color={color.inverse} />
          <View style={styles.words}>
            <AppText variant="strong" tone="inverse">
              {text1}
            </AppText>
            {text2 ? (
              <AppText variant="meta" tone="inverse">
                {text2}
              </AppText>
            ) : null}
          </View>
        </View>
      )}
    </View>
  );
}

/** The `config` of react-native-toast-message's root component. */
export const toastLooks: ToastConfig = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" fill={color.accentDark} />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" fill={hues.red.ink} />,
  info: (toast) => <ToastCard {...toast} icon="information-circle" fill={color.bar} />,
};

const styles = StyleSheet.create({
  region: { maxWidth: '92%', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
  words: { flexShrink: 1 },
});
