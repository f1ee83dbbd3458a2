import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { isSocketConnected } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import { alertsSwitched } from '@/store/silenced';
import { renderSignedIn } from '@/test/render';
import { ASHA } from '@/test/session';
import { socketStandIn } from '@/test/socketStandIn';

import { MessageBanner } from './MessageBanner';

const subject = { subjectType: 'quotation', subjectId: 'q1' } as const;

function hear(seq: number, preview: string, authorId = 'key-1') {
  const lastMessage = { authorName: 'Counter', authorRole: 'store', createdAt: seq, preview } as const;
  const chat = { id: 't1', audience: 'store', ref: 'Q-2027-00001', partyName: 'Zaveri Bazaar' } as const;
  const row = { ...subject, ...chat, customerLabel: 'Meera Iyer', orderId: null, lastSeq: seq, lastMessage };
  return act(async () =>
    socketStandIn.emit('thread:activity', {
      ...subject,
      threadId: 't1',
      seq,
      authorId,
      authorRole: 'store',
      row,
    }),
  );
}

test("another's message shows a banner and, unless silenced, one alert for its chat", async () => {
  await renderSignedIn(<MessageBanner />);
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  await hear(1, 'My own', ASHA.id);
  expect(screen.queryByTestId('message-banner')).toBeNull();

  await hear(2, 'Cancel it');
  await act(async () => appStore.dispatch(alertsSwitched({ category: 'message', on: false })));
  await hear(3, 'Quietly');

  expect(screen.getByText('Counter: Quietly')).toBeOnTheScreen();
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 't1', content: { title: 'Zaveri Bazaar · Q-2027-00001', body: 'Counter: Cancel it' } }],
  ]);
});
