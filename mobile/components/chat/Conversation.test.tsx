import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { isSocketConnected } from '@/services/realtime/socket';
import { appStore } from '@/store/appStore';
import { serveThread } from '@/test/chatStandIn';
import { httpStandIn } from '@/test/httpStandIn';
import { renderSignedIn } from '@/test/render';
import { setReachable } from '@/test/session';
import { useOutboxSender } from '@/hooks/chat/useOutbox';

import { EXACT_BODIES } from '../../../domain/test/exact-bodies';
import { Conversation } from './Conversation';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

function ChatWithOutbox() {
  useOutboxSender();
  return <Conversation threadId="t1" />;
}

async function openChat() {
  await renderSignedIn(<ChatWithOutbox />);
  await screen.findByText('Q-2027-00001 · Zaveri Bazaar');
  await waitFor(() => expect(isSocketConnected()).toBe(true));
}

const hold = (clientId: string) =>
  act(async () => fireGestureHandler(getByGestureTestId(`hold-${clientId}`)));
const press = async (name: string) => {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
};

beforeEach(() => jest.clearAllMocks());
jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

test('acceptance check 9: a long press gives a haptic, and Copy hands over the exact text', async () => {
  serveThread(EXACT_BODIES);
  await openChat();
  for (const [index, body] of EXACT_BODIES.entries()) {
    await hold(`c${index + 1}`);
    await press('Copy');
    expect(setStringAsync).toHaveBeenLastCalledWith(body);
  }
  expect(impactAsync).toHaveBeenCalledTimes(EXACT_BODIES.length);
  expect(screen.getByText('Copied')).toBeTruthy();
});

test('a message that arrives under the open sheet does not change the target', async () => {
  const server = serveThread(['The one']);
  await openChat();
  await hold('c1');
  await server.say('A newer one');
  await screen.findByText('A newer one', { includeHiddenElements: true });
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('The one');
});

test.each([
  ['says no', async () => false],
  ['throws', () => Promise.reject(new Error('Too large'))],
])('when the clipboard %s, the app does not say Copied', async (_, answer) => {
  jest.mocked(setStringAsync).mockImplementationOnce(answer);
  serveThread(['Rate?']);
  await openChat();
  await hold('c1');
  await press('Copy');
  expect(screen.getByText('Could not copy', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('Copied', { includeHiddenElements: true })).toBeNull();
});

test('a screen reader copies by an action, and reaches the selectable text', async () => {
  serveThread(['AWB 4471 sent']);
  await openChat();
  const perform = (actionName: string) =>
    act(async () =>
      fireEvent(screen.getByTestId('message-body'), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  await perform('copy');
  expect(setStringAsync).toHaveBeenCalledWith('AWB 4471 sent');

  await perform('more');
  await press('Select text');
  expect(screen.getByTestId('selectable-text').props).toMatchObject(
    Platform.OS === 'ios'
      ? { value: 'AWB 4471 sent', readOnly: true }
      : { children: 'AWB 4471 sent', selectable: true },
  );
});

test('acceptance check 10: offline a message queues and copies, then posts once', async () => {
  const server = serveThread(['Hello']);
  await openChat();
  await setReachable(false);
  fireEvent.changeText(screen.getByLabelText('Message'), ' On my way ');
  await press('Send');
  expect(screen.getByText('Sending…')).toBeTruthy();
  await hold(Object.keys(appStore.getState().outbox)[0]!);
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(' On my way ');

  await setReachable(true);
  await waitFor(() => expect(appStore.getState().outbox).toEqual({}));
  expect(server.bodies()).toEqual(['Hello', ' On my way ']);
});

test('a gap in the numbers fetches what was missed', async () => {
  const server = serveThread(['One']);
  await openChat();
  server.append({ body: 'Two' });
  await server.say('Three');
  expect(await screen.findByText('Two')).toBeTruthy();
  expect(httpStandIn.sent('GET /threads/t1/messages').at(-1)?.params).toMatchObject({ afterSeq: 1 });
});

test('a piece copies alone; a link opens on a press, and holding it opens the menu', async () => {
  serveThread(['AWB 4471, see https://example.com/t']);
  await openChat();
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/t');

  await act(async () => fireEvent(screen.getByRole('link'), 'longPress'));
  await press('Copy 4471');
  expect(setStringAsync).toHaveBeenCalledWith('4471');
});

test('a PDF opens in the in-app browser by its signed link', async () => {
  const attachment = { name: 'receipt.pdf', mime: 'application/pdf', sizeBytes: 900 };
  serveThread().append({ body: 'receipt.pdf', attachment, attachmentUrl: '/files/f1' });
  httpStandIn.on('GET /files/f1/link', () => ({ url: '/files/f1/content?signature=s', expiresAt: 0 }));
  await openChat();
  await press('Open receipt.pdf');
  expect(jest.mocked(openBrowserAsync).mock.calls[0]?.[0]).toMatch(/\/files\/f1\/content\?signature=s$/);
});
