import type { ReactElement } from 'react';

import { UNIT_KIND } from '@/components/sites/siteKinds';
import { SiteList } from '@/components/sites/SiteList';

export function UnitsRoute(): ReactElement {
  return <SiteList kind={UNIT_KIND} />;
}
