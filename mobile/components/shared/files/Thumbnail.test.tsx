import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openBrowserAsync } from 'expo-web-browser';

import { signOut } from '@/store/sessionLifecycle';
import { httpStandIn } from '@/test/httpStandIn';
import { renderSignedIn } from '@/test/render';
import { queryClient } from '@/config/queryClient';

import { Thumbnail } from './Thumbnail';

const mockDisk = new Set<string>();

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      mockDisk.add(this.uri);
    }
    write() {
      this.create();
    }
    rename(name: string) {
      this.delete();
      this.uri = this.uri.replace(/[^/]+$/, name);
      this.create();
    }
    delete() {
      mockDisk.forEach((uri) => uri.startsWith(this.uri) && mockDisk.delete(uri));
    }
  }
  return { Paths: { cache: 'file:///cache' }, File: Entry, Directory: Entry };
});

const photo = { url: '/files/f1', name: 'ring.jpg', mime: 'image/jpeg', sizeBytes: 5 * 1_048_576 };
const thumbnail = <Thumbnail file={photo} side={72} />;
const sizesAsked = () => httpStandIn.sent('GET /files/f1').map(({ params }) => params.size);
const expectShown = (name: string) =>
  waitFor(() =>
    expect(screen.UNSAFE_getAllByType(Image).at(-1)!.props.source).toEqual({
      uri: `file:///cache/pictures/${name}`,
    }),
  );

beforeEach(() => httpStandIn.on('GET /files/f1', () => new ArrayBuffer(8)));

test('a picture is downloaded once, into the private cache, and erased at sign-out', async () => {
  await renderSignedIn(thumbnail);
  await expectShown('f1.thumb.webp');
  screen.rerender(<></>);
  queryClient.clear();
  screen.rerender(thumbnail);
  await expectShown('f1.thumb.webp');
  expect(sizesAsked()).toEqual(['thumb']);

  screen.unmount();
  await act(() => signOut('expired'));
  expect([...mockDisk]).toEqual([]);
});

test('a download that ends after sign-out is not stored', async () => {
  let finish = () => {};
  httpStandIn.on(
    'GET /files/f1',
    () => new Promise((resolve) => (finish = () => resolve(new ArrayBuffer(8)))),
  );
  await renderSignedIn(thumbnail);
  await waitFor(() => expect(sizesAsked()).toEqual(['thumb']));
  screen.unmount();
  await act(() => signOut('expired'));
  await act(async () => finish());
  expect([...mockDisk]).toEqual([]);
});

test('the viewer draws only previews, and leaves the original, of any size, to the browser', async () => {
  httpStandIn.on('GET /files/f1/link', () => ({ url: '/files/f1/content?signature=s' }));
  await renderSignedIn(thumbnail);
  fireEvent.press(screen.getByRole('button', { name: 'Open ring.jpg' }));
  await expectShown('f1.view.webp');
  fireEvent.press(screen.getByRole('button', { name: 'Open original, 5 MB' }));
  await waitFor(() =>
    expect(jest.mocked(openBrowserAsync).mock.calls[0]?.[0]).toMatch(/content\?signature=s$/),
  );
  expect(sizesAsked()).toEqual(['thumb', 'view']);
});
