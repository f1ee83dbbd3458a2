import { act, waitFor } from '@testing-library/react-native';

import { apiPost } from '@/services/api/client';
import { httpStandIn, NO_REPLY, refusal } from '@/test/httpStandIn';
import { renderHookSignedIn } from '@/test/render';

import { useAction } from './useAction';

const ROUTE = 'POST /approve';
const keysSent = () => httpStandIn.sent(ROUTE).map(({ key }) => key);

async function actionAnswered(...answers: unknown[]) {
  httpStandIn.on(ROUTE, () => answers.shift());
  const { result } = await renderHookSignedIn(() =>
    useAction({ send: (body: object, key) => apiPost('/approve', body, key) }),
  );
  return { result, run: (body: object) => act(() => result.current.run(body)) };
}

test('a lost reply is retried with the same key', async () => {
  const { run } = await actionAnswered(NO_REPLY, 'approved');

  expect(await run({ updatedAt: 1 })).toEqual({ ok: true, answer: 'approved' });
  expect(keysSent()).toEqual([expect.any(String), keysSent()[0]]);
});

test('a manual retry keeps the key; another input, or a repeat after success, gets a new one', async () => {
  const fault = refusal(500, 'internal');
  const { run } = await actionAnswered(fault, fault, 'done', 'done');

  for (const updatedAt of [1, 1, 2, 2]) await run({ updatedAt });

  const [first, retry, ...others] = keysSent();
  expect(retry).toBe(first);
  expect(new Set([first, ...others]).size).toBe(3);
});

test('a double tap sends once', async () => {
  const { result } = await actionAnswered('approved');

  await act(() => Promise.all([result.current.run({ updatedAt: 1 }), result.current.run({ updatedAt: 1 })]));

  expect(keysSent()).toHaveLength(1);
});

test('a 409 is a conflict and is not retried', async () => {
  const { result, run } = await actionAnswered(refusal(409, 'stale'));

  await run({ updatedAt: 1 });

  await waitFor(() => expect(result.current.conflict).toBe(true));
  expect(result.current.failure?.message).toBe('Changed by someone else — reload');
  expect(keysSent()).toHaveLength(1);
});

test('with no connection it fails, and is not left waiting to be sent later', async () => {
  const { result, run } = await actionAnswered('approved');
  httpStandIn.reachable = false;

  expect(await run({ updatedAt: 1 })).toMatchObject({ ok: false, failure: { kind: 'offline' } });
  await waitFor(() => expect(result.current).toMatchObject({ busy: false, unavailable: true }));
});
