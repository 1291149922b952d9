import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const CLIENT_IDS = { apple: 'test.diary.app', google: 'web.apps.test' };

const formPage = (action, fields) =>
  `<!doctype html><title>Sign in</title><form method="post" action="${action}">${Object.entries(fields)
    .map(([name, value]) => `<input type="hidden" name="${name}" value="${value}">`)
    .join('')}<button>Continue</button></form>`;

/**
 * A local stand-in for Apple and Google: their keys, their sign-in page with one "Continue" button, and
 * Apple's token and revoke calls. Give its `settings` and `providerUrls` to `startTestApp`, with a PUBLIC_URL.
 */
export async function startIdentityProvider() {
  const signing = await generateKeyPair('RS256');
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const appleCalls = [];

  const issue = (provider, claims, { key = signing.privateKey, ...header } = {}) =>
    new SignJWT({
      iss: ISSUERS[provider],
      aud: CLIENT_IDS[provider],
      sub: 'person-1',
      email: 'person@example.test',
      email_verified: true,
      exp: Math.floor(Date.now() / 1000) + 600,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
      .sign(key);

  /** Where the sign-in page at `address` posts, and what. */
  async function approve(address, claims) {
    const { pathname, searchParams } = new URL(address);
    const { client_id: aud, nonce, state, redirect_uri: action } = Object.fromEntries(searchParams);
    const provider = pathname.split('/')[1];
    const fields = { state, id_token: await issue(provider, { aud, nonce, ...claims }) };
    return { action, fields: provider === 'apple' ? { ...fields, code: randomUUID() } : fields };
  }

  async function answer(request) {
    const step = new URL(request.url, url).pathname.split('/')[2];
    if (step === 'keys') return { keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'current' }] };
    if (step === 'authorize') return formPage(...Object.values(await approve(url + request.url)));

    const { client_secret: secret, ...form } = Object.fromEntries(new URLSearchParams(await text(request)));
    await jwtVerify(secret, appleKey.publicKey, {
      issuer: 'TEAM',
      audience: ISSUERS.apple,
      subject: form.client_id,
    });
    appleCalls.push({ step, ...form });
    return step === 'token' ? { refresh_token: `refresh-for-${form.code}` } : {};
  }

  const server = createServer((request, response) =>
    answer(request).then(
      (body) =>
        typeof body === 'string'
          ? response.setHeader('content-type', 'text/html').end(body)
          : response.setHeader('content-type', 'application/json').end(JSON.stringify(body)),
      () => response.writeHead(400).end(),
    ),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const urlsOf = (provider) =>
    Object.fromEntries(
      ['keys', 'authorize', 'token', 'revoke'].map((step) => [step, `${url}/${provider}/${step}`]),
    );

  return {
    issue,
    approve,
    appleCalls,
    providerUrls: { apple: urlsOf('apple'), google: urlsOf('google') },
    settings: {
      GOOGLE_CLIENT_IDS: `${CLIENT_IDS.google},ios.apps.test`,
      APPLE_BUNDLE_ID: CLIENT_IDS.apple,
      APPLE_SERVICES_ID: 'test.diary.web',
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
