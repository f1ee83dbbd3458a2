import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { httpStandIn } from '@/test/httpStandIn';
import { renderHookSignedIn } from '@/test/render';
import { inboxEntryOf } from '@/test/samples';

import { useAlerts } from './useAlerts';

const mockOpen = jest.fn();
jest.mock('./useOpenSubject', () => ({ useOpenSubject: () => mockOpen }));

const device = jest.mocked(Notifications);
const tapOn = (data: object): any => ({ notification: { request: { content: { data } } } });

beforeEach(() => jest.clearAllMocks());

test('the alert that started the app opens its subject and is marked read', async () => {
  const entry = inboxEntryOf();
  httpStandIn.on('POST /notifications/entry-1/read', () => ({ count: 0 }));
  device.getLastNotificationResponse.mockReturnValueOnce(tapOn(entry));
  await renderHookSignedIn(useAlerts);

  await waitFor(() => expect(httpStandIn.sent('POST /notifications/entry-1/read')).toHaveLength(1));
  expect(mockOpen.mock.calls).toEqual([[entry]]);
  expect(device.clearLastNotificationResponse).toHaveBeenCalled();
});

test("another admin's alert opens nothing, and alerts are withdrawn when the sign-in ends", async () => {
  const { unmount } = await renderHookSignedIn(useAlerts);
  await waitFor(() => expect(device.addNotificationResponseReceivedListener).toHaveBeenCalled());
  const [tap] = device.addNotificationResponseReceivedListener.mock.calls[0]!;

  const own = inboxEntryOf({ read: true });
  act(() => [inboxEntryOf({ adminId: 'admin-ravi' }), own].forEach((entry) => tap(tapOn(entry))));
  expect(mockOpen.mock.calls).toEqual([[own]]);

  unmount();
  expect(device.dismissAllNotificationsAsync).toHaveBeenCalled();
});
