import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { fetchFirstData } from '@/hooks/cache/firstData';
import { sendRevocations } from '@/services/api/revocations';
import { writeSavedProfile } from '@/services/storage/savedProfile';
import { chooseServerAddress } from '@/services/storage/serverAddress';
import { isSocketConnected } from '@/services/realtime/socket';
import { httpStandIn, NO_REPLY, refusal } from '@/test/httpStandIn';
import { ASHA, setReachable, signInAs, tokensFor } from '@/test/session';
import { socketStandIn } from '@/test/socketStandIn';

import { appStore } from './appStore';
import { draftDiscarded, draftSaved } from './drafts';
import { messageQueued, queuedMessageChanged } from './outbox';
import { changesWritten } from './persistence';
import { signInWith, signOut, startSession } from './sessionLifecycle';

const RAVI = { ...ASHA, id: 'admin-ravi', name: 'Ravi Shah' };
const state = () => appStore.getState();
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const connected = () => waitFor(() => expect(isSocketConnected()).toBe(true));

async function saveDraft(name: string, value: unknown) {
  appStore.dispatch(draftSaved({ name, value }));
  await changesWritten();
}

test.each([
  ['a new', null],
  ['a returning', RAVI],
])("what was fetched ahead for a sign-in that failed is not %s admin's", async (_kind, savedProfile) => {
  const stop = startSession(fetchFirstData);
  const list = () => JSON.stringify(queryClient.getQueryData(cacheKeys.quotations.list()));
  const listWith = (id: string) =>
    httpStandIn.on('GET /quotations', () => ({ items: [{ id }], nextCursor: null }));
  listWith('seen-by-asha');
  httpStandIn.on('GET /me', () => NO_REPLY);
  await expect(signInWith(tokensFor(ASHA))).rejects.toBeDefined();
  await waitFor(() => expect(list()).toContain('seen-by-asha'));

  listWith('seen-by-ravi');
  await writeSavedProfile(RAVI.id, savedProfile);
  await signInAs(RAVI);

  expect(state().session.admin?.id).toBe(RAVI.id);
  expect(list() ?? '').not.toContain('seen-by-asha');
  stop();
});

describe('tokens', () => {
  beforeEach(() => chooseServerAddress('https://one.example.com'));

  test('are in the secure store and nowhere else, until sign-out removes and revokes them', async () => {
    const tokens = await signInAs();
    expect(JSON.parse((await SecureStore.getItemAsync('rqa.tokens'))!)).toEqual(tokens);
    expect((await everythingStored()) + JSON.stringify(state())).not.toMatch(/refresh-|signature/);

    await signOut();

    expect(await SecureStore.getItemAsync('rqa.tokens')).toBeNull();
    await waitFor(() =>
      expect(httpStandIn.sent('POST /auth/sign-out')[0]?.body).toEqual({ refreshToken: tokens.refreshToken }),
    );
  });

  test('of an offline sign-out are revoked after a restart, and only at their own server', async () => {
    const { refreshToken } = await signInAs();
    await setReachable(false);
    await signOut();
    expect(await everythingStored()).not.toContain(refreshToken);
    httpStandIn.on('POST /auth/sign-out', () => ({}));
    await chooseServerAddress('https://two.example.com');
    await setReachable(true);
    await sendRevocations();
    expect(JSON.stringify(httpStandIn.sent('POST /auth/sign-out'))).not.toContain('two.example.com');
    expect(await everythingStored()).toContain('revocations');

    await chooseServerAddress('https://one.example.com');
    const stop = startSession(fetchFirstData);
    await waitFor(async () => expect(await everythingStored()).not.toContain('revocations'));
    expect(httpStandIn.sent('POST /auth/sign-out').at(-1)?.body).toEqual({ refreshToken });
    stop();
  });
});

describe('drafts', () => {
  test('outlast a forced sign-out and belong to one admin', async () => {
    await signInAs(ASHA);
    await saveDraft('message:t1', 'half a sent');
    await signOut('expired');

    await signInAs(RAVI);
    expect(state().drafts).toEqual({});
    await saveDraft('message:t1', 'from Ravi');
    await signOut();

    await signInAs(ASHA);
    expect(state().drafts).toEqual({ 'message:t1': 'half a sent' });
  });

  test('once discarded, stay so', async () => {
    await signInAs();
    await saveDraft('rejection:q1', 'Too low');
    appStore.dispatch(draftDiscarded('rejection:q1'));
    await changesWritten();

    expect(await everythingStored()).not.toContain('Too low');
  });

  test('of a newer format are neither read nor replaced, and a damaged one costs no other', async () => {
    await AsyncStorage.multiSet([
      [`rqa/${ASHA.id}/drafts/v2/message:t1`, '{"rich":true}'],
      [`rqa/${ASHA.id}/drafts/v1/message:t2`, '"cut sho'],
      [`rqa/${ASHA.id}/drafts/v1/message:t3`, '"whole"'],
    ]);
    await signInAs();
    expect(state().drafts).toEqual({ 'message:t3': 'whole' });

    await saveDraft('message:t1', 'plain');
    expect(await AsyncStorage.getItem(`rqa/${ASHA.id}/drafts/v2/message:t1`)).toBe('{"rich":true}');
  });
});

