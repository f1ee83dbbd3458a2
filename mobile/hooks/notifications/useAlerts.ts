import { ALERT_CATEGORIES } from '@rqa/domain/alerts';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  MAY_ASK_UNPROMPTED,
  onAlertTapped,
  readAlertPermission,
  withdrawAlerts,
  type AlertPermission,
  type DeviceAlert,
} from '@/services/device/deviceAlerts';
import { afterFirstScreen } from '@/services/device/firstScreen';
import { pushGateway } from '@/services/realtime/pushGateway';
import type { Unsubscribe } from '@/utils/signal';

import { useServerEvent } from '@/hooks/cache/useServerEvent';
import { useOpenChat } from '@/hooks/chat/useOpenChat';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { addToInbox, showSubjectRead, useOpenEntry } from './useInbox';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

/** For as long as the sign-in lasts: feeds the inbox, raises alerts, and opens the one that is tapped. */
export function useAlerts(): void {
  const adminId = useSignedInAdmin().id;
  const silenced = useAppSelector((state) => state.silenced);
  const openEntry = useOpenEntry();
  useServerEvent('notification:read', showSubjectRead);
  const openChat = useOpenChat();
  const onTap = useEffectEvent((alert: DeviceAlert) => {
    if (alert.adminId !== adminId) return;
    if ('threadId' in alert) openChat({ id: alert.threadId });
    else openEntry(alert);
  });

  useEffect(() => {
    pushGateway.setCategories(ALERT_CATEGORIES.filter((category) => !silenced[category]));
  }, [silenced]);

  useEffect(() => {
    const stops: Unsubscribe[] = [
      pushGateway.onReceive(addToInbox),
      afterFirstScreen(() => {
        if (MAY_ASK_UNPROMPTED) void pushGateway.register();
        stops.push(onAlertTapped((entry) => onTap(entry)));
      }),
    ];
    return () => {
      stops.forEach((stop) => stop());
      // Alerts name customers, so they are removed at sign-out.
      void withdrawAlerts();
    };
  }, [adminId]);
}

/** Null until known. It is read again on each return to the app, as from the device's settings. */
export function useAlertPermission(): { permission: AlertPermission | null; ask(): void } {
  const [permission, setPermission] = useState<AlertPermission | null>(null);
  const active = useAppActive();
  useEffect(() => {
    if (active) void readAlertPermission().then(setPermission);
  }, [active]);
  return { permission, ask: () => void pushGateway.register().then(setPermission) };
}
