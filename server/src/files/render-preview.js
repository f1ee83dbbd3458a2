// Makes one preview and writes it to standard output, or writes nothing if the image cannot be decoded.
// It runs as a process of its own, so that a large image takes neither the server's memory nor its thread.
// It is JavaScript because Node also runs it from the sources, unbundled.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** @type {import('./previews.ts').RenderJob} */
const { path, isHeic, width, height, maxBytes } = JSON.parse(process.argv[2] ?? '');
const decodeHeic = isHeic && (await import('heic-decode')).default;

const QUALITIES = [72, 55, 40, 25, 10];

async function openImage() {
  // Many cameras write files that draw harmless warnings.
  if (!decodeHeic) return sharp(path, { failOn: 'error', autoOrient: true });
  const { data, ...size } = await decodeHeic({ buffer: await readFile(path) });
  return sharp(data, { raw: { ...size, channels: 4 } });
}

async function render() {
  const { data, info } = await (
    await openImage()
  )
    .flatten({ background: 'white' })
    .resize(width, height, { position: 'left top' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = sharp(data, { raw: { width, height, channels: info.channels } });
  let preview;
  for (const quality of QUALITIES) {
    preview = await pixels.webp({ quality }).toBuffer();
    if (preview.length <= maxBytes) break;
  }
  return preview;
}

// The HEIC decoder logs its complaints, which would end up in the preview.
console.log = console.error;
process.stdout.write((await render().catch(() => undefined)) ?? '');
