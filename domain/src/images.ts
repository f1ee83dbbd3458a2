export const PREVIEW_SIZES = ['thumb', 'view'] as const;
export type PreviewSize = (typeof PREVIEW_SIZES)[number];

export interface Dimensions {
  width: number;
  height: number;
}

/** Enough to read a receipt's small print, at a few hundred kilobytes. */
const LONG_SIDE = 2048;
/** A long screenshot keeps a phone's width, or its text could not be read. */
const SHORT_SIDE = 1080;
/** WebP holds at most 16,383 pixels a side, and Android refuses to draw a bitmap of over 100 MB. */
const MAX_SIDE = 16_000;

export function scaled({ width, height }: Dimensions, scale: number): Dimensions {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The size at which an image is sent from the app and shown full screen. It is never enlarged. */
export function readableSize(image: Dimensions): Dimensions {
  const [long, short] = [Math.max(image.width, image.height), Math.min(image.width, image.height)];
  return scaled(image, Math.min(1, Math.max(LONG_SIDE / long, SHORT_SIDE / short), MAX_SIDE / long));
}

export function isImage({ mime }: { mime: string }): boolean {
  return mime.startsWith('image/');
}
