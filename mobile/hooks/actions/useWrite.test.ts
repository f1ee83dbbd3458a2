import { act, waitFor } from '@testing-library/react-native';

import { apiPost } from '@/services/api/client';
import { reportReachable } from '@/services/realtime/connectivity';
import { appStore } from '@/store/appStore';
import { signOut } from '@/store/sessionLifecycle';
import { httpStandIn, NO_REPLY, refusal } from '@/test/httpStandIn';
import { renderHookSignedIn } from '@/test/render';

import { useDraftHandle } from './useDraft';
import { useSettling } from './usePendingWrite';
import { useWrite } from './useWrite';

const WRITE = 'POST /orders/o1/instructions';
const SETTLE = 'POST /idempotency-keys/settle';
const order = { id: 'o1', updatedAt: 2 };
const draft = () => appStore.getState().drafts['instruction:o1'];

async function openForm() {
  const afterSaved = jest.fn();
  httpStandIn.on('GET /orders/o1', () => order);
  const { result, unmount } = await renderHookSignedIn(() => {
    useSettling();
    const form = useDraftHandle<string>('instruction', 'o1');
    const write = useWrite({
      subject: { type: 'order', id: 'o1', name: 'O-1' },
      label: 'Instruction',
      send: (body: object, key) => apiPost<typeof order>('/orders/o1/instructions', body, key),
      onSaved: () => undefined,
      form,
      afterSaved,
    });
    return { ...write, form };
  });
  const send = async (reply: unknown) => {
    httpStandIn.on(WRITE, () => reply);
    await act(async () => result.current.form.save('Size 12'));
    await act(() => result.current.submit({}));
  };
  return { result, unmount, afterSaved, send };
}

const settleAs = (outcome: string) => httpStandIn.on(SETTLE, () => ({ outcome, recordId: 'o1' }));

test('a lost reply is settled, never resent', async () => {
  settleAs('done');
  const { send, afterSaved, result } = await openForm();
  await send(NO_REPLY);

  await waitFor(() => expect(afterSaved).toHaveBeenCalledWith('o1'));
  expect(httpStandIn.sent(WRITE).map(({ key }) => key)).toEqual([httpStandIn.sent(SETTLE)[0].body.key]);
  expect([result.current.pending, draft()]).toEqual([undefined, undefined]);
});

test.each([
  ['never', NO_REPLY, { state: 'notSent' }],
  ['never', refusal(500, 'internal', 'It failed.'), { state: 'notSent', cause: 'It failed.' }],
  ['unknown', NO_REPLY, { state: 'unknown' }],
])('settled as %s, the draft stays and the next try has a new key (%#)', async (outcome, reply, pending) => {
  settleAs(outcome);
  const { send, result } = await openForm();
  await send(reply);
  await waitFor(() => expect(result.current).toMatchObject({ pending, disabled: false }));
  expect(draft()).toBe('Size 12');

  await send(order);
  expect(new Set(httpStandIn.sent(WRITE).map(({ key }) => key)).size).toBe(2);
  expect(result.current.pending).toBeUndefined();
});

test('an unconfirmed write holds back others, outlasts a sign-out, and spares what was typed since', async () => {
  httpStandIn.on(SETTLE, () => NO_REPLY);
  const first = await openForm();
  await first.send(NO_REPLY);
  await first.send(order);
  expect(httpStandIn.sent(WRITE)).toHaveLength(1);
  expect(first.result.current.pending?.state).toBe('unconfirmed');
  await act(async () => first.result.current.form.save('Size 13'));
  first.unmount();
  await signOut();

  settleAs('done');
  const second = await openForm();
  await waitFor(() => expect(second.afterSaved).toHaveBeenCalled(), { timeout: 10_000 });
  expect(draft()).toBe('Size 13');
});

test('a double tap sends once', async () => {
  httpStandIn.on(WRITE, () => order);
  const { result } = await openForm();
  await act(() => Promise.all([result.current.submit({}), result.current.submit({})]));
  expect(httpStandIn.sent(WRITE)).toHaveLength(1);
});

test('a 409 is a conflict, and needs no settling', async () => {
  const { send, result } = await openForm();
  await send(refusal(409, 'stale'));
  expect(result.current).toMatchObject({ problem: 'Changed by someone else — reload', pending: undefined });
  expect(httpStandIn.sent(SETTLE)).toEqual([]);
});

test('offline, nothing is sent or left waiting to be sent', async () => {
  const { send, result } = await openForm();
  httpStandIn.reachable = false;
  await act(async () => reportReachable(false));
  await send(order);
  expect(result.current).toMatchObject({ busy: false, disabled: true, pending: { state: 'notSent' } });
  expect(httpStandIn.sent(WRITE)).toEqual([]);
});
