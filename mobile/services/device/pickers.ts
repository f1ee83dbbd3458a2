import { LIMITS } from '@rqa/domain/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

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
  const { assets } = await getDocumentAsync({ type: [PDF, 'image/*'], base64: false });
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

async function asJpeg({ uri, name }: PickedFile): Promise<PickedFile> {
  const compressed = await compressPhoto(uri).catch(() => {
    throw new Error(`${name} could not be read as an image. Choose a JPEG, a PNG or a PDF.`);
  });
  const jpegName = /\.jpe?g$/i.test(name) ? name : `${name.replace(/\.[a-z]{3,4}$/i, '')}.jpg`;
  return { uri: compressed, name: jpegName, mimeType: 'image/jpeg' };
}

/** Compresses an image, and stores the file on the device until it is sent. Error messages are for the user. */
export async function prepareAttachment(picked: PickedFile): Promise<LocalFile> {
  const file = picked.mimeType?.startsWith('image/') ? await asJpeg(picked) : picked;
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
