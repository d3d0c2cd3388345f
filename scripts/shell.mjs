import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line from the project's root, and ends this process if it fails. */
export function run(command, { env, stdio = 'inherit' } = {}) {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio,
    env: { ...process.env, ...env },
  });
  if (status !== 0) {
    console.error(`Failed: ${command}`);
    process.exit(status ?? 1);
  }
}
