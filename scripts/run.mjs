import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a fixed command line in the project, and ends this process if it fails.
 * @param {string} commandLine
 * @param {string} [cwd]
 * @returns {void}
 */
export function run(commandLine, cwd = ROOT) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(commandLine, { cwd, env, shell: true, stdio: 'inherit' });
  if (status !== 0) {
    console.error(`Failed: ${commandLine}`);
    process.exit(status ?? 1);
  }
}
