import type { ClientEvents, ServerEvents } from '@rqa/domain/schemas/events';
import { LIMITS } from '@rqa/domain/limits';
import { Server, type Socket } from 'socket.io';
import type { Caller } from '../core/caller.ts';

/** What the servers on one database tell each other. */
interface PeerEvents {
  'events:lost': () => void;
  'company:changed': () => void;
}

interface SocketData {
  caller: Caller;
}

export type Hub = Server<ClientEvents, ServerEvents, PeerEvents, SocketData>;
export type CallerSocket = Socket<ClientEvents, ServerEvents, PeerEvents, SocketData>;

export const ROOMS = {
  admins: 'admins',
  /** All sockets of one admin or one key. */
  caller: (id: string): string => `caller:${id}`,
  signIn: (id: string): string => `sign-in:${id}`,
  /** All keys of one store or unit. */
  party: (id: string): string => `party:${id}`,
  thread: (id: string): string => `thread:${id}`,
};

/** Until it is attached to an HTTP server, events sent through it go nowhere. */
export function createHub(): Hub {
  return new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketEventBytes,
  });
}

/** Closes every socket in the room, on every server. Call it after the commit that revoked the access. */
export function cutSockets(hub: Hub, room: string): void {
  hub.in(room).disconnectSockets(true);
}
