import type { ReactElement } from 'react';

import { CompanySettings } from '@/components/company/CompanySettings';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

import { AlertSettings } from './AlertSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';
import { SignOutRow } from './SignOutRow';

export function AccountSettings(): ReactElement {
  const admin = useSignedInAdmin();
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <ProfileCard admin={admin} />
      <AlertSettings />
      <CompanySettings />
      <Card variant="rows">
        <SignOutRow />
      </Card>
      <Card variant="rows">
        <SignOutEverywhereRow />
      </Card>
    </ScrollScreen>
  );
}
