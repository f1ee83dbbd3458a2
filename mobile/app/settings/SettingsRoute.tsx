import type { ReactElement } from 'react';

import { AccountSettings } from '@/components/settings/AccountSettings';

export function SettingsRoute(): ReactElement {
  return <AccountSettings />;
}
