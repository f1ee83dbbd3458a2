import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/config/network';

import { serverAddress } from '@/services/storage/serverAddress';

export interface LinkHandlers {
  onEvent(name: string, payload: unknown): void;
  onDrop(): void;
}

/** One live connection. Tests replace this module with an in-process emitter. */
export interface Link {
  ask(name: string, payload: unknown): Promise<unknown>;
  close(): void;
}

/** Resolves once connected. It never reconnects, so Socket.IO has no chance to buffer an emit. */
export async function openLink(token: string, { onEvent, onDrop }: LinkHandlers): Promise<Link> {
  const { io } = await import('socket.io-client');
  const socket = io(serverAddress(), {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  const close = (): void => void socket.off().offAny().disconnect();
  socket.onAny(onEvent);

  return new Promise((resolve, reject) => {
    const fail = (cause: unknown): void => {
      close();
      reject(cause);
    };
    socket.once('connect_error', fail).once('disconnect', fail);
    socket.once('connect', () => {
      socket.off('disconnect', fail).once('disconnect', onDrop);
      resolve({
        ask: (name, payload) => socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(name, payload),
        close,
      });
    });
  });
}
