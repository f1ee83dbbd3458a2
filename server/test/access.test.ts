import { describe, expect, test } from 'vitest';
import { forgetOldSignIns } from '../src/auth/sign-ins.ts';
import { SOCKET_EVENTS } from '../src/features.ts';
import {
  ACCESS_TABLE,
  EVERYONE,
  handedOver,
  targetOf,
  type AccessRow,
  type GoodRequest,
} from './support/access-table.ts';
import { say } from './support/chat.ts';
import type { Json } from './support/client.ts';
import { act } from './support/orders.ts';
import { submitted } from './support/quotations.ts';
import { registeredRoutes, withWorld, type Who } from './support/world.ts';

const world = withWorld();

async function outcomeOf(row: AccessRow, who: Who, { id, query, body }: GoodRequest): Promise<string> {
  const [method, path] = targetOf(row, id);
  if (method === 'EMIT') {
    return world[who].connect().then(
      async ({ socket }) => {
        const answer = await socket.emitWithAck(path, body).finally(() => socket.close());
        return answer.error?.code ?? 'allowed';
      },
      (refusal) => refusal.data.code,
    );
  }
  const preflight = { origin: 'http://localhost', 'access-control-request-method': 'POST' };
  const url = `${path}?${new URLSearchParams(query)}`;
  const reply = await world[who].send(method, url, method === 'GET' ? undefined : body, preflight);
  if (reply.status < 400) return 'allowed';
  const statuses: Json = { unauthenticated: 401, disabled: 403, forbidden: 403, not_found: 404 };
  return statuses[reply.body.code] === reply.status ? reply.body.code : JSON.stringify(reply);
}

function expectedOutcome({ allowed, hiddenFrom }: AccessRow, who: Who): string {
  if (allowed.includes(who)) return 'allowed';
  if (hiddenFrom?.includes(who)) return 'not_found';
  if (who === 'nobody' || who === 'revokedKey') return 'unauthenticated';
  return who === 'deactivated' ? 'disabled' : 'forbidden';
}

/** Every write adds a row to one of these. */
const rowCounts = () =>
  Promise.all(
    (['auditEvents', 'messages', 'files', 'readMarks'] as const).map((table) =>
      world.server.context.db
        .selectFrom(table)
        .select(({ fn }) => fn.countAll().as(table))
        .execute(),
    ),
  );

test('the table holds every route and socket event, and no other', () => {
  const events = SOCKET_EVENTS.map(({ name }) => `EMIT ${name}`);
  expect(new Set(ACCESS_TABLE.map(({ name }) => name))).toEqual(new Set([...registeredRoutes, ...events]));
});

test.each(ACCESS_TABLE.map((row) => [row.name, row.about, row] as const))(
  '%s %s',
  async (name, _about, row) => {
    const outcomes: Json = {};
    let request = await row.prepare(world);
    const before = await rowCounts();
    for (const who of EVERYONE) {
      if (!row.allowed.includes(who)) outcomes[who] = await outcomeOf(row, who, request);
    }
    expect(await rowCounts()).toEqual(before);

    for (const who of row.allowed) {
      outcomes[who] = await outcomeOf(row, who, request);
      if (/^(POST|PATCH|EMIT message)/.test(name) && who !== row.allowed.at(-1))
        request = await row.prepare(world);
    }
    expect(outcomes).toEqual(Object.fromEntries(EVERYONE.map((who) => [who, expectedOutcome(row, who)])));
  },
);

