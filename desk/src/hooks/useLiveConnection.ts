import type { ClientEvents, ServerEvents } from '@rqa/domain/schemas/events';
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';

import { currentKey } from '../api/key.ts';
import { PROFILE_PATH, refresh } from '../api/queries.ts';

const RECONNECT_MS = 3000;

/** Keeps what is on screen current, and says whether the connection is down. */
export function useLiveConnection(): { down: boolean } {
  const [down, setDown] = useState(false);

  useEffect(() => {
    const socket: Socket<ServerEvents, ClientEvents> = io({
      transports: ['websocket'],
      auth: { token: currentKey() },
    });
    let timer: number | undefined;
    const onLost = (): void => {
      setDown(true);
      // Socket.IO gives up when the server turns it away, which may be a revoked key or only a busy moment.
      if (socket.active) return;
      refresh(PROFILE_PATH);
      timer = window.setTimeout(() => socket.connect(), RECONNECT_MS);
    };

    socket.on('connect', () => {
      setDown(false);
      // Events are not replayed, so everything is read again.
      refresh('/');
    });
    socket.on('disconnect', onLost).on('connect_error', onLost);
    for (const event of ['status:changed', 'record:changed'] as const) {
      socket.on(event, () => refresh('/partner/'));
    }
    socket.on('thread:activity', ({ threadId, subjectType }) => {
      // A message is all that a unit hears when its order moves to another.
      if (subjectType === 'order') refresh('/partner/orders');
      refresh('/partner/threads');
      refresh(`/threads/${threadId}`);
    });
    return () => {
      clearTimeout(timer);
      socket.off().close();
    };
  }, []);

  return { down };
}
