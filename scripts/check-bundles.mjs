// Exports the Android and iOS bundles, which catches imports that only the web accepts, and holds the sizes
// that decide how soon the app and the desk start.
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

/**
 * @param {string} what
 * @param {number} bytes
 * @param {number} limit
 * @returns {void}
 */
function hold(what, bytes, limit) {
  console.log(
    `${what}: ${Math.round(bytes / 1000)} KB of ${limit / 1000} KB${bytes > limit ? ', OVER THE LIMIT' : ''}`,
  );
  if (bytes > limit) process.exitCode = 1;
}

const folder = mkdtempSync(join(tmpdir(), 'rqa-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
// The Hermes compiler is not published for Linux on Arm.
const compiles = process.platform !== 'linux' || process.arch === 'x64';
run(
  `npx expo export -p android -p ios --output-dir "${folder}"${compiles ? '' : ' --no-bytecode'}`,
  join(ROOT, 'mobile'),
);
const { android } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8')).fileMetadata;
if (compiles) hold('Android bytecode', statSync(join(folder, android.bundle)).size, 5_200_000);
else console.log('Android bytecode: not measured on this processor');

const web = join(ROOT, 'dist/web');
const scripts = [...readFileSync(join(web, 'index.html'), 'utf8').matchAll(/<script src="\/app\/([^"]+)"/g)];
if (scripts.length === 0) throw new Error('index.html names no script');
hold(
  'JavaScript before the first row, gzipped',
  scripts.reduce((sum, [, path]) => sum + statSync(join(web, `${path}.gz`)).size, 0),
  450_000,
);
hold(
  'The desk, gzipped',
  ['main.js', 'desk.css'].reduce(
    (sum, file) => sum + statSync(join(ROOT, 'dist/desk', `${file}.gz`)).size,
    0,
  ),
  130_000,
);
