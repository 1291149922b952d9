import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { appFor } from '../testing/fixtures.js';
import { startTestApp } from '../testing/test-app.js';

const BUNDLE = 'index-0123456789abcdef0123456789abcdef.js';
const folder = mkdtempSync(join(tmpdir(), 'nutrition-diary-web-'));
const webFolder = join(folder, 'web');
mkdirSync(webFolder);
const files = {
  'index.html': '<p>page',
  'sw.js': 'worker',
  [BUNDLE]: 'bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('bundle'),
  [`${BUNDLE}.gz`]: gzipSync('bundle'),
  '../outside.txt': 'outside',
};
for (const [name, content] of Object.entries(files)) writeFileSync(join(webFolder, name), content);

const app = await startTestApp({ webFolder });
after(() => app.close().then(() => rmSync(folder, { recursive: true })));

async function get(path, requestHeaders) {
  const { status, headers, body } = await app.call('GET', path, undefined, requestHeaders);
  return { status, text: String(body), cache: headers.get('cache-control'), headers };
}

test('any page address gets index.html, which is never cached', async () => {
  for (const path of ['/', '/index.html', '/app/diary?day=2026-03-18', '/app/foods/1.5/']) {
    const { status, text, cache } = await get(path, { accept: 'text/html,*/*' });
    assert.deepEqual([status, text, cache], [200, '<p>page', 'no-cache'], path);
  }
  assert.equal((await get('/sw.js')).cache, 'no-cache');
});

test('hashed files are cached for good, and sent precompressed', async () => {
  for (const encoding of ['br', 'gzip', 'identity']) {
    const { text, cache, headers } = await get(`/${BUNDLE}`, { 'accept-encoding': encoding });
    assert.deepEqual([text, cache], ['bundle', 'max-age=31536000, immutable']);
    assert.equal(headers.get('content-encoding') ?? 'identity', encoding);
    assert.match(headers.get('content-type'), /javascript/);
    assert.match(headers.get('vary'), /accept-encoding/i);
  }
});

test('a missing file is an uncached 404, and nothing outside the folder is served', async () => {
  const { status, cache } = await get(`/old-${BUNDLE}`);
  assert.deepEqual([status, cache], [404, 'no-store']);
  for (const path of ['/..%2Foutside.txt', '/%00', '/%zz', '/sw.js/x', `/${'a'.repeat(300)}`]) {
    assert.match(String((await get(path)).status), /^4/, path);
  }
});

test('says how to build the web app when it is missing', async (t) => {
  const { call } = await appFor(t, { webFolder: join(folder, 'unbuilt') });
  assert.match((await call('GET', '/')).body.message, /npm start/);
});
