import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';

/** For a screen that a link can reach, or that is open when its admin is demoted. */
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
