import { LIMITS } from '@rqa/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { fileSizeText } from '@/utils/fileSize';

import { newId } from '@/utils/ids';
import { deleteLocalFile, saveLocalFile, type LocalFile } from '@/services/storage/storedFiles';
import { compressPhoto } from './photoCompression';
import { showToast } from './toasts';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

const PDF = 'application/pdf';

/** Null when the admin backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  // On Android the picker's copy lies outside the folders that Expo Go may read. Its content URI can be read anywhere.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type: [PDF, 'image/*'], base64: false, copyToCacheDirectory });
  return assets?.[0] ?? null;
}

export async function pickPhoto(): Promise<PickedFile | null> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) {
    showToast('info', 'Photo access is off', { detail: 'Choose the photo from your files instead.' });
    return pickFile();
  }
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return asset
    ? { uri: asset.uri, name: asset.fileName ?? 'Photo', mimeType: asset.mimeType ?? 'image/jpeg' }
    : null;
}

function tooLarge(name: string, bytes: number): Error {
  return new Error(`${name} is ${fileSizeText(bytes)}. The limit is ${fileSizeText(LIMITS.fileBytes)}.`);
}

/** Browsers and older phones cannot decode these, but the server can. */
const NEWER_TYPES = /^image\/(hei[cf]|avif)/;

async function compressed(picked: PickedFile, mime: string): Promise<PickedFile> {
  const copy = await compressPhoto(picked.uri, mime).catch(() => null);
  if (!copy && NEWER_TYPES.test(mime)) return picked;
  if (!copy) throw new Error(`${picked.name} could not be read as an image. Choose a JPEG, a PNG or a PDF.`);
  const extension = copy.format === 'jpeg' ? 'jpg' : copy.format;
  const name = `${picked.name.replace(/\.[a-z]{3,4}$/i, '')}.${extension}`;
  return { uri: copy.uri, name, mimeType: `image/${copy.format}` };
}

/** Compresses an image, and stores the file on the device until it is sent. Error messages are for the user. */
export async function prepareAttachment(picked: PickedFile): Promise<LocalFile> {
  const file = picked.mimeType?.startsWith('image/') ? await compressed(picked, picked.mimeType) : picked;
  const { uri, name, size = 0 } = file;
  if (size > LIMITS.fileBytes) throw tooLarge(name, size);

  const id = newId();
  const sizeBytes = await saveLocalFile(id, uri).catch(() => {
    throw new Error(`${name} could not be saved on this device. Its storage may be full.`);
  });
  if (sizeBytes > LIMITS.fileBytes) {
    await deleteLocalFile(id);
    throw tooLarge(name, sizeBytes);
  }
  // The server judges the type by the content, and says why if it refuses.
  return { id, name, mime: file.mimeType || 'application/octet-stream', sizeBytes };
}
