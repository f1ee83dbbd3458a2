import type { ReactElement } from 'react';

import { STORE_KIND } from '@/components/sites/siteKinds';
import { SiteList } from '@/components/sites/SiteList';

export function StoresRoute(): ReactElement {
  return <SiteList kind={STORE_KIND} />;
}
