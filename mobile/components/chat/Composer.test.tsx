import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { readLocalFile } from '@/services/storage/storedFiles';
import { appStore } from '@/store/appStore';
import { renderSignedIn } from '@/test/render';

import { Composer } from './Composer';

const mockDisk = new Map<string, number>();
const mockPhoto = { width: 3024, height: 4032, resize: jest.fn(), save: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockPhoto.resize,
      renderAsync: async () => ({ ...mockPhoto, saveAsync: mockPhoto.save, release() {} }),
      release() {},
    }),
  },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    get size() {
      return mockDisk.get(this.uri);
    }
    create() {}
    delete() {
      mockDisk.delete(this.uri);
    }
    async copy(to: Entry) {
      mockDisk.set(to.uri, this.size!);
    }
  }
  return { Paths: { document: 'file:///documents', cache: 'file:///cache' }, File: Entry, Directory: Entry };
});

const outboxFiles = () => [...mockDisk.keys()].filter((uri) => uri.startsWith('file:///documents/outbox/'));
const queued = () => Object.values(appStore.getState().outbox);
const allowPhotos = (granted: boolean) =>
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as any);

function offerFile(name: string, mimeType: string, size: number) {
  mockDisk.set('file:///cache/picked', size);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///cache/picked', name, mimeType }] } as any);
}

async function press(name: string) {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(control));
}

async function attachFrom(source: 'Photo' | 'File') {
  await press('Attach');
  await press(source);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockDisk.clear();
  Object.assign(mockPhoto, { width: 3024, height: 4032 });
  mockDisk.set('file:///cache/small.jpg', 300_000);
  mockPhoto.save.mockResolvedValue({ uri: 'file:///cache/small.jpg' });
  await renderSignedIn(<Composer threadId="t1" onSent={() => {}} />);
});

test('a portrait HEIC under a .jpg name is encoded again as a JPEG, and that copy is what waits to go', async () => {
  allowPhotos(true);
  const asset = { uri: 'file:///cache/heic', fileName: 'receipt.jpg', mimeType: 'image/heic' };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [asset] } as any);
  await attachFrom('Photo');
  await screen.findByText('Image · 293 KB');
  await press('Send');

  expect(mockPhoto.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(mockPhoto.save).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(queued()).toMatchObject([{ body: 'receipt.jpg' }]);
  expect(await readLocalFile(queued()[0]!.file!)).toEqual({
    uri: outboxFiles()[0],
    name: 'receipt.jpg',
    type: 'image/jpeg',
  });
});

test('with photo access denied the file picker opens, and its image is compressed too', async () => {
  allowPhotos(false);
  offerFile('scan.png', 'image/png', 20_000_000);
  await attachFrom('Photo');
  expect(await screen.findByText('scan.webp')).toBeTruthy();
  expect(screen.getByText('Photo access is off')).toBeTruthy();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a long screenshot keeps its width, in a format that keeps a clear background, and is shown first', async () => {
  Object.assign(mockPhoto, { width: 900, height: 9000 });
  offerFile('sketch.png', 'image/png', 2_000_000);
  await attachFrom('File');
  await screen.findByRole('button', { name: 'Open sketch.webp' });
  expect(mockPhoto.resize).not.toHaveBeenCalled();
  expect(mockPhoto.save).toHaveBeenCalledWith(expect.objectContaining({ format: 'webp' }));
});

test('a PDF keeps its name and bytes, and removing it frees the space', async () => {
  offerFile('રસીદ 1.pdf', 'application/pdf', 2048);
  await attachFrom('File');
  await screen.findByText('PDF · 2 KB');
  // Expo Go on Android may not read the picker's own copy.
  expect(jest.mocked(getDocumentAsync).mock.calls[0]![0]!.copyToCacheDirectory).toBe(Platform.OS === 'ios');
  expect(outboxFiles()).toHaveLength(1);
  await press('Remove રસીદ 1.pdf');
  await waitFor(() => expect(outboxFiles()).toEqual([]));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a file past the limit is refused with its size, though the picker gave none, and the text stays', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'The scan');
  offerFile('scan.pdf', 'application/pdf', 20 * 1_048_576);
  await attachFrom('File');
  await screen.findByText('scan.pdf is 20 MB. The limit is 15 MB.');
  expect(outboxFiles()).toEqual([]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The scan');
});

test('a double tap on Send queues one message', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'Once');
  const send = screen.getByRole('button', { name: 'Send' });
  await act(async () => [send, send].forEach((button) => fireEvent.press(button)));
  expect(queued()).toMatchObject([{ body: 'Once' }]);
});
