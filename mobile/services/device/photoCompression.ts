import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { color } from '@/constants/theme';

/** Enough to read a receipt's small print, at a few hundred kilobytes. */
const LONGEST_SIDE = 2048;
const QUALITY = 0.75;

/** The URI of an upright JPEG, whatever the photo's format and name claimed. It is never enlarged. */
export async function compressPhoto(uri: string): Promise<string> {
  const photo = ImageManipulator.manipulate(uri);
  // Measured once decoded, since the pickers' sizes are missing or ignore the photo's rotation.
  const original = await photo.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(original.width, original.height));
  const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
  original.release();

  if (scale < 1) photo.resize(size);
  // Only the web has this step, without which a canvas turns a drawing's clear background black.
  photo.extent?.({ ...size, backgroundColor: color.card });
  const result = await photo.renderAsync();
  const saved = await result.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  result.release();
  photo.release();
  return saved.uri;
}
