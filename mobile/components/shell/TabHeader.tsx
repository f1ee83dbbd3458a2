import type { ComponentProps, ReactElement } from 'react';

import { BrandHeader } from '@/components/ui/BrandHeader';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useOnline } from '@/hooks/useOnline';

/** The header of a tab's screen, with the Offline banner under it. */
export function TabHeader(
  props: Pick<ComponentProps<typeof BrandHeader>, 'title' | 'actions'>,
): ReactElement {
  const online = useOnline();
  return (
    <>
      <BrandHeader {...props} />
      {!online && <OfflineBanner />}
    </>
  );
}
