import type { ReactElement } from 'react';

import { StaffList } from '@/components/staff/StaffList';
import { SuperAdminsOnly } from '@/components/staff/SuperAdminsOnly';

export function StaffRoute(): ReactElement {
  return (
    <SuperAdminsOnly title="Staff">
      <StaffList />
    </SuperAdminsOnly>
  );
}
