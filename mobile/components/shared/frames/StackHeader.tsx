import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { InnerHeader } from '@/components/ui/InnerHeader';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useOnline } from '@/hooks/device/useOnline';

interface StackHeaderProps extends Omit<ComponentProps<typeof InnerHeader>, 'onBack'> {
  /** What being offline means on this screen. */
  offlineDetail?: string;
}

/** The header of an inner screen: Back, which works after a deep link too, and the Offline banner. */
export function StackHeader({ offlineDetail, ...header }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <>
      <InnerHeader {...header} onBack={() => navigation.goBack()} />
      {!online && <OfflineBanner detail={offlineDetail} />}
    </>
  );
}
