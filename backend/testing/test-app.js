import { buildApp } from '../app.js';
import { readSettings } from '../settings.js';
import { connect, signUp } from './api-client.js';
import { createStorage } from './storage.js';

/**
 * Starts the real app in this process, on a free port, with an empty database and no rate limits.
 * `settings` are environment variables by name. `storage` shares a database, which then outlives `close()`.
 * `advanceClock(ms)` moves server time, and `printed` holds its console lines, reset codes included.
 */
export async function startTestApp({ clock = Date.now, webFolder, settings, storage, providerUrls } = {}) {
  const ownStorage = storage ? null : await createStorage();
  const printed = [];
  let offsetMs = 0;
  const now = () => clock() + offsetMs;

  const checked = readSettings({
    PORT: '0',
    RATE_LIMITS: 'off',
    WEB_DIR: webFolder,
    ...(storage ?? ownStorage).settings,
    ...settings,
  });
  const app = await buildApp({
    settings: checked,
    clock: now,
    print: (line) => printed.push(line),
    providerUrls,
  });
  const url = await app.listen({ host: checked.HOST, port: checked.PORT });

  return {
    url,
    printed,
    now,
    settings: checked,
    call: connect(url),
    signUp: (login) => signUp(url, login),
    advanceClock: (ms) => void (offsetMs += ms),
    async close() {
      await app.close();
      await ownStorage?.remove();
    },
  };
}
