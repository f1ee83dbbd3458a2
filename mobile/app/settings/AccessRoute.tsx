import type { ReactElement } from 'react';

import { AccessCheck } from '@/components/company/AccessCheck';
import { SuperAdminsOnly } from '@/components/directory/staff/SuperAdminsOnly';

export function AccessRoute(): ReactElement {
  return (
    <SuperAdminsOnly title="Who has access">
      <AccessCheck />
    </SuperAdminsOnly>
  );
}
