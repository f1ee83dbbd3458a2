import { randomBytes } from 'node:crypto';
import { provisionAdmin } from '../../src/auth/admins.ts';
import { draft, say } from './chat.ts';
import type { Json } from './client.ts';
import { fileForm, upload } from './files.ts';
import { act, attach, confirmable, orderAt } from './orders.ts';
import { approved, closed, RING, submission, submitted, underReview } from './quotations.ts';
import type { Who, World } from './world.ts';

/** A request that succeeds for those who may make it. For a socket event, `body` is the payload. */
export interface GoodRequest {
  id?: string;
  query?: Record<string, string>;
  body?: Json;
}

/** Those in `hiddenFrom` get 404. The rest get 401 if they have no good token, and otherwise 403. */
interface Rule {
  allowed: Who[];
  hiddenFrom?: Who[];
}
type Prepare = (world: World) => Promise<GoodRequest> | GoodRequest;
export type AccessRow = Rule & { name: string; about: string; prepare: Prepare };

const ADMINS: Who[] = ['admin', 'superAdmin'];
const PARTNERS: Who[] = ['store', 'otherStore', 'unit', 'replacedUnit'];
export const WITHOUT_ACCESS: Who[] = ['nobody', 'deactivated', 'revokedKey'];
export const EVERYONE = [...ADMINS, ...PARTNERS, ...WITHOUT_ACCESS];

const anyone: Rule = { allowed: EVERYONE };
const admins: Rule = { allowed: ADMINS };
const superAdmins: Rule = { allowed: ['superAdmin'] };
const stores: Rule = { allowed: ['store', 'otherStore'] };
const itsStore: Rule = { allowed: ['store'], hiddenFrom: ['otherStore'] };
const anyCaller: Rule = { allowed: [...ADMINS, ...PARTNERS] };
const sharedWith = (partner: Who): Rule => ({
  allowed: [...ADMINS, partner],
  hiddenFrom: PARTNERS.filter((other) => other !== partner),
});

const row = (name: string, rule: Rule, prepare: Prepare = () => ({}), about = ''): AccessRow => ({
  name,
  about,
  prepare,
  ...rule,
});

const unique = () => randomBytes(5).toString('hex');
const newStore = () => ({ code: unique(), name: 'Store', city: 'Pune' });
const newUnit = () => ({ code: unique(), name: 'Unit', capabilities: ['jewellery'] });
const invitation = () => ({ email: `${unique()}@example.com`, name: 'Asha' });
const newEmail = async ({ server }: World) =>
  (await provisionAdmin(server.context, { ...invitation(), role: 'admin' })).email;
const refreshing: Prepare = async ({ server }) => ({
  body: { refreshToken: (await server.addAdmin()).refreshToken },
});

/** Acts on a new record, sending its `updatedAt` and these fields. */
const on =
  (make: (world: World) => Promise<Json>, fields: (world: World) => object = () => ({})): Prepare =>
  async (world) => {
    const { id, updatedAt } = await make(world);
    return { id, body: { updatedAt, ...fields(world) } };
  };
const reason = () => ({ reason: 'Too low' });
const lines = () => ({ lines: [{ ...RING, quantity: 2 }] });
const at = (stage: Parameters<typeof orderAt>[0]) => (world: World) => orderAt(stage, world);
const pendingDocument = async (world: World) => attach(world.store, (await submitted(world)).id);

async function revised(world: World) {
  const { id, updatedAt } = await underReview(world);
  return world.admin.post(`/quotations/${id}/revise`, { updatedAt, ...lines() });
}

/** An order that `unit` has taken over from `replacedUnit`. */
export async function handedOver(world: World) {
  const before = await orderAt('assigned', { ...world, unit: world.replacedUnit });
  const order = await act(world.admin, before, 'assign', {
    unitId: world.unit.id,
    productionDue: '2099-12-01',
  });
  return { ...order, formerThreadId: before.unitThreadId };
}

const THREADS: [string, Who, (world: World) => Promise<string>][] = [
  ["a quotation's thread", 'store', async (world) => (await submitted(world)).threadId],
  ["an order's store thread", 'store', async (world) => (await handedOver(world)).threadId],
  ["the unit's thread", 'unit', async (world) => (await handedOver(world)).unitThreadId],
  ["the replaced unit's thread", 'replacedUnit', async (world) => (await handedOver(world)).formerThreadId],
];

