// Exports the Android and iOS bundles, compiles them and runs them through every screen. Also holds the sizes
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
// This is the JavaScript that a release hands to Hermes's compiler, which needs no minifier.
run(
  `npx expo export -p android -p ios --no-bytecode --no-minify --output-dir "${folder}"`,
  join(ROOT, 'mobile'),
);
const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));

// Compiling also refuses syntax and regular expressions that Hermes lacks. There is no compiler for Linux on Arm.
const hermesc = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[String(process.platform)];
if (hermesc) {
  const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', hermesc);
  for (const platform of ['android', 'ios']) {
    const [source, bytecode] = [join(folder, fileMetadata[platform].bundle), join(folder, `${platform}.hbc`)];
    // As `expo export` compiles. A Gradle build is smaller, since it moves the debug tables to a source map.
    run(`"${compiler}" -w -emit-binary -O -out "${bytecode}" "${source}"`);
  }
  hold('Android bytecode', statSync(join(folder, 'android.hbc')).size, 5_200_000);
} else console.log('Android bytecode: not measured on this processor');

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

process.env.EXPORT_DIR = folder;
run('npx vitest run -c mobile/test/release/vitest.config.mts bundles');
