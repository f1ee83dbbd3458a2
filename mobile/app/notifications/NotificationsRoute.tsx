import type { ReactElement } from 'react';

import { Inbox } from '@/components/notifications/Inbox';

export function NotificationsRoute(): ReactElement {
  return <Inbox />;
}
