import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from './AppText';
import { GemMark } from './GemMark';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface BrandHeaderProps {
  /** Takes the wordmark's place. */
  title?: string;
  unread?: number;
  /** Without it there is no bell. */
  onBellPress?: () => void;
  /** Buttons before the bell. */
  actions?: ReactNode;
}

export function BrandHeader({
  title = 'Quotation Admin',
  unread,
  onBellPress,
  actions,
}: BrandHeaderProps): ReactElement {
  return (
    <HeaderBar
      right={
        <>
          {actions}
          {onBellPress && (
            <IconButton
              icon="notifications-outline"
              label="Notifications"
              variant="round"
              count={unread}
              onPress={onBellPress}
            />
          )}
        </>
      }
    >
      <View style={styles.brand}>
        <GemMark />
        <AppText variant="barTitle" heading={1}>
          {title}
        </AppText>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
});
