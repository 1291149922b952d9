import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rateLimits } from './http/rate-limits.js';
import { connect, imageForm, newLogin, pullAll, signUp, succeed } from './testing/api-client.js';
import { statusOf } from './testing/fixtures.js';
import { aMeal, labelPhoto } from './testing/records.js';
import { spawnServer } from './testing/server-process.js';
import { createStorage } from './testing/storage.js';

// Both start at once on an empty database, so they also race to migrate it and to make the token secret.
const storage = await createStorage();
const servers = await Promise.all([1, 2].map(() => spawnServer({ ...storage.settings, RATE_LIMITS: 'on' })));
after(() => Promise.all(servers.map(({ stop }) => stop())).then(storage.remove));

async function accountOnBoth() {
  const account = await signUp(servers[0].url);
  return { ...account, calls: servers.map(({ url }) => connect(url, account.accessToken)) };
}

test('a device that follows the cursor misses nothing while both processes write', async () => {
  const accounts = await Promise.all([1, 2, 3].map(accountOnBoth));
  await Promise.all(
    accounts.map(async ({ calls }) => {
      const meals = Array.from({ length: 60 }, () => aMeal());
      const waiting = [...meals];
      let isWriting = true;
      const write = async (call) => {
        while (waiting.length > 0) await succeed(call('PUT', '/sync', { meals: [waiting.pop()] }));
      };
      const writing = Promise.all([...calls, ...calls].map(write)).finally(() => (isWriting = false));

      const seen = [];
      for (let turn = 0, cursor = '', isLast = false; !isLast; turn += 1) {
        isLast = !isWriting;
        const pulled = await pullAll(calls[turn % 2], cursor);
        seen.push(...pulled.meals);
        cursor = pulled.cursor;
      }
      await writing;
      assert.deepEqual(seen.map(({ id }) => id).sort(), meals.map(({ id }) => id).sort());
    }),
  );
});

test('photos, the trial, refresh tokens and sign-out are shared', async () => {
  const { calls, refreshToken } = await accountOnBoth();
  const { uri } = await succeed(calls[0]('POST', '/media/labels', imageForm(labelPhoto)));
  assert.equal(await statusOf(calls[1]('GET', uri)), 200);

  const trials = await Promise.all(calls.map((call) => succeed(call('POST', '/billing/trial', {}))));
  assert.equal(trials[0].trialStartedAt, trials[1].trialStartedAt);

  const refreshed = await succeed(calls[1]('POST', '/auth/refresh', { refreshToken }));
  await succeed(calls[0]('POST', '/auth/logout', refreshed));
  assert.equal(await statusOf(calls[1]('GET', '/sync')), 401);
});

test('a rate limit is one allowance across both', async () => {
  const login = newLogin();
  const { max } = rateLimits.resetMail;
  const statuses = await Promise.all(
    Array.from({ length: 2 * max }, (_, n) =>
      statusOf(connect(servers[n % 2].url)('POST', '/auth/reset', login)),
    ),
  );
  assert.deepEqual(statuses.sort(), [...Array(max).fill(200), ...Array(max).fill(429)]);
});
