import type { ReactElement } from 'react';

import { STORE_KIND } from '@/components/directory/sites/siteKinds';
import { SiteList } from '@/components/directory/sites/SiteList';

export function StoresRoute(): ReactElement {
  return <SiteList kind={STORE_KIND} />;
}
