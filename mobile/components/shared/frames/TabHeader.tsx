import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { BrandHeader } from '@/components/ui/BrandHeader';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useUnreadTotal } from '@/hooks/notifications/useInbox';
import { useOnline } from '@/hooks/device/useOnline';

/** The header of a tab's screen, with the bell, and the Offline banner under it. */
export function TabHeader(
  props: Pick<ComponentProps<typeof BrandHeader>, 'title' | 'actions'>,
): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadTotal();
  const online = useOnline();
  return (
    <>
      <BrandHeader {...props} unread={unread} onBellPress={() => navigation.navigate('Notifications')} />
      {!online && <OfflineBanner />}
    </>
  );
}
