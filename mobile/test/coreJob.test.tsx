// The whole app against the demo server, over React Native's own XMLHttpRequest and a real socket.
import './realNetwork';

import { join } from 'node:path';
import { cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppRoot } from '@/navigation/AppRoot';
import { freshAccessToken } from '@/services/api/renewal';
import { http } from '@/services/api/transport';
import { serverAddress } from '@/services/storage/serverAddress';
import { signOut } from '@/store/sessionLifecycle';

import { Program } from '../../server/test/support/program.ts';
import { acceptDay, hideKeyboard, markDay, showKeyboard } from './device';
import './quietCache';

jest.unmock('@/services/realtime/socketLink');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const EMAIL = 'owner@example.com';
let server: Program;

/** What the server holds, asked past the app's cache. */
async function ask(method: string, url: string, data?: object) {
  const headers = { authorization: `Bearer ${await freshAccessToken()}` };
  return (await http.request({ baseURL: serverAddress(), method, url, data, headers })).data;
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await showKeyboard();
  fireEvent.changeText(field, text);
}

/** Finds a waiting quotation in the list, as an admin would, and opens it. */
async function openUndecided() {
  const { id, ref } = (await ask('GET', '/quotations?status=submitted')).items[0];
  await press(/^Quotations/, 'tab');
  await type('Search quotations', ref);
  await press(new RegExp(ref));
  await hideKeyboard();
  return () => ask('GET', `/quotations/${id}`);
}

beforeAll(async () => {
  // The app answers the server and its own timers as it would on a phone, outside any `act`.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  const main = join(__dirname, '../../server/src/main.ts');
  server = new Program([process.execPath, '--import', 'tsx', main, 'demo'], {
    ADMIN_EMAIL: EMAIL,
    RATE_LIMIT: '1000000',
  });
  await server.address();
});

afterAll(() => server.end('SIGTERM'));

beforeEach(async () => {
  render(<AppRoot />);
  await type('Server address', await server.address());
  await type('Work e-mail', EMAIL);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', await server.nextCode(EMAIL));
  await press('Sign in');
  await screen.findByRole('tab', { name: /^Quotations/ });
  await hideKeyboard();
}, 180_000);

afterEach(async () => {
  cleanup();
  await signOut('expired');
});

test('an approval is stored', async () => {
  const stored = await openUndecided();
  await press('Approve');
  await press('Confirm approval');

  await screen.findByRole('button', { name: 'Done' });
  expect(await stored()).toMatchObject({ status: 'approved' });
});

test('a revision is stored, with its price, its date from the picker and its note', async () => {
  const stored = await openUndecided();
  await press('Revise');
  await type('Unit price, line 1', '2×0.50');
  await press(/^Requested date/);
  markDay(new Date(2099, 2, 31, 12));
  await acceptDay();
  await type('Note', 'Please quote in 18K.');
  await press('Send revision');
  await press('Send anyway');

  await screen.findByRole('button', { name: 'Done' });
  const revision = (await stored()).revisions.find(({ note }: any) => note === 'Please quote in 18K.');
  expect(revision).toMatchObject({ requestedDate: '2099-03-31' });
  expect(revision.lines[0].unitPrice).toBe('1.00');
});

test('a rejection needs a reason, and is stored with it', async () => {
  const stored = await openUndecided();
  await press('Reject');
  await press('Confirm rejection');
  await screen.findByText('Reason required');
  await type('Reason', 'Below cost');
  await press('Confirm rejection');

  await screen.findByRole('button', { name: 'Done' });
  expect(await stored()).toMatchObject({ status: 'rejected', rejectReason: 'Below cost' });
});

test('Copy hands over a stored message exactly', async () => {
  const body = '  ₹1,25,000.50\n\tપહોંચ 👍🏽 ';
  const stored = await openUndecided();
  await press(/^Chat/);
  await type('Message', body);
  await press('Send');
  const { threadId } = await stored();
  const message = await waitFor(async () => {
    const found = (await ask('GET', `/threads/${threadId}/messages`)).items.find(
      (one: any) => one.body === body,
    );
    expect(found).toBeDefined();
    return found;
  });

  fireGestureHandler(getByGestureTestId(`hold-${message.clientId}`));
  await press('Copy');

  expect(setStringAsync).toHaveBeenLastCalledWith(body);
});
