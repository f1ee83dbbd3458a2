import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';

/** Guards a screen that a plain admin can still reach, by a link or by being demoted while it is open. */
export function SuperAdminsOnly({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  if (useIsSuperAdmin()) return children;
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <EmptyState icon="lock-closed-outline" message="Only a super admin can open this screen." />
    </ScrollScreen>
  );
}
