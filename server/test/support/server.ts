import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { AdminRole } from '@rqa/domain/roles';
import type { Socket } from 'socket.io-client';
import { afterAll, beforeAll } from 'vitest';
import { provisionAdmin } from '../../src/auth/admins.ts';
import { openContext, serve } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { Client } from './client.ts';
import { freshDatabase } from './database.ts';

type Environment = Record<string, string | undefined>;

/**
 * The real server on a free port. It gets a fresh database, unless `environment` is that of another test server,
 * which makes it a second server on the same data.
 */
export async function startTestServer(environment: Environment = {}) {
  const ownsData = !environment.DATA_DIR;
  const database = ownsData ? await freshDatabase() : null;
  const fullEnvironment = {
    PORT: '0',
    TIME_ZONE: 'Asia/Kolkata',
    RATE_LIMIT: '1000000',
    DATA_DIR: environment.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'rqa-test-')),
    DATABASE_URL: database?.url,
    ...environment,
  };
  const settings = readSettings(fullEnvironment);

  let clockOffset = 0;
  const now = () => Date.now() + clockOffset;
  const output: string[] = [];
  const print = (line: string) => {
    output.push(line);
    if (line.includes('The server failed')) console.error(line);
  };
  const context = await openContext(settings, { now, print });
  const running = await serve(context, settings, print);

  const sockets: Socket[] = [];
  const client = (token?: string) => new Client(running.url, token, sockets);
  const anonymous = client();
  let made = 0;

  const lastCode = (email: string) =>
    output.findLast((line) => line.startsWith(`Sign-in code for ${email}: `))!.slice(-6);

  async function signIn(email: string) {
    await anonymous.post('/auth/request-code', { email });
    const tokens = await anonymous.post('/auth/verify', { email, code: lastCode(email) });
    const admin = client(tokens.accessToken);
    const { id, name } = await admin.get('/me');
    return Object.assign(admin, {
      id: id as string,
      name: name as string,
      email,
      refreshToken: tokens.refreshToken as string,
    });
  }

  /** A new admin, signed in. */
  async function addAdmin(role: AdminRole = 'admin') {
    const email = `admin${++made}@example.com`;
    await provisionAdmin(context, { email, role, name: `Admin ${made}` });
    return signIn(email);
  }

  /** A client with a new key of this store or unit. */
  async function addKey(superAdmin: Client, kind: 'store' | 'unit', id: string, label = 'Counter') {
    const issued = await superAdmin.post(`/${kind}s/${id}/keys`, { label });
    return Object.assign(client(issued.key), { id, keyId: issued.id as string });
  }

  /** A new store, as a client with its key. */
  async function addStore(superAdmin: Client, fields: object = {}) {
    const code = `S${++made}`;
    const store = await superAdmin.post('/stores', { code, name: `Store ${made}`, city: 'Pune', ...fields });
    return addKey(superAdmin, 'store', store.id);
  }

  /** A new unit, as a client with its key. */
  async function addUnit(superAdmin: Client, fields: object = {}) {
    const named = { code: `U${++made}`, name: `Unit ${made}`, capabilities: ['jewellery', 'raw_stone'] };
    const unit = await superAdmin.post('/units', { ...named, ...fields });
    return addKey(superAdmin, 'unit', unit.id, 'Workshop');
  }

  return {
    url: running.url,
    app: running.app,
    context,
    environment: fullEnvironment as Environment,
    /** All that the server has printed or logged. */
    output,
    anonymous,
    client,
    lastCode,
    signIn,
    addAdmin,
    addKey,
    addStore,
    addUnit,
    /** Moves the server's clock. Access tokens last ten minutes, so sign in again after a longer jump. */
    advanceClock: (milliseconds: number) => void (clockOffset += milliseconds),
    async stop() {
      for (const socket of sockets) socket.close();
      await running.stop();
      await database?.drop();
      if (ownsData) rmSync(settings.DATA_DIR, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAdmin = Awaited<ReturnType<TestServer['signIn']>>;
export type TestPartner = Awaited<ReturnType<TestServer['addKey']>>;

/** One server for a file or `describe`, with a signed-in super admin and a store. Filled in before its first test. */
export function withCompany(environment: Environment = {}) {
  const company = {} as { server: TestServer; admin: TestAdmin; store: TestPartner };
  beforeAll(async () => {
    company.server = await startTestServer(environment);
    company.admin = await company.server.addAdmin('super_admin');
    company.store = await company.server.addStore(company.admin);
  });
  afterAll(() => company.server?.stop());
  return company;
}
