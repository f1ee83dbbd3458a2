import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found =
    process.env.CHROMIUM_PATH ??
    PROGRAMS.flatMap((program) => folders.map((folder) => join(folder, program))).find((path) =>
      existsSync(path),
    );
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to the program.');
  return found;
}
