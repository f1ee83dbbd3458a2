import { waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { reportReachable } from '@/services/realtime/connectivity';
import { isSocketConnected } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import { changesWritten } from '@/store/persistence';
import { signOut } from '@/store/sessionLifecycle';
import { serveThread } from '@/test/chatStandIn';
import { httpStandIn, NO_REPLY, refusal } from '@/test/httpStandIn';
import { ASHA, setReachable, signInAs, tokensFor } from '@/test/session';
import { socketStandIn } from '@/test/socketStandIn';

import { startSending } from './outboxSender';
import { queueMessage, retryMessage, withdrawMessage } from './useOutbox';

jest.mock('@/config/network', () => ({ ...jest.requireActual('@/config/network'), backoffMs: () => 1 }));
jest.mock('@/services/storage/storedFiles', () => ({
  readLocalFile: async ({ id }: { id: string }) => (id === 'gone' ? null : 'bytes'),
  deleteLocalFile: async () => {},
}));

const POST = 'POST /threads/t1/messages';
const file = { id: 'f1', name: 'rates.pdf', mime: 'application/pdf', sizeBytes: 5 };
const outbox = () => Object.values(appStore.getState().outbox);
const emptied = () => waitFor(() => expect(outbox()).toEqual([]));
const refuseSocket = () => socketStandIn.on('message:send', () => ({ error: { code: 'no', message: 'No' } }));

let server: ReturnType<typeof serveThread>;
let stopSending: () => void;

beforeEach(async () => {
  server = serveThread();
  await signInAs();
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  stopSending = startSending();
});
afterEach(() => stopSending());

test('through lost acknowledgements and replies, each message is stored once and in order', async () => {
  let tries = 0;
  let replies = 0;
  socketStandIn.on('message:send', (sent) => {
    if (++tries % 2) server.accept(sent);
    throw new Error('lost');
  });
  httpStandIn.on(POST, ({ body }) => {
    const stored = server.accept(body);
    return ++replies % 3 ? NO_REPLY : stored;
  });
  const bodies = ['a', 'b', 'b', 'c', 'd'];
  bodies.forEach((body) => queueMessage('t1', body, null));
  await emptied();
  expect(server.bodies()).toEqual(bodies);
});

test('the order holds when the clock is set back between two messages', async () => {
  await setReachable(false);
  queueMessage('t1', 'first', null);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
  queueMessage('t1', 'second', null);
  clock.mockRestore();
  await setReachable(true);
  await emptied();
  expect(server.bodies()).toEqual(['first', 'second']);
});

test('an expired token is renewed, and the message goes out', async () => {
  const renewed = tokensFor(ASHA);
  refuseSocket();
  httpStandIn.on('POST /auth/refresh', () => renewed);
  httpStandIn.on(POST, ({ token, body }) =>
    token === renewed.accessToken ? server.accept(body) : refusal(401, 'expired'),
  );
  queueMessage('t1', 'Still here', null);
  await emptied();
  expect(server.bodies()).toEqual(['Still here']);
});

test("a forced sign-out keeps the message for its author, and never sends it in another's name", async () => {
  await setReachable(false);
  queueMessage('t1', 'Mine', null);
  await changesWritten();
  await signOut('expired');
  await setReachable(true);

  await signInAs({ ...ASHA, id: 'admin-ravi' });
  expect(outbox()).toEqual([]);
  await signOut('expired');
  expect(server.bodies()).toEqual([]);

  await signInAs();
  await waitFor(() => expect(server.bodies()).toEqual(['Mine']));
});

test('a rate limit is waited out; a server that keeps failing sets one message aside until Retry', async () => {
  refuseSocket();
  let limited = 8;
  httpStandIn.on(POST, ({ body }) => {
    if (limited-- > 0) return refusal(429, 'too_fast');
    return body.body === 'cursed' ? refusal(500, 'fault', 'Something broke') : server.accept(body);
  });
  for (const body of ['patient', 'cursed', 'next']) queueMessage('t1', body, null);
  await waitFor(() => expect(outbox()).toMatchObject([{ body: 'cursed', refusal: 'Something broke' }]));

  socketStandIn.on('message:send', server.accept);
  retryMessage(outbox()[0]!.clientId);
  await emptied();
  expect(server.bodies()).toEqual(['patient', 'next', 'cursed']);
});

test('a file is uploaded once though its message needs several tries, and a lost file is reported', async () => {
  refuseSocket();
  let limited = 2;
  httpStandIn.on('POST /files', () => ({ url: '/files/f1' }));
  httpStandIn.on(POST, ({ body }) => (limited-- > 0 ? refusal(429, 'too_fast') : server.accept(body)));
  queueMessage('t1', 'Lost', { ...file, id: 'gone' });
  queueMessage('t1', 'Rates', file);

  await waitFor(() =>
    expect(outbox()).toMatchObject([{ refusal: 'rates.pdf is no longer on this device. Attach it again.' }]),
  );
  expect(server.messages).toMatchObject([{ body: 'Rates', attachmentUrl: '/files/f1' }]);
  expect(httpStandIn.sent('POST /files')).toHaveLength(1);
});

test('a slow upload does not hold up another thread', async () => {
  let finishUpload!: (answer: object) => void;
  httpStandIn.on('POST /files', () => new Promise((resolve) => (finishUpload = resolve)));
  queueMessage('t1', 'Large', file);
  queueMessage('t2', 'Quick', null);
  await waitFor(() => expect(server.bodies()).toEqual(['Quick']));
  finishUpload({ url: '/files/f1' });
  await emptied();
});

test('an upload that keeps being cut is waited out, and nothing overtakes it', async () => {
  let cuts = 12;
  httpStandIn.on('POST /files', () => {
    if (cuts-- === 0) return { url: '/files/f1' };
    setTimeout(() => reportReachable(true), 5);
    return NO_REPLY;
  });
  queueMessage('t1', 'Before', null);
  queueMessage('t1', 'Photo', file);
  queueMessage('t1', 'Like the photo above', null);
  await emptied();
  expect(server.bodies()).toEqual(['Before', 'Photo', 'Like the photo above']);
});

test('a message withdrawn during its upload is never sent, returns to the composer and holds up nothing', async () => {
  let finishUpload: ((answer: object) => void) | undefined;
  httpStandIn.on('POST /files', () => new Promise((resolve) => (finishUpload = resolve)));
  queueMessage('t1', 'Wrong photo', file);
  queueMessage('t1', 'Behind it', null);
  await waitFor(() => expect(finishUpload).toBeDefined());
  withdrawMessage(outbox()[0]!.clientId);
  finishUpload!({ url: '/files/f1' });
  await emptied();
  expect(server.bodies()).toEqual(['Behind it']);
  expect(appStore.getState().drafts).toMatchObject({ 'message:t1': 'Wrong photo', 'attachment:t1': file });
});

test('a message withdrawn while its answer is awaited is not sent again, and is not called unsent', async () => {
  const toast = jest.spyOn(Toast, 'show');
  socketStandIn.on('message:send', (sent) => {
    if (sent.body === 'Next') return server.accept(sent);
    withdrawMessage(sent.clientId);
    throw new Error('lost');
  });
  for (const body of ['Unsure', 'Next']) queueMessage('t1', body, null);
  await waitFor(() => expect(server.bodies()).toEqual(['Next']));
  expect(toast.mock.calls).toMatchObject([[{ text2: expect.stringContaining('may have arrived') }]]);
});

test('a database outage or a full disk is waited out, and the order holds', async () => {
  refuseSocket();
  const troubles = [
    ...Array(6).fill(refusal(503, 'unavailable')),
    ...Array(6).fill(refusal(507, 'disk_full')),
  ];
  httpStandIn.on(POST, ({ body }) => troubles.shift() ?? server.accept(body));
  for (const body of ['first', 'second']) queueMessage('t1', body, null);
  await emptied();
  expect(server.bodies()).toEqual(['first', 'second']);
});
