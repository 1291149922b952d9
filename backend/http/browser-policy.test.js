import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appFor } from '../testing/fixtures.js';

const preflight = async ({ call }, origin) =>
  (await call('OPTIONS', '/sync', undefined, { origin, 'access-control-request-method': 'PUT' })).headers;

async function allowedOf(app, origins) {
  const replies = await Promise.all(origins.map((origin) => preflight(app, origin)));
  return replies.map((headers) => headers.get('access-control-allow-origin')).filter(Boolean);
}

const [EXPO, LISTED] = ['http://localhost:8081', 'https://app.example.test'];
const origins = [EXPO, LISTED, 'http://localhost:3000', 'http://other.example.test:8081', 'null'];

test('only the Expo dev server may call from another origin', async (t) => {
  const app = await appFor(t);
  assert.deepEqual(await allowedOf(app, origins), [EXPO]);
  assert.match((await preflight(app, EXPO)).get('access-control-allow-methods'), /PUT, DELETE/);
  const refused = await app.call('GET', '/sync', undefined, { origin: EXPO });
  assert.deepEqual([refused.status, refused.headers.get('access-control-allow-origin')], [401, EXPO]);
});

test('in production only the listed origins may', async (t) => {
  const app = await appFor(t, {
    settings: { NODE_ENV: 'production', RATE_LIMITS: 'on', CORS_ORIGINS: `${LISTED}/` },
  });
  assert.deepEqual(await allowedOf(app, origins), [LISTED]);
});

test('the content policy allows inline styles, picked photos and plain HTTP, but no inline script', async (t) => {
  const { headers } = await (await appFor(t)).call('GET', '/health');
  const policy = headers.get('content-security-policy');
  assert.match(policy, /^default-src 'self';style-src 'self' 'unsafe-inline';img-src 'self' blob: data:;/);
  assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
  assert.equal(headers.get('strict-transport-security'), null);
});
