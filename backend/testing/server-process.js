import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const SERVER_FILE = fileURLToPath(new URL('../server.js', import.meta.url));

/**
 * Runs the `nutrition-diary` command with only the given settings, on a free port, and waits for its address.
 * `stop(signal)` gives the exit code.
 */
export async function spawnServer(settings, command = SERVER_FILE) {
  const started = performance.now();
  const child = spawn(process.execPath, [command], {
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMITS: 'off', ...settings },
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const closed = once(child, 'close').finally(() => process.off('exit', killChild));

  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const address = output.match(/running at (\S+)\n/)?.[1];
      if (address) resolve(address);
    });
    closed.then(([code]) => reject(new Error(`The server exited with code ${code}: ${output}`)));
  });

  return {
    url,
    pid: child.pid,
    readyMs: performance.now() - started,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
