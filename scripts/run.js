import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Expo needs no account and reports nothing. */
export const quietTools = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const announce = (step) => console.log(`\n▸ ${step}`);

/** Runs a shell command with its output shown, and throws if it fails. */
export function run(command, { cwd = root, env } = {}) {
  const { status } = spawnSync(command, {
    cwd,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...quietTools, ...env },
  });
  if (status !== 0) throw new Error(`Failed: ${command}`);
}
