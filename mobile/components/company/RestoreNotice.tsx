import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** Stays until a super admin has confirmed who has access. Other admins never see it. */
export function RestoreNotice(): ReactElement | null {
  const navigation = useNavigation();
  if (!useSignedInAdmin().accessUnconfirmed) return null;
  return (
    <Notice
      kind="warning"
      title="Restored from a backup"
      message="Keys and admins that were shut out after the backup have access again."
      action={{ label: 'Check who has access', onPress: () => navigation.navigate('Access') }}
    />
  );
}
