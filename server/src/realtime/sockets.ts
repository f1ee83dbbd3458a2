import type { ClientEvents } from '@rqa/domain/schemas/events';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { identify, recheck } from '../auth/identify.ts';
import type { Caller } from '../core/caller.ts';
import { callAs, type Call, type Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { invalidFields, signInRequired, tooFast } from '../core/errors.ts';
import { answerFor, fieldsOfIssues } from '../http/error-answers.ts';
import { ROOMS, type CallerSocket } from './hub.ts';

type Handler = (call: Call, socket: CallerSocket) => Promise<unknown>;

/** An event that a client emits. It is acknowledged with what its handler returns, or with `{error}`. */
export interface SocketEvent {
  name: keyof ClientEvents;
  /** Validates the payload on arrival, so that only valid, bounded payloads are queued. */
  accept: (payload: unknown) => Handler;
}

/** Any admin or partner may emit it, so `handle` must check that the record is the caller's. */
export function socketEvent<Schema extends z.ZodType>(
  name: keyof ClientEvents,
  schema: Schema,
  handle: (call: Call, payload: z.output<Schema>, socket: CallerSocket) => Promise<unknown>,
): SocketEvent {
  return {
    name,
    accept: (payload) => {
      const parsed = schema.safeParse(payload);
      if (!parsed.success) throw invalidFields(fieldsOfIssues(parsed.error.issues));
      return (call, socket) => handle(call, parsed.data, socket);
    },
  };
}

function roomsOf(caller: Caller): string[] {
  const shared =
    caller.kind === 'admin' ? [ROOMS.admins, ROOMS.signIn(caller.signInId)] : [ROOMS.party(caller.partyId)];
  return [ROOMS.caller(caller.id), ...shared];
}

function eventLimiter({ now }: Context, perMinute: number): (caller: Caller) => void {
  const counts = new Map<string, number>();
  let windowStart = now();
  return ({ id }) => {
    if (now() - windowStart >= MINUTE) {
      counts.clear();
      windowStart = now();
    }
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    if (count > perMinute) throw tooFast(`More than ${perMinute} events in a minute. Try again shortly.`);
  };
}

export function serveSockets(
  context: Context,
  events: SocketEvent[],
  { rateLimit, log }: { rateLimit: number; log: FastifyBaseLogger },
): void {
  const countEvent = eventLimiter(context, rateLimit);

  context.hub.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      if (typeof token !== 'string') throw signInRequired();
      socket.data.caller = await identify(context, token);
      countEvent(socket.data.caller);
      next();
    } catch (error) {
      const { body } = answerFor(error, log);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  context.hub.on('connection', (socket) => {
    const { caller } = socket.data;
    void socket.join(roomsOf(caller));
    // Access may have been revoked during the handshake. Closing only the transport makes the
    // client try again, and be told why.
    recheck(context, caller).catch(() => socket.conn.close());

    // One event at a time, so that messages emitted back to back are stored in that order.
    let previous = Promise.resolve();
    for (const { name, accept } of events) {
      socket.on(name, (...args: unknown[]) => {
        const acknowledge =
          typeof args.at(-1) === 'function' ? (args.pop() as (answer: unknown) => void) : null;
        const refuse = (error: unknown): void => {
          const { body } = answerFor(error, log);
          acknowledge?.({ error: body });
        };
        try {
          countEvent(caller);
          const handle = accept(args[0]);
          previous = previous
            .then(async () => handle(callAs(context, await recheck(context, caller)), socket))
            .then((answer) => acknowledge?.(answer), refuse);
        } catch (error) {
          refuse(error);
        }
      });
    }
  });
}
