import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { Client } from '../../../server/test/support/client.ts';
import { Program } from '../../../server/test/support/program.ts';
import { startPhone, type Phone } from './phone';
import { screensIn } from './screensTable';
import { isModal, textOf, within, type NativeView } from './views';

const EMAIL = 'owner@example.com';
const SERVER = join(import.meta.dirname, '../../../dist/server/main.js');

function bundleFor(platform: string) {
  const folder = process.env.EXPORT_DIR;
  if (!folder) throw new Error('Run this with `npm run check:bundles`, which exports the bundles first.');
  return join(
    folder,
    JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata[platform].bundle,
  );
}

const oneOfEach = (records: any[], key: string) => [
  ...new Map(records.map((one) => [one[key], one])).values(),
];

/** For a path with an `:id`, by its first part: a record of each kind that is drawn differently. */
const SAMPLES: Record<string, (api: Client) => Promise<{ id: string }[]>> = {
  quotations: async (api) => oneOfEach(await api.all('/quotations'), 'status'),
  orders: async (api) => oneOfEach(await api.all('/orders'), 'status'),
  threads: async (api) => (await api.get('/threads')).items.slice(0, 5),
  stores: async (api) => (await api.all('/stores')).slice(0, 1),
  units: async (api) => (await api.all('/units')).slice(0, 1),
};

async function pathsFor(pattern: string, api: Client) {
  if (!pattern.includes(':')) return [pattern];
  const samples = await SAMPLES[pattern.split('/')[0]!]?.(api);
  if (!samples?.length) throw new Error(`SAMPLES has no record for ${pattern}`);
  const paths = samples.map(({ id }) => pattern.replace(/:id\??/, id));
  return pattern.endsWith('?') ? [...paths, pattern.replace('/:id?', '')] : paths;
}

const isSpinner = ({ name, props }: NativeView) =>
  (props.role === 'progressbar' && props.accessibilityValue?.now === undefined) ||
  /ActivityIndicator|ProgressBar/.test(name);

describe.each(['android', 'ios'] as const)('the %s release', (platform) => {
  let server: Program;
  let api: Client;
  let phone: Phone;

  /** The screen on top of the stack, once it is the named one and has loaded. */
  const loaded = (name: string) =>
    phone.find(name, (all) => {
      const top = all.find((view) => view.name === 'RNSScreenStack')?.children.at(-1);
      const views = top ? within(top) : [];
      const shown = views.some(
        ({ props }) =>
          props.screenId?.startsWith(`${name}-`) ||
          (props.accessibilityState?.selected &&
            props.role === 'tab' &&
            props.accessibilityLabel.startsWith(name)),
      );
      return shown && phone.isIdle() && !views.some(isSpinner) && top;
    });

  async function open(name: string, path: string) {
    phone.openLink(`quotation-admin://app/${path}`);
    return textOf(await loaded(name));
  }

  async function openUndecided() {
    await open('Dashboard', '');
    const { id } = (await api.get('/quotations?status=submitted')).items[0];
    await open('Quotation', `quotations/${id}`);
    return () => api.get(`/quotations/${id}`);
  }

  beforeAll(async () => {
    server = new Program([process.execPath, SERVER, 'demo'], { ADMIN_EMAIL: EMAIL, RATE_LIMIT: '1000000' });
    api = new Client(await server.address(), (await server.signIn(EMAIL)).accessToken);
    phone = startPhone(platform, bundleFor(platform));
    await phone.type('Server address', api.url);
    await phone.type('Work e-mail', EMAIL);
    await phone.press('Send code');
    await phone.control('Code');
    await phone.type('Code', await server.nextCode(EMAIL));
    await phone.press('Sign in');
    await loaded('Dashboard');
  });

  afterAll(async () => {
    phone?.shutDown();
    await server.end('SIGTERM');
  });

  test.each([...screensIn('TAB_SCREENS'), ...screensIn('STACK_SCREENS')])(
    'draws $name',
    async ({ name, path }) => {
      for (const link of await pathsFor(path, api)) {
        // By way of another screen, so that the last record's is not taken for this one's.
        await (name === 'Settings' ? open('Dashboard', '') : open('Settings', 'settings'));
        const text = await open(name, link);
        expect(text).toMatch(/\w/);
        expect(text).not.toMatch(/Could not|undefined|NaN|\[object /);
      }
    },
  );

  test('approves', async () => {
    const stored = await openUndecided();
    await phone.press('Approve');
    await phone.press('Confirm approval');
    await expect.poll(stored).toMatchObject({ status: 'approved' });
    await loaded('Quotation');
  });

  test('revises', async () => {
    const stored = await openUndecided();
    await phone.press('Revise');
    await phone.type('Note', 'Please quote in 18K.');
    await phone.press('Send revision');
    await expect
      .poll(async () => (await stored()).revisions)
      .toContainEqual(expect.objectContaining({ note: 'Please quote in 18K.' }));
    await loaded('Quotation');
  });

  test('rejects', async () => {
    const stored = await openUndecided();
    await phone.press('Reject');
    await phone.type('Reason', 'Below cost');
    await phone.press('Confirm rejection');
    await expect.poll(stored).toMatchObject({ status: 'rejected', rejectReason: 'Below cost' });
    await loaded('Quotation');
  });

  test('copies a message, and a link in it', async () => {
    const body = 'Pay ₹1,25,000.50 at https://pay.example/q?id=42 ';
    const { id } = (await api.get('/threads')).items[0];
    await open('Chat', `threads/${id}`);
    await phone.type('Message', body);
    await phone.press('Send');

    for (const [control, copied] of [
      ['Copy', body],
      ['Copy https://pay.example/q?id=42', 'https://pay.example/q?id=42'],
    ] as const) {
      await phone.perform('more', 'pay.example');
      await phone.press(control);
      await expect.poll(() => phone.clipboard.text).toBe(copied);
      await phone.find('the chat alone', (all) => !all.some(isModal) && all[0]);
    }
  });
});
