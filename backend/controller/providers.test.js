import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { generateKeyPair } from 'jose';
import { MINUTE_MS } from '../durations.js';
import { randomToken, sha256 } from '../service/digests.js';
import { connect, succeed } from '../testing/api-client.js';
import { appFor, statusOf } from '../testing/fixtures.js';
import { startIdentityProvider } from '../testing/identity-provider.js';
import { startTestApp } from '../testing/test-app.js';

const PUBLIC_URL = 'https://diary.example.test';
const APP_URL = 'nutritiondiary://sign-in';
const identity = await startIdentityProvider();
const optionsFor = ({ providerUrls, settings }) => ({
  providerUrls,
  settings: { ...settings, PUBLIC_URL, LOG_LEVEL: 'silent' },
});
const app = await startTestApp(optionsFor(identity));
after(() => app.close().then(identity.close));

const nonce = randomToken();
async function signIn(provider, claims, { header, server = app, ...fields } = {}) {
  const identityToken = await identity.issue(provider, { nonce: sha256(nonce, 'hex'), ...claims }, header);
  return server.call('POST', `/auth/${provider}`, { identityToken, nonce, ...fields });
}

const codeVerifier = randomToken();
const start = (provider, returnTo = APP_URL, server = app) =>
  server.call('POST', '/auth/browser/start', { provider, returnTo, codeChallenge: sha256(codeVerifier) });
const postBack = ({ action, fields }) =>
  app.call('POST', new URL(action).pathname, new URLSearchParams(fields));
const returnedTo = async (form) => new URL((await postBack(form)).headers.get('location'));
const approved = async (provider, claims) => identity.approve((await succeed(start(provider))).url, claims);
const newCode = async () => (await returnedTo(await approved('google'))).searchParams.get('code');
const finish = (code, verifier = codeVerifier) =>
  app.call('POST', '/auth/browser/finish', { code, codeVerifier: verifier });

for (const provider of ['apple', 'google']) {
  test(`${provider}: a subject keeps its account, which is never joined to another by email`, async () => {
    const email = `${provider}@example.test`;
    const byEmail = await app.signUp({ email, password: 'a password' });
    const first = await succeed(signIn(provider, { sub: 'same', email }));
    const again = await succeed(signIn(provider, { sub: 'same', email: undefined }));
    const other = await succeed(signIn(provider, { sub: 'other', email, email_verified: 'false' }));

    assert.deepEqual(again.user, { id: first.user.id, email, provider });
    assert.equal(new Set([byEmail, first, other].map(({ user }) => user.id)).size, 3);
    assert.equal(other.user.email, null);
  });

  test(`${provider}: checks the signature, issuer, audience, expiry and nonce`, async () => {
    const { privateKey: key } = await generateKeyPair('RS256');
    const refused = {
      signature: signIn(provider, {}, { header: { key } }),
      'key id': signIn(provider, {}, { header: { kid: 'retired' } }),
      algorithm: signIn(provider, {}, { header: { alg: 'HS256', key: Buffer.alloc(32) } }),
      issuer: signIn(provider, { iss: 'https://other.example.test' }),
      audience: signIn(provider, { aud: 'another.app' }),
      expiry: signIn(provider, { exp: Math.floor(Date.now() / 1000) - 60 }),
      'no expiry': signIn(provider, { exp: undefined }),
      'no nonce': signIn(provider, { nonce: undefined }),
      'nonce read from the token': signIn(provider, {}, { nonce: sha256(nonce, 'hex') }),
      'not a token': signIn(provider, {}, { identityToken: 'abc' }),
    };
    for (const [fault, reply] of Object.entries(refused)) assert.equal(await statusOf(reply), 401, fault);
  });

  test(`${provider}: the browser flow returns to the app with a code that works once`, async () => {
    const form = await approved(provider);
    assert.equal(form.action, `${PUBLIC_URL}/auth/${provider}/callback`);
    const { href, searchParams } = await returnedTo(form);
    assert.equal(href, `${APP_URL}?code=${searchParams.get('code')}`);
    assert.equal((await succeed(finish(searchParams.get('code')))).user.provider, provider);
    assert.equal(await statusOf(finish(searchParams.get('code'))), 401);
    assert.equal(await statusOf(postBack(form)), 400);
  });
}

test("accepts Google's issuer without a scheme, and each of our client ids", async () => {
  assert.equal(await statusOf(signIn('google', { iss: 'accounts.google.com', aud: 'ios.apps.test' })), 200);
});

test('the browser flow returns only to the app or to this server', async () => {
  assert.equal(await statusOf(start('google', `${PUBLIC_URL}/app/sign-in`)), 200);
  const elsewhere = ['https://other.example.test/', `${PUBLIC_URL}.other.test/`, `${PUBLIC_URL}@other.test/`];
  for (const returnTo of [...elsewhere, 'javascript:alert(1)', 'otherapp://sign-in', '//other.test']) {
    assert.equal(await statusOf(start('google', returnTo)), 400, returnTo);
  }
});

test('the browser flow reports a cancellation or a bad token to the app', async () => {
  const { action, fields } = await approved('google');
  const cancelled = await returnedTo({ action, fields: { state: fields.state, error: 'access_denied' } });
  assert.equal(cancelled.search, '?error=cancelled');
  assert.equal((await returnedTo(await approved('google', { nonce: 'another' }))).search, '?error=failed');
});

test("a browser code needs its own verifier, and doesn't last", async (t) => {
  assert.equal(await statusOf(finish(await newCode(), randomToken())), 401);
  const code = await newCode();
  app.advanceClock(2 * MINUTE_MS);
  t.after(() => app.advanceClock(-2 * MINUTE_MS));
  assert.equal(await statusOf(finish(code)), 401);
});

test("deleting an Apple account revokes the app's access, or says that the user has to", async () => {
  const remove = async (reply) =>
    succeed(connect(app.url, (await succeed(reply)).accessToken)('DELETE', '/account'));
  assert.deepEqual(await remove(signIn('apple', { sub: 'a' }, { authorizationCode: 'c1' })), {
    revokeAppleManually: false,
  });
  assert.deepEqual(identity.appleCalls.at(-1), {
    step: 'revoke',
    client_id: identity.settings.APPLE_BUNDLE_ID,
    token: 'refresh-for-c1',
    token_type_hint: 'refresh_token',
  });
  assert.deepEqual(await remove(signIn('apple', { sub: 'b' })), { revokeAppleManually: true });
});

test('a provider that cannot be reached is a 503, not a wrong token', async (t) => {
  const stopped = await startIdentityProvider();
  const server = await appFor(t, optionsFor(stopped));
  stopped.close();
  assert.equal(await statusOf(signIn('google', {}, { server })), 503);
});

test('says so when the operator has not enabled a provider', async (t) => {
  const server = await appFor(t, { providerUrls: identity.providerUrls });
  assert.deepEqual(await succeed(app.call('GET', '/auth/providers')), { apple: true, google: true });
  assert.deepEqual(await succeed(server.call('GET', '/auth/providers')), { apple: false, google: false });
  for (const { status, body } of [
    await signIn('apple', {}, { server }),
    await start('apple', APP_URL, server),
  ]) {
    assert.deepEqual([status, body.message], [403, 'This server has not enabled sign-in with Apple.']);
  }
});
