import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Hub } from './hub.ts';

const CHANNEL = 'socket.io#/';
const WATCH_MS = 1000;
const PING_MS = 5000;
// PostgreSQL refuses a notification of 8,000 bytes, which the adapter's own threshold lets through.
const LARGEST_NOTIFICATION = 7500;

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
      const listener = new pg.Client(pool.options);
      listener.on('error', (err) => log.warn({ err }, 'Lost the connection for events from other servers'));
      try {
        await listener.connect();
        await listener.query(`listen "${CHANNEL}"`);
      } catch (error) {
        failed(error);
        throw error;
      }
      // A silent connection looks like one with no events. Ending it makes the adapter connect again.
      const ping = setInterval(() => listener.query('select').catch(() => listener.end()), PING_MS).unref();
      listener.once('end', () => clearInterval(ping));
      // By then the adapter has taken the connection over.
      setImmediate(() => {
        makeClientsCatchUp();
        listening();
      });
      return Object.assign(listener, { release: () => void listener.end() });
    };
    const connections = { connect, query: pool.query.bind(pool) } as unknown as pg.Pool;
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
