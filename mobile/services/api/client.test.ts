import { isServerReachable } from '@/services/realtime/connectivity';
import { readTokens } from '@/services/storage/tokens';
import { appStore } from '@/store/appStore';
import { httpStandIn, NO_REPLY, refusal } from '@/test/httpStandIn';
import { ASHA, signInAs, tokensFor } from '@/test/session';
import { waitFor } from '@testing-library/react-native';

import { apiGet, apiPath } from './client';

const session = () => appStore.getState().session;

/** Signs in with an access token that the server no longer takes. */
async function signInAndExpire() {
  const old = await signInAs();
  const renewed = tokensFor(ASHA);
  httpStandIn.on('GET /stores', ({ token }) =>
    token === renewed.accessToken ? 'stores' : refusal(401, 'unauthorized'),
  );
  return { old, renewed };
}

test('five requests that meet a 401 together share one refresh, and nobody is signed out', async () => {
  const { old, renewed } = await signInAndExpire();
  httpStandIn.on('POST /auth/refresh', () => renewed);

  const answers = await Promise.all(Array.from({ length: 5 }, () => apiGet('/stores')));

  expect(answers).toEqual(Array(5).fill('stores'));
  expect(httpStandIn.sent('POST /auth/refresh').map(({ body }) => body)).toEqual([
    { refreshToken: old.refreshToken },
  ]);
  expect(await readTokens()).toEqual(renewed);
  expect(session().admin).toEqual(ASHA);
});

test('a 401 that arrives after the refresh uses its token and does not refresh again', async () => {
  const { renewed } = await signInAndExpire();
  httpStandIn.on('POST /auth/refresh', () => renewed);
  httpStandIn.on('GET /units', async ({ token }) => {
    if (token === renewed.accessToken) return 'units';
    await apiGet('/stores');
    return refusal(401, 'unauthorized');
  });

  expect(await apiGet('/units')).toBe('units');
  expect(httpStandIn.sent('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['no reply', NO_REPLY, 'offline'],
  ['a server fault', refusal(500, 'internal'), 'fault'],
  ['a rate limit', refusal(429, 'too_fast'), 'refused'],
])('a refresh that meets %s keeps the sign-in', async (_, answer, kind) => {
  const { old } = await signInAndExpire();
  httpStandIn.on('POST /auth/refresh', () => answer);

  await expect(apiGet('/stores')).rejects.toMatchObject({ kind });

  expect(isServerReachable()).toBe(kind !== 'offline');
  expect(await readTokens()).toEqual(old);
  expect(session().admin).toEqual(ASHA);
});

test.each([
  [refusal(401, 'unauthorized'), 'expired'],
  [refusal(403, 'disabled'), 'disabled'],
])('a refused refresh signs out (%#)', async (answer, cause) => {
  await signInAndExpire();
  httpStandIn.on('POST /auth/refresh', () => answer);

  await expect(apiGet('/stores')).rejects.toMatchObject({ kind: 'refused' });

  await waitFor(() => expect(session()).toMatchObject({ admin: null, cause }));
  expect(await readTokens()).toBeNull();
});

test('a forbidden call does not sign out', async () => {
  const tokens = await signInAs();
  httpStandIn.on('GET /staff', () => refusal(403, 'forbidden', 'Only a super admin can do this'));

  await expect(apiGet('/staff')).rejects.toMatchObject({
    status: 403,
    message: 'Only a super admin can do this',
  });
  expect(await readTokens()).toEqual(tokens);
});

test('an id from a link cannot reach another route', () => {
  expect(apiPath`/quotations/${'../staff?x='}/open`).toBe('/quotations/..%2Fstaff%3Fx%3D/open');
});
