// Holds `engines`, the lock file and the docs to one range of Node versions.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import semver from 'semver';

import { ROOT } from './run.mjs';

/** @type {(path: string) => string} */
const read = (path) => readFileSync(join(ROOT, path), 'utf8');

/** @type {string} */
const range = JSON.parse(read('package.json')).engines.node;
/** @type {Record<string, { engines?: { node?: string }, cpu?: string[] }>} */
const packages = JSON.parse(read('package-lock.json')).packages;

/** The docs name each line of Node by its first version: "20.20+, 22.13+ or 25". */
const lines = range.split(' || ').map((line) => line.replace(/^\^(\d+\.\d+)\.0$/, '$1+').replace(/\.x$/, ''));
const inWords = `Node.js ${lines.slice(0, -1).join(', ')} or ${lines.at(-1)}`;

const problems = [
  ...Object.entries(packages)
    // Node itself dropped 32-bit Windows, so its binaries name older versions only.
    .filter(
      ([, { engines, cpu }]) =>
        engines?.node && String(cpu) !== 'ia32' && !semver.subset(range, engines.node),
    )
    .map(([path, { engines }]) => `${path || 'The lock file'} asks for Node ${engines?.node}`),
  ...['README.md', 'docs/operations.md']
    .filter((page) => !read(page).replace(/\s+/g, ' ').includes(inWords))
    .map((page) => `${page} does not say "${inWords}"`),
];

console.log(
  problems.length > 0 ? `With engines at ${range}:\n${problems.join('\n')}` : `All agree on ${inWords}`,
);
if (problems.length > 0) process.exitCode = 1;