test('after a restore, a queued file that had been uploaded is uploaded again', async () => {
  await signInAs();
  const file = { id: 'local', name: 'a.pdf', mime: 'application/pdf', sizeBytes: 1 };
  appStore.dispatch(messageQueued({ clientId: 'm1', threadId: 't1', body: 'a.pdf', queuedAt: 1, file }));
  appStore.dispatch(queuedMessageChanged({ clientId: 'm1', attachmentUrl: '/files/lost' }));
  await signOut('restored');
  await changesWritten();
  await signInAs();
  expect(state().outbox.m1).toMatchObject({ file, attachmentUrl: null });
});

describe('the offline cache', () => {
  const savedCache = () =>
    waitFor(async () => {
      const text = await AsyncStorage.getItem(`rqa/${ASHA.id}/cache`);
      expect(text).not.toBeNull();
      return text!;
    });

  test("holds first pages and the latest details, within Android's limit for one entry", async () => {
    await signInAs();
    const pages = [{ items: ['first page'] }, { items: ['second page'] }];
    queryClient.setQueryData(
      cacheKeys.quotations.list(),
      { pages, pageParams: [null, 'next'] },
      { updatedAt: 1 },
    );
    for (let n = 1; n <= 200; n++) {
      const detail = { ref: `Q-${n}`, requirements: 'ર'.repeat(10_000) };
      queryClient.setQueryData(cacheKeys.quotations.detail(`q${n}`), detail, { updatedAt: 1 + n });
    }

    const text = await savedCache();

    expect(new Blob([text]).size).toBeLessThan(2_000_000);
    expect(text).toContain('first page');
    expect(text).not.toContain('second page');
    expect(text).toContain('"Q-200"');
    expect(text).not.toContain('"Q-1"');
  });

  test('is erased, with the profile, when the account is deactivated', async () => {
    await signInAs();
    queryClient.setQueryData(cacheKeys.quotations.detail('q1'), { ref: 'Q-1' });
    await Promise.all([savedCache(), connected()]);

    httpStandIn.on('GET /me', () => refusal(403, 'disabled'));
    socketStandIn.drop();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect(state().session).toMatchObject({ admin: null, cause: 'disabled' });
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('is not carried into a new sign-in, from memory or from disk', async () => {
    const key = cacheKeys.quotations.detail('q1');
    await signInAs(ASHA, tokensFor(ASHA, 600, 'before the restore'));
    queryClient.setQueryData(key, { ref: 'Q-1' });
    await waitFor(async () => expect(await savedCache()).toContain('Q-1'));
    const leftByKilledApp = await savedCache();

    await signInAs(ASHA, tokensFor(ASHA, 600, 'in another tab'));
    expect(queryClient.getQueryData(key)).toBeUndefined();

    await signOut('restored');
    await AsyncStorage.setItem(`rqa/${ASHA.id}/cache`, leftByKilledApp);
    await signInAs();
    expect(queryClient.getQueryData(key)).toBeUndefined();
  });

  test('is emptied by a change of role', async () => {
    await signInAs();
    await connected();
    queryClient.getQueryCache().build(queryClient, { queryKey: cacheKeys.staff.every }).setData(['everyone']);
    const demoted = { ...ASHA, role: 'admin' as const };
    httpStandIn.on('GET /me', () => demoted);
    httpStandIn.on('POST /auth/refresh', () => tokensFor(demoted));

    socketStandIn.drop();

    await waitFor(() => expect(state().session.admin?.role).toBe('admin'));
    expect(queryClient.getQueryData(cacheKeys.staff.every)).toBeUndefined();
  });
});

describe('the socket', () => {
  test('renews a token that is about to end before it connects', async () => {
    const renewed = tokensFor(ASHA);
    httpStandIn.on('POST /auth/refresh', () => renewed);
    await signInAs(ASHA, tokensFor(ASHA, 5));
    await connected();

    expect(socketStandIn.tokens).toEqual([renewed.accessToken]);
  });

  test('closes in an outage, and comes back by itself once the server answers', async () => {
    await signInAs();
    await connected();
    await setReachable(false);
    expect([state().connectivity.online, isSocketConnected()]).toEqual([false, false]);

    httpStandIn.reachable = true;

    await connected();
    expect(state().connectivity.online).toBe(true);
  });
});
