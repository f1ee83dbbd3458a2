import type { ReactElement } from 'react';

import { StaffList } from '@/components/directory/staff/StaffList';
import { SuperAdminsOnly } from '@/components/directory/staff/SuperAdminsOnly';

export function StaffRoute(): ReactElement {
  return (
    <SuperAdminsOnly title="Staff">
      <StaffList />
    </SuperAdminsOnly>
  );
}
