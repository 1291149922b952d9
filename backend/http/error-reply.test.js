import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appFor, withDatabase } from '../testing/fixtures.js';
import { aMeal } from '../testing/records.js';

test('a request that cannot be read gets a 4xx that names the cause', async (t) => {
  const { url } = await appFor(t);
  const cases = [
    ['application/json', '{"email":', 400, 'The request is not valid JSON.'],
    ['application/json', '', 400, 'The request is not valid JSON.'],
    ['application/json', '{"__proto__":{}}', 400, 'The request is not valid JSON.'],
    ['application/json', '{}', 400, 'Email: Enter your email'],
    ['application/json', `"${'a'.repeat(40_000)}"`, 413, 'The request is too large. The limit is 32 KB.'],
    ['application/xml', '<email/>', 415, 'Send the request as JSON.'],
  ];
  for (const [type, body, status, message] of cases) {
    const reply = await fetch(`${url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    assert.deepEqual([reply.status, (await reply.json()).message], [status, message]);
  }
});

test('a failed write is a 500 that shows no internals, and the next one works', async (t) => {
  const app = await appFor(t, { settings: { LOG_LEVEL: 'silent' } });
  const { call } = await app.signUp();
  const rename = (from, to) =>
    withDatabase(app.settings, (db) => db.schema.alterTable(from).renameTo(to).execute());
  const push = () => call('PUT', '/sync', { meals: [aMeal()] });

  await rename('commits', 'away');
  const { status, body } = await push();
  assert.deepEqual(
    [status, body],
    [500, { message: 'Something went wrong on the server. Please try again.' }],
  );
  await rename('away', 'commits');
  assert.equal((await push()).status, 200);
});
