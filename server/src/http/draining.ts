import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Node waits for every connection before a server closes, even a silent one. The returned function waits only for the
 * requests in hand, for at most `graceMs`, and then cuts all connections, WebSockets included.
 */
export function drainerOf(server: Server): (graceMs: number) => Promise<void> {
  const connections = new Set<Socket>();
  const requests = new EventEmitter();
  let inHand = 0;

  server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });
  server.on('request', (_request, response) => {
    inHand++;
    response.once('close', () => --inHand === 0 && requests.emit('finished'));
  });

  return async (graceMs) => {
    if (inHand > 0)
      await once(requests, 'finished', { signal: AbortSignal.timeout(graceMs) }).catch(() => {});
    // The port may still be closing.
    server.on('connection', (socket) => socket.destroy());
    for (const socket of connections) socket.destroy();
  };
}