const threadRows = THREADS.flatMap(([about, partner, make]) => {
  const reading = sharedWith(partner);
  const writing = partner === 'replacedUnit' ? { ...reading, allowed: ADMINS } : reading;
  const byPath = (body?: () => object) => async (world: World) => ({ id: await make(world), body: body?.() });
  const byPayload = (body?: () => object) => async (world: World) => ({
    body: { threadId: await make(world), ...body?.() },
  });
  return [
    row('GET /threads/:id', reading, byPath(), about),
    row('GET /threads/:id/messages', reading, byPath(), about),
    row(
      'POST /threads/:id/messages',
      writing,
      byPath(() => draft('Hello')),
      about,
    ),
    row(
      'POST /threads/:id/read',
      admins,
      byPath(() => ({ seq: 1 })),
      about,
    ),
    row('EMIT thread:join', reading, byPayload(), about),
    row('EMIT thread:leave', anyCaller, byPayload(), about),
    row(
      'EMIT message:send',
      writing,
      byPayload(() => draft('Hello')),
      about,
    ),
  ];
});

const idOfFile = (url: string) => url.slice('/files/'.length);
async function fileSentToUnit(world: World) {
  const { url } = await upload(world.admin);
  await say(world.admin, (await handedOver(world)).unitThreadId, 'Drawing', { attachmentUrl: url });
  return { id: idOfFile(url) };
}

async function fileSharedWithUnit(world: World) {
  const order = await orderAt('assigned', { ...world, unit: world.replacedUnit });
  const [{ id, fileUrl }] = order.documents;
  await act(world.admin, order, 'assign', {
    unitId: world.unit.id,
    productionDue: '2099-12-01',
    documentIds: [id],
  });
  return { id: idOfFile(fileUrl) };
}

const fileRows = ['GET /files/:id', 'GET /files/:id/link'].flatMap((name) => [
  row(
    name,
    sharedWith('store'),
    async (world) => ({ id: idOfFile((await pendingDocument(world)).fileUrl) }),
    "a store's document",
  ),
  row(name, sharedWith('unit'), fileSentToUnit, 'a file sent to the unit'),
  row(
    name,
    { allowed: [...ADMINS, 'store', 'unit'], hiddenFrom: ['otherStore', 'replacedUnit'] },
    fileSharedWithUnit,
    "a store's document that is shared with the unit",
  ),
]);

const directoryRows = (['store', 'unit'] as const).flatMap((kind) => {
  const fresh = kind === 'store' ? newStore : newUnit;
  return [
    row(`GET /${kind}s`, admins),
    row(`POST /${kind}s`, admins, () => ({ body: fresh() })),
    row(
      `PATCH /${kind}s/:id`,
      admins,
      on(
        ({ admin }) => admin.post(`/${kind}s`, fresh()),
        () => ({ name: 'Renamed' }),
      ),
    ),
    row(`GET /${kind}s/:id/keys`, superAdmins, (world) => ({ id: world[kind].id })),
    row(`POST /${kind}s/:id/keys`, superAdmins, (world) => ({ id: world[kind].id, body: { label: 'Till' } })),
  ];
});

