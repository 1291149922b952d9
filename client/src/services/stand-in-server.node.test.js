import { aMeal, createPhone, senderTo } from '../../testing/devices';
import { serverAddress, startServer } from '../../testing/server';
import { sendToStandIn } from './stand-in-server';

const logIn = (email, password = 'whatever') =>
  sendToStandIn({ method: 'POST', url: '/auth/login', data: { email, password } });

test('takes any email with 8 characters of password, and keeps each diary on the device', async () => {
  await expect(logIn('ann@example.test', 'seven 7')).rejects.toThrow('at least 8');
  const phone = createPhone(sendToStandIn);
  await phone.signIn({ email: 'a.b@example.test', password: 'whatever' });
  await phone.replica.put('meals', aMeal('lunch'));
  await phone.sync();
  expect([(await phone.meals()).length, phone.outbox()]).toEqual([1, {}]);
  await phone.signIn({ email: 'a_b@example.test', password: 'whatever' });
  expect(await phone.meals()).toEqual([]);
});

test('the real server refuses its tokens', async () => {
  const { accessToken, refreshToken } = await logIn('ann@example.test');
  const stopServer = await startServer();
  const statuses = await Promise.all(
    [
      { url: '/sync', headers: { Authorization: `Bearer ${accessToken}` } },
      { method: 'POST', url: '/auth/refresh', data: { refreshToken } },
    ].map((config) => senderTo(serverAddress)(config).catch(({ status }) => status)),
  );
  await stopServer();
  expect(statuses).toEqual([401, 401]);
});

test.each([
  [true, 'sendToStandIn'],
  [false, ''],
])('with the setting on and __DEV__ %s, the app sends through "%s"', (isDevelopment, name) => {
  global.__DEV__ = isDevelopment;
  process.env.EXPO_PUBLIC_ACCOUNTS = 'stand-in';
  jest.doMock('./server-address', () => ({ serverAddress }));
  jest.isolateModules(() => expect(require('./server').send.name).toBe(name));
});
