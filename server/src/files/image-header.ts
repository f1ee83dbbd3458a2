import type { Dimensions } from '@rqa/domain/images';
import { LIMITS } from '@rqa/domain/limits';
import { Refusal } from '../core/errors.ts';

/** The dimensions are those of the upright image. */
export interface ImageHeader extends Dimensions {
  isHeic: boolean;
}

/** Decodes no pixels. Null if the header is damaged. */
export async function readImageHeader(path: string): Promise<ImageHeader | null> {
  // Imported lazily, so that the server starts sooner.
  const { default: sharp } = await import('sharp');
  // Its cache would hold files open.
  sharp.cache(false);
  // An iPhone's HEIC has more tiles than the default limits allow.
  const header = await sharp(path, { limitInputPixels: false, unlimited: true, failOn: 'none' })
    .metadata()
    .catch(() => null);
  return header && { ...header.autoOrient, isHeic: header.compression === 'hevc' };
}

/** A damaged image passes: it is stored, and has no preview. */
export async function checkPixelLimit(path: string): Promise<void> {
  const image = await readImageHeader(path);
  if (!image || image.width * image.height <= LIMITS.imagePixels) return;
  const limit = `An image has at most ${LIMITS.imagePixels / 1e6} million pixels`;
  throw new Refusal(413, 'too_large', `${limit}. This one is ${image.width} × ${image.height}.`);
}
