// Starts the server for the local network, and Expo beside it.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { announce, root, run } from './run.js';
import { ensureInstalled } from './up-to-date.js';

ensureInstalled();
announce('Starting the server, open to your local network, and Expo. Scan the code with Expo Go.');
const server = spawn(process.execPath, [join(root, 'backend/server.js')], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env },
});
try {
  run('npx expo start --go', { cwd: join(root, 'client'), env: { EXPO_PUBLIC_API_PORT: process.env.PORT } });
} finally {
  server.kill();
}
