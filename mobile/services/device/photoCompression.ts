import { readableSize } from '@rqa/domain/images';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { color } from '@/constants/theme';

const QUALITY = 0.75;
const CAMERA_TYPES = /^image\/(jpe?g|hei[cf])/;

/** An upright copy at a readable size, whatever the photo's format and name claimed. */
export async function compressPhoto(uri: string, mime: string): Promise<{ uri: string; format: SaveFormat }> {
  const photo = ImageManipulator.manipulate(uri);
  // Measured once decoded, since the pickers' sizes are missing or ignore the photo's rotation.
  const original = await photo.renderAsync();
  const size = readableSize(original);
  if (size.width < original.width || size.height < original.height) photo.resize(size);
  original.release();

  // As a JPEG, a drawing's clear background would turn black. Only the web can fill it; phones keep it, in a WebP.
  const canFill = Platform.OS === 'web';
  if (canFill) photo.extent({ ...size, backgroundColor: color.card });
  const format = canFill || CAMERA_TYPES.test(mime) ? SaveFormat.JPEG : SaveFormat.WEBP;
  const result = await photo.renderAsync();
  const saved = await result.saveAsync({ format, compress: QUALITY });
  result.release();
  photo.release();
  return { uri: saved.uri, format };
}
