import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server.ts';

/** Every route that a server in this test file has registered, whether or not its OpenAPI document shows it. */
export const registeredRoutes = new Set<string>();
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => void registeredRoutes.add(`${method} ${url}`));
});

async function castOf(server: Awaited<ReturnType<typeof startTestServer>>) {
  const superAdmin = await server.addAdmin('super_admin');
  const store = await server.addStore(superAdmin);

  const deactivated = await server.addAdmin('super_admin');
  const { updatedAt } = (await superAdmin.all('/staff')).find(({ id }) => id === deactivated.id);
  await superAdmin.patch(`/staff/${deactivated.id}`, { updatedAt, active: false });
  const revokedKey = await server.addKey(superAdmin, 'store', store.id);
  await superAdmin.post(`/keys/${revokedKey.keyId}/revoke`);

  return {
    nobody: server.anonymous,
    admin: await server.addAdmin(),
    superAdmin,
    deactivated,
    store,
    otherStore: await server.addStore(superAdmin),
    unit: await server.addUnit(superAdmin),
    replacedUnit: await server.addUnit(superAdmin),
    revokedKey,
  };
}

type Cast = Awaited<ReturnType<typeof castOf>>;
export type Who = keyof Cast;
export type World = Cast & { server: Awaited<ReturnType<typeof startTestServer>> };

/** A server with one caller of every kind. Filled in before the first test. */
export function withWorld(): World {
  const world = {} as World;
  const WEB_DIR = mkdtempSync(join(tmpdir(), 'rqa-web-'));
  beforeAll(async () => {
    writeFileSync(join(WEB_DIR, 'index.html'), '<p>The app</p>');
    world.server = await startTestServer({ WEB_DIR, DESK_DIR: WEB_DIR });
    Object.assign(world, await castOf(world.server));
  });
  afterAll(async () => {
    await world.server?.stop();
    rmSync(WEB_DIR, { recursive: true });
  });
  return world;
}
