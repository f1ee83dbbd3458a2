import sharp from 'sharp';

export const plainImage = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background }, limitInputPixels: false });

/** Twelve megapixels and about 4.8 MB, as from a phone, with more detail at every scale than a real scene has. */
export async function cameraPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const grain = await sharp({ create: { width: 1000, height: 750, channels: 3, background: 'grey', noise } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(grain).resize(4000, 3000).jpeg({ quality: 92 }).toBuffer();
}

/** The format, the size and the colour of the top left pixel. */
export async function inspect(content: Buffer) {
  const { format, width, height, exif } = await sharp(content).metadata();
  const [red, green, blue] = await sharp(content).raw().toBuffer();
  const corner = [red, green, blue].map((level) => (level! > 127 ? 'f' : '0')).join('');
  return { format, width, height, exif, corner: `#${corner}` };
}
