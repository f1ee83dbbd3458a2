import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { batchedPer } from '../core/batches.ts';
import type { Hub } from './hub.ts';

const CHANNEL = 'socket.io#/';
const WATCH_MS = 1000;
// PostgreSQL refuses a notification of 8,000 bytes, which the adapter's own threshold lets through.
const LARGEST_NOTIFICATION = 7500;
/** How the adapter sends each event. */
const NOTIFY = 'SELECT pg_notify($1, $2)';

/** Sends a change's events in one round trip. PostgreSQL merges identical ones. */
const notify = batchedPer(async (pool: pg.Pool, events: readonly string[]) => {
  await pool.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, events]);
  return events.map(() => undefined);
});

/**
 * Passes socket events between the servers on one PostgreSQL database. The adapter never repeats an event, so
 * whenever one may have been lost, the clients are made to reconnect, on which they catch up.
 *
 * Resolves, once this server is listening, to a function that disconnects it.
 */
export async function joinOtherServers(hub: Hub, pool: pg.Pool, log: FastifyBaseLogger): Promise<() => void> {
  const makeClientsCatchUp = (): void => hub.sockets.sockets.forEach((socket) => socket.conn.close());
  let eventLost = false;

  await new Promise<void>((listening, failed) => {
    // The adapter never gives a broken connection back, so it listens on one from outside the pool.
    const connect = async (): Promise<pg.Client> => {
      const listener = new pg.Client({ ...pool.options, keepAlive: true });
      listener.on('error', (err) => log.warn({ err }, 'Lost the connection for events from other servers'));
      try {
        await listener.connect();
        await listener.query(`listen "${CHANNEL}"`);
      } catch (error) {
        failed(error);
        throw error;
      }
      // By then the adapter has taken the connection over.
      setImmediate(() => {
        makeClientsCatchUp();
        listening();
      });
      return Object.assign(listener, { release: () => void listener.end() });
    };
    const query = (text: string, values?: string[]): Promise<unknown> =>
      text === NOTIFY && values?.[1] ? notify(pool, values[1]) : pool.query(text, values);
    const connections = { connect, query } as unknown as pg.Pool;
    const errorHandler = (): void => void (eventLost = true);
    hub.adapter(createAdapter(connections, { payloadThreshold: LARGEST_NOTIFICATION, errorHandler }));
  });

  hub.on('events:lost', makeClientsCatchUp);
  let servers = 1;
  const watch = setInterval(async () => {
    const serversBefore = servers;
    servers = await hub.sockets.adapter.serverCount();
    // A server that died may have committed a change without announcing it.
    if (eventLost || servers < serversBefore) makeClientsCatchUp();
    if (!eventLost) return;
    eventLost = false;
    log.warn('An event could not be passed between the servers; clients are catching up');
    hub.serverSideEmit('events:lost');
  }, WATCH_MS);

  return () => {
    clearInterval(watch);
    void hub.sockets.adapter.close();
  };
}
