import type { ServerEvents } from '@rqa/domain/schemas/events';
import { useEffect, useEffectEvent } from 'react';

import { onServerEvent, type ServerPayload } from '@/services/realtime/socket';

export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerPayload<Name>) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => onServerEvent(name, (payload) => onEvent(payload)), [name]);
}
