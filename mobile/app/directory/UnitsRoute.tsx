import type { ReactElement } from 'react';

import { UNIT_KIND } from '@/components/directory/sites/siteKinds';
import { SiteList } from '@/components/directory/sites/SiteList';

export function UnitsRoute(): ReactElement {
  return <SiteList kind={UNIT_KIND} />;
}