describe('what a caller is shown', () => {
  test("a partner's lists hold only its own, whatever filters it sends", async () => {
    const order = await handedOver(world);
    const [quotationId, orderId] = [order.quotationId, order.id];
    const found = async (who: Who) => {
      const query = `?limit=100&storeId=${world.store.id}&unitId=${world.unit.id}`;
      const lists = ['orders', 'threads', ...(/store/i.test(who) ? ['quotations'] : [])];
      const items = (
        await Promise.all(lists.map((list) => world[who].all(`/partner/${list}${query}`)))
      ).flat();
      const ids = [quotationId, orderId, order.threadId, order.unitThreadId, order.formerThreadId];
      return ids.filter((id) => items.some((item) => item.id === id));
    };
    expect(await found('store')).toEqual([quotationId, orderId, order.threadId]);
    expect(await found('otherStore')).toEqual([]);
    expect(await found('unit')).toEqual([orderId, order.unitThreadId]);
    expect(await found('replacedUnit')).toEqual([order.formerThreadId]);
  });

  test('an event reaches only those whom it concerns', async () => {
    const order = await handedOver(world);
    const callers: Who[] = ['admin', 'store', 'otherStore', 'unit', 'replacedUnit'];
    const listeners = await Promise.all(callers.map((who) => world[who].connect()));
    const joinAll = () =>
      Promise.all(
        listeners.map(({ socket }) => socket.emitWithAck('thread:join', { threadId: order.unitThreadId })),
      );
    await joinAll();
    await say(world.superAdmin, order.unitThreadId, 'For the unit');
    await act(
      world.superAdmin,
      await act(world.superAdmin, order, 'advance', { status: 'in_production' }),
      'dates',
      { promisedDate: '2099-12-30' },
    );
    // An acknowledgement arrives after anything sent to that socket before it.
    await joinAll();

    const hearing = (event: string, fits = (_payload: Json) => true) =>
      callers.filter((_who, index) => listeners[index]!.received(event).some(fits));
    expect(hearing('message:new')).toEqual(['admin', 'unit']);
    const activityIn = (id: string) => hearing('thread:activity', ({ threadId }) => threadId === id);
    expect(activityIn(order.unitThreadId)).toEqual(['admin', 'unit']);
    expect(activityIn(order.threadId)).toEqual(['admin', 'store']);
    expect(hearing('status:changed')).toEqual(['admin', 'store', 'unit']);
    expect(hearing('record:changed')).toEqual(['admin', 'store', 'unit']);
    expect(hearing('status:changed', ({ row }) => row)).toEqual(['admin']);
    expect(hearing('notification:new')).toEqual(['admin']);
    expect(hearing('notification:new', ({ adminId }) => adminId !== world.admin.id)).toEqual([]);
  });
});

describe('a live socket is cut', () => {
  async function edited(changes: object) {
    const caller = await world.server.addAdmin('super_admin');
    const { updatedAt } = (await world.superAdmin.all('/staff')).find(({ id }) => id === caller.id);
    return {
      caller,
      takeAway: () => world.superAdmin.patch(`/staff/${caller.id}`, { updatedAt, ...changes }),
    };
  }
  async function revoked() {
    const caller = await world.server.addKey(world.superAdmin, 'store', world.store.id);
    return { caller, takeAway: () => world.superAdmin.post(`/keys/${caller.keyId}/revoke`) };
  }
  async function expired() {
    const caller = await world.server.addAdmin();
    const { context } = world.server;
    const takeAway = async () => {
      await context.db
        .updateTable('signIns')
        .set({ expiresAt: 0 })
        .where('adminId', '=', caller.id)
        .execute();
      await forgetOldSignIns(context);
    };
    return { caller, takeAway };
  }

  test.each([
    ['deactivation', () => edited({ active: false })],
    ['a change of role', () => edited({ role: 'admin' })],
    ['revocation of its key', revoked],
    ['the end of its sign-in', expired],
  ])('on %s, and hears nothing more', async (_cause, arrange) => {
    const { caller, takeAway } = await arrange();
    const { threadId } = await submitted(world);
    const { socket, received } = await caller.connect();
    await socket.emitWithAck('thread:join', { threadId });
    await takeAway();
    await say(world.admin, threadId, 'Afterwards');
    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
    expect(received('message:new')).toEqual([]);
  });
});
