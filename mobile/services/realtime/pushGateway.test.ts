import type { InboxEntry } from '@rqa/domain/schemas/overview';
import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { signInAs } from '@/test/session';
import { socketStandIn } from '@/test/socketStandIn';
import { inboxEntryOf } from '@/test/samples';

import { createLocalPushGateway } from './pushGateway';
import { isSocketConnected } from './socket';

const device = jest.mocked(Notifications);

function permissionIs(status: string) {
  device.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' } as any);
}

async function listeningGateway() {
  await signInAs();
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  const gateway = createLocalPushGateway();
  const received: InboxEntry[] = [];
  stop = gateway.onReceive((entry) => received.push(entry));
  return { gateway, received };
}

const arrive = (entry: InboxEntry) => act(async () => socketStandIn.emit('notification:new', entry));

let stop = () => {};
beforeEach(() => {
  jest.clearAllMocks();
  permissionIs('granted');
});
afterEach(() => stop());

test('registering asks only while the admin has not answered, and after the channel exists', async () => {
  permissionIs('undetermined');
  expect(await createLocalPushGateway().register()).toBe('granted');
  expect(device.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    device.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );

  permissionIs('denied');
  expect(await createLocalPushGateway().register()).toBe('denied');
  expect(device.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('every notification is received, and only the chosen categories raise an alert', async () => {
  const { gateway, received } = await listeningGateway();
  gateway.setCategories(['dispatch']);
  const silent = inboxEntryOf();
  const loud = inboxEntryOf({ id: 'entry-2', category: 'dispatch', ref: 'O-2027-00001', text: 'Dispatched' });
  await arrive(silent);
  await arrive(loud);

  expect(received).toEqual([silent, loud]);
  expect(device.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'O-2027-00001', body: 'Dispatched' } }],
  ]);
});

test('with the permission denied, or an alert refused, the notification is still received', async () => {
  const { received } = await listeningGateway();
  permissionIs('denied');
  await arrive(inboxEntryOf());
  expect(device.scheduleNotificationAsync).not.toHaveBeenCalled();

  permissionIs('granted');
  device.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many notifications'));
  await arrive(inboxEntryOf({ id: 'entry-2' }));
  expect(received).toHaveLength(2);
});

test('once its last handler has gone, it raises no alert', async () => {
  const { received } = await listeningGateway();
  stop();
  await arrive(inboxEntryOf());
  expect(received).toEqual([]);
  expect(device.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('only Android 13 and later is asked after a "denied" that can be asked again', async () => {
  device.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  } as any);
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
  expect(await createLocalPushGateway().register()).toBe('denied');
  version.mockReturnValue(33);
  expect(await createLocalPushGateway().register()).toBe(Platform.OS === 'android' ? 'granted' : 'denied');
  version.mockRestore();
});
