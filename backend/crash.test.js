import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect, pullAll, signUp } from './testing/api-client.js';
import { aMeal } from './testing/records.js';
import { seededRandom } from './testing/sample-diary.js';
import { spawnServer } from './testing/server-process.js';
import { createStorage } from './testing/storage.js';

const KILLS = 20;
const WRITERS = 6;

test(`kill -9 during writes, ${KILLS} times, loses no acknowledged record and splits no request`, async (t) => {
  const storage = await createStorage();
  let server = await spawnServer(storage.settings);
  t.after(() => server.stop().then(storage.remove));
  const { accessToken } = await signUp(server.url);
  const random = seededRandom(9);
  const requests = [];

  for (let round = 0; round < KILLS; round += 1) {
    const call = connect(server.url, accessToken);
    let repliesLeft = 1 + Math.floor(random() * 20);
    async function writeUntilKilled() {
      for (;;) {
        const meals = [aMeal(), aMeal(), aMeal()];
        const reply = await call('PUT', '/sync', { meals }).catch(() => null);
        requests.push({ meals, isAcknowledged: Boolean(reply) });
        if (!reply) return;
        assert.equal(reply.status, 200);
        if ((repliesLeft -= 1) === 0) await server.stop('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
    await server.stop('SIGKILL');
    server = await spawnServer(storage.settings);
  }

  const stored = new Set((await pullAll(connect(server.url, accessToken))).meals.map(({ id }) => id));
  assert.ok(requests.filter(({ isAcknowledged }) => isAcknowledged).length >= KILLS);
  for (const { meals, isAcknowledged } of requests) {
    const count = meals.filter(({ id }) => stored.has(id)).length;
    assert.ok(count === meals.length || (count === 0 && !isAcknowledged));
  }
});
