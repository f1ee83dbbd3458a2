import type { ReactElement } from 'react';

import { CompanyOverview } from '@/components/dashboard/CompanyOverview';

export function DashboardRoute(): ReactElement {
  return <CompanyOverview />;
}