/** Who may use each route and socket event. It is written from the product's rules, never read from the server. */
export const ACCESS_TABLE: AccessRow[] = [
  ...[
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /desk',
    'GET /desk/*',
    'OPTIONS *',
    'GET /health',
    'GET /openapi.json',
  ].map((name) => row(name, anyone)),
  row('POST /auth/request-code', anyone, async (world) => ({ body: { email: await newEmail(world) } })),
  row('POST /auth/verify', anyone, async (world) => {
    const email = await newEmail(world);
    await world.nobody.post('/auth/request-code', { email });
    return { body: { email, code: world.server.lastCode(email) } };
  }),
  row('POST /auth/refresh', anyone, refreshing),
  row('POST /auth/sign-out', anyone, refreshing),

  ...[
    '/me',
    '/dashboard',
    '/audit',
    '/messages',
    '/quotations',
    '/quotations/counts',
    '/quotations/export',
    '/orders/export',
    '/quotations/queue',
    '/colleagues',
    '/orders',
    '/notifications',
    '/notifications/unread-count',
  ].map((path) => row(`GET ${path}`, admins)),
  row('POST /notifications/read-all', admins),
  row('POST /notifications/:id/read', { allowed: ['admin'], hiddenFrom: ['superAdmin'] }, async (world) => {
    await submitted(world);
    return { id: (await world.admin.get('/notifications')).items[0].id };
  }),

  ...directoryRows,
  row('POST /keys/:id/revoke', superAdmins, async ({ server, superAdmin, store }) => ({
    id: (await server.addKey(superAdmin, 'store', store.id)).keyId,
  })),
  row('GET /company/time-zone', superAdmins),
  row('POST /company/time-zone', superAdmins, () => ({ body: { timeZone: 'Asia/Kolkata' } })),
  row('GET /company/access', superAdmins),
  row('POST /company/access/confirm', superAdmins, () => ({ body: { restoredAt: null } })),
  row('GET /staff', superAdmins),
  row('POST /me/sign-out-elsewhere', admins),
  row(
    'POST /staff/:id/sign-out',
    superAdmins,
    on(({ superAdmin }) => superAdmin.post('/staff', invitation())),
  ),
  row('POST /staff', superAdmins, () => ({ body: invitation() })),
  row(
    'PATCH /staff/:id',
    superAdmins,
    on(
      ({ superAdmin }) => superAdmin.post('/staff', invitation()),
      () => ({ active: false }),
    ),
  ),

  row('GET /quotations/:id', admins, on(submitted)),
  row('GET /quotations/:id/revisions/:number', admins, on(submitted)),
  row('GET /quotations/:id/past-prices', admins, async (world) => {
    const quotation = await submitted(world);
    return { id: quotation.id, query: { lineKey: quotation.lines[0].key } };
  }),
  row('POST /quotations/:id/open', admins, on(submitted)),
  row('POST /quotations/:id/approve', admins, on(underReview)),
  row('POST /quotations/:id/revise', admins, on(underReview, lines)),
  row('POST /quotations/:id/reject', admins, on(underReview, reason)),
  row('POST /quotations/:id/close', admins, on(approved, reason)),
  row('POST /quotations/:id/reopen', admins, on(closed)),
  row('POST /quotations/:id/restart', admins, on(approved, reason)),
  row(
    'POST /quotations/:id/notes',
    admins,
    on(submitted, () => ({ text: 'Check the rate' })),
  ),
  row('POST /quotations/:id/confirm-order', admins, on(confirmable)),
  row('POST /documents/:id/verify', admins, on(pendingDocument)),
  row('POST /documents/:id/reject', admins, on(pendingDocument, reason)),

  row('GET /orders/:id', admins, on(at('assigned'))),
  row('GET /orders/:id/eligible-units', admins, on(at('confirmed'))),
  row(
    'POST /orders/:id/assign',
    admins,
    on(at('confirmed'), ({ unit }) => ({ unitId: unit.id, productionDue: '2099-12-01' })),
  ),
  row(
    'POST /orders/:id/dates',
    admins,
    on(at('assigned'), () => ({ productionDue: '2099-11-01' })),
  ),
  row(
    'POST /orders/:id/instructions',
    admins,
    on(at('assigned'), () => ({ text: 'Matt finish' })),
  ),
  row(
    'POST /orders/:id/advance',
    admins,
    on(at('assigned'), () => ({ status: 'in_production' })),
  ),
  row(
    'POST /orders/:id/dispatch',
    admins,
    on(at('ready'), () => ({ carrier: 'Sequel' })),
  ),
  row('POST /orders/:id/rework', admins, on(at('qc'), reason)),
  row(
    'POST /orders/:id/shipment',
    admins,
    on(at('dispatched'), () => ({ carrier: 'Sequel', trackingRef: 'SQ1' })),
  ),
  row('POST /orders/:id/complete', admins, on(at('dispatched'))),
  row('POST /orders/:id/cancel', admins, on(at('assigned'), reason)),

  row('GET /partner/quotations', stores),
  row('POST /partner/quotations', stores, () => ({ body: submission() })),
  row('GET /partner/quotations/:id', itsStore, on(submitted)),
  row('POST /partner/quotations/:id/resubmit', itsStore, on(revised, lines)),
  row('POST /partner/quotations/:id/documents', itsStore, async (world) => ({
    id: (await submitted(world)).id,
    body: { kind: 'other', fileUrl: (await upload(world.store)).url },
  })),
  row('GET /partner/orders', { allowed: PARTNERS }),
  row('GET /threads', admins),
  row('GET /threads/unread', admins),
  row('GET /partner/me', { allowed: PARTNERS }),
  row('GET /partner/threads', { allowed: PARTNERS }),
  row(
    'GET /partner/orders/:id',
    { allowed: ['store', 'unit'], hiddenFrom: ['otherStore', 'replacedUnit'] },
    on(handedOver),
  ),
  row(
    'POST /partner/orders/:id/updates',
    { allowed: ['unit'], hiddenFrom: ['replacedUnit'] },
    on(handedOver, () => ({ stage: 'in_production', percent: 10 })),
  ),
  row(
    'POST /partner/orders/:id/rework',
    { allowed: ['unit'], hiddenFrom: ['replacedUnit'] },
    on(at('qc'), reason),
  ),

  row('POST /idempotency-keys/settle', anyCaller, () => ({ body: { key: unique(), ageMs: 0 } })),
  ...threadRows,
  ...fileRows,
  row('POST /files', anyCaller, () => ({ body: fileForm() })),
  row('GET /files/:id/content', anyone, async ({ store }) => {
    const { url } = await upload(store);
    const link = new URL((await store.get(`${url}/link`)).url, store.url);
    return { id: idOfFile(url), query: Object.fromEntries(link.searchParams) };
  }),
];

/** The method (EMIT for a socket event), and the path with its id filled in, or the event's name. */
export function targetOf({ name }: AccessRow, id = ''): [method: string, path: string] {
  const [method, pattern] = name.split(' ') as [string, string];
  return [
    method,
    pattern
      .replace(/\/?\*/, '/quotations')
      .replace(':number', '1')
      .replace(':id', () => id),
  ];
}
