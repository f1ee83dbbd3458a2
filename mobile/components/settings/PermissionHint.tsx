import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAlertPermission } from '@/hooks/notifications/useAlerts';

const ON_WEB = Platform.OS === 'web';

export function PermissionHint(): ReactElement | null {
  const { permission, ask } = useAlertPermission();
  switch (permission) {
    case 'unasked':
      return (
        <Notice message="Alerts need your permission." action={{ label: 'Allow alerts', onPress: ask }} />
      );
    case 'denied':
      return (
        <Notice
          kind="warning"
          icon="notifications-off-outline"
          title="Notifications are turned off"
          message={`Allow them in your ${ON_WEB ? 'browser’s site' : 'phone’s'} settings to get alerts. The inbox still works.`}
          action={ON_WEB ? undefined : { label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      );
    case 'unsupported':
      return (
        <Notice
          icon="notifications-off-outline"
          message="This browser cannot show alerts. The inbox still works."
        />
      );
    default:
      return null;
  }
}
