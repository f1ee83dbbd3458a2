import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { IconRow } from '@/components/ui/IconRow';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useIsSuperAdmin, useSignedInAdmin } from '@/hooks/auth/useSession';
import { COMPANY } from '@/hooks/company/useCompanySettings';
import { serverAddress } from '@/services/storage/serverAddress';

import { TimeZoneSheet } from './TimeZoneSheet';

export function CompanySettings(): ReactElement {
  const navigation = useNavigation();
  const { timeZone, accessUnconfirmed } = useSignedInAdmin();
  const isSuperAdmin = useIsSuperAdmin();
  const [choosingZone, setChoosingZone] = useState(false);
  return (
    <>
      <SectionHeading title="Company" />
      {!choosingZone && <PendingNotice id={COMPANY.id} />}
      <RowsCard>
        <IconRow
          icon="time-outline"
          hue="sky"
          label="Time zone"
          detail={timeZone}
          onPress={isSuperAdmin ? () => setChoosingZone(true) : undefined}
        />
        {isSuperAdmin && (
          <IconRow
            icon="key-outline"
            hue="amber"
            label="Who has access"
            detail={accessUnconfirmed ? 'Not confirmed since the restore' : 'Active admins and live keys'}
            onPress={() => navigation.navigate('Access')}
          />
        )}
        <IconRow icon="server-outline" hue="violet" label="Server" detail={serverAddress()} />
      </RowsCard>
      {choosingZone && <TimeZoneSheet onClose={() => setChoosingZone(false)} />}
    </>
  );
}
