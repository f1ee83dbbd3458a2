import type { AlertSwitch } from '@rqa/domain/alerts';

import type { IconName } from '@/components/ui/Icon';

import type { Hue } from './theme';

export const ALERT_LOOKS: Record<AlertSwitch, { icon: IconName; hue: Hue }> = {
  new_quote: { icon: 'document-text-outline', hue: 'blue' },
  pending_approval: { icon: 'hourglass-outline', hue: 'amber' },
  order_confirmed: { icon: 'checkmark-done-outline', hue: 'green' },
  production: { icon: 'construct-outline', hue: 'sky' },
  dispatch: { icon: 'paper-plane-outline', hue: 'violet' },
  message: { icon: 'chatbubbles-outline', hue: 'accent' },
};
