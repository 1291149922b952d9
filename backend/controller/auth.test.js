import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ACCESS_TOKEN_MS, REFRESH_TOKEN_MS } from '../handler/sign-ins.js';
import { connect, newLogin, pullAll, succeed } from '../testing/api-client.js';
import { appFor, statusOf, withDatabase } from '../testing/fixtures.js';
import { aMeal } from '../testing/records.js';
import { startTestApp } from '../testing/test-app.js';

const app = await startTestApp();
after(app.close);

const refresh = ({ refreshToken }) => app.call('POST', '/auth/refresh', { refreshToken });
const pullStatus = ({ accessToken }) => statusOf(connect(app.url, accessToken)('GET', '/sync'));

test('signs up, then signs in however the email is capitalised or the password composed', async () => {
  const { user, serverTime } = await app.signUp({ email: ' Ada@Example.test ', password: 'crème brûlée' });
  assert.deepEqual(user, { id: user.id, email: 'ada@example.test', provider: 'email' });
  assert.ok(Math.abs(Date.parse(serverTime) - app.now()) < 60_000);

  const login = { email: 'ADA@example.test', password: 'crème brûlée'.normalize('NFD') };
  assert.deepEqual((await succeed(app.call('POST', '/auth/login', login))).user, user);
});

test('stores a password only as an Argon2id hash', async () => {
  const { user, login } = await app.signUp();
  const row = await withDatabase(app.settings, (db) =>
    db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst(),
  );
  assert.match(row.passwordHash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(row).includes(login.password));
});

test('names the field that is wrong', async () => {
  const { status, body } = await app.call('POST', '/auth/signup', { ...newLogin(), password: 'short' });
  assert.deepEqual(
    [status, body],
    [400, { message: 'Password: Use at least 8 characters', field: 'password' }],
  );
  assert.equal((await app.call('POST', '/auth/signup', { ...newLogin(), email: 'ada' })).body.field, 'email');
});

test('two sign-ups at once with one email make one account', async () => {
  const login = newLogin();
  const statuses = await Promise.all([1, 2].map(() => statusOf(app.call('POST', '/auth/signup', login))));
  assert.deepEqual(statuses.sort(), [200, 409]);
});

test('a wrong password and an unknown email get the same 401', async () => {
  const { login } = await app.signUp();
  for (const wrong of [{ ...login, password: 'nope' }, newLogin()]) {
    const { status, body } = await app.call('POST', '/auth/login', wrong);
    assert.deepEqual([status, body], [401, { message: 'The email or password is wrong.' }]);
  }
});

test('R24: a refresh whose reply was lost can be repeated, even days later', async () => {
  const first = await app.signUp();
  await succeed(refresh(first));
  app.advanceClock(3 * 24 * 60 * 60 * 1000);
  const second = await succeed(refresh(first));
  assert.equal(await pullStatus(second), 200);
  assert.equal(await statusOf(refresh(second)), 200);
});

test('R24: after a rejected refresh, signing in again uploads to the same account', async () => {
  const first = await app.signUp();
  await succeed(app.call('POST', '/auth/logout', { refreshToken: first.refreshToken }));
  assert.equal(await statusOf(refresh(first)), 401);

  const again = await succeed(app.call('POST', '/auth/login', first.login));
  assert.equal(again.user.id, first.user.id);
  const call = connect(app.url, again.accessToken);
  await succeed(call('PUT', '/sync', { meals: [aMeal(), aMeal()] }));
  assert.equal((await pullAll(call)).meals.length, 2);
});

test('reuse of an old refresh token ends its chain, and no other', async () => {
  const first = await app.signUp();
  const otherDevice = await succeed(app.call('POST', '/auth/login', first.login));
  const third = await succeed(refresh(await succeed(refresh(first))));

  assert.equal(await statusOf(refresh(first)), 401);
  assert.equal(await statusOf(refresh(third)), 401);
  assert.equal(await pullStatus(third), 401);
  assert.equal(await pullStatus(otherDevice), 200);
});

test('two holders of one refresh token cannot both carry on', async () => {
  const first = await app.signUp();
  const [mine, theirs] = [await succeed(refresh(first)), await succeed(refresh(first))];
  const next = await succeed(refresh(theirs));
  assert.equal(await statusOf(refresh(mine)), 401);
  assert.equal(await pullStatus(next), 401);
});

test('signing out stops the access token at once, and can be repeated', async () => {
  const user = await app.signUp();
  assert.equal(await pullStatus(user), 200);
  for (const refreshToken of [user.refreshToken, user.refreshToken, 'unknown']) {
    await succeed(app.call('POST', '/auth/logout', { refreshToken }));
  }
  assert.equal(await pullStatus(user), 401);
});

test('tokens expire by the server clock', async () => {
  const first = await app.signUp();
  assert.equal(await pullStatus(first), 200);
  app.advanceClock(ACCESS_TOKEN_MS);
  assert.equal(await pullStatus(first), 401);
  const second = await succeed(refresh(first));
  app.advanceClock(REFRESH_TOKEN_MS);
  assert.equal(await statusOf(refresh(second)), 401);
});

test('accepts only its own tokens, each for its own use', async (t) => {
  const { accessToken, refreshToken } = await app.signUp();
  const elsewhere = await (await appFor(t)).signUp();
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
  for (const token of [refreshToken, elsewhere.accessToken, unsigned, 'stand-in-token']) {
    assert.equal(await pullStatus({ accessToken: token }), 401);
  }
  assert.equal(await statusOf(refresh({ refreshToken: accessToken })), 401);
});
