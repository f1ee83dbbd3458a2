import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { serverAddress } from '@/services/storage/serverAddress';

import { AlertSettings } from './AlertSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function AccountSettings(): ReactElement {
  const admin = useSignedInAdmin();
  return (
    <ScrollScreen header={<StackHeader title="Settings" />}>
      <ProfileCard admin={admin} />
      <AlertSettings />
      <SectionHeading title="Company" />
      <Card variant="rows">
        <IconRow icon="time-outline" hue="sky" label="Time zone" detail={admin.timeZone} />
        <IconRow icon="server-outline" hue="violet" label="Server" detail={serverAddress()} />
      </Card>
      <Card variant="rows">
        <SignOutRow />
      </Card>
    </ScrollScreen>
  );
}
