import { runInThisContext } from 'node:vm';
import { Platform } from 'react-native';
import { dayOf, timeOf } from '../../../core/days.js';
import { memoryStore } from '../../testing/devices';
import { recordMeal, openOffline } from '../../testing/offline-account';
import { wakeApp } from '../../testing/phone/app-state';
import { alertDates, phoneAlerts, resetAlerts } from '../../testing/phone/notifications';
import { switchFeature } from './device-features';
import { createDraft } from './meals';
import { keepReminding } from './reminder';
import { useSession } from './session';
import { saveSettings } from './settings';

// Jest hands tests a copy of `process`, whose TZ changes nothing.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

const settle = () => jest.advanceTimersByTimeAsync(10);
const reminders = () => alertDates().map((date) => `${dayOf(date)} ${timeOf(date)}`);

let account, stop;

async function switchOnAt(localTime) {
  env.TZ = 'Europe/Berlin';
  jest.useFakeTimers({ now: new Date(localTime) });
  resetAlerts();
  account = await openOffline(memoryStore());
  useSession.setState({ account });
  stop = keepReminding(account);
  await switchFeature(account, 'reminderOn', true);
  await settle();
}

afterEach(() => {
  stop();
  if (homeZone) env.TZ = homeZone;
  else delete env.TZ;
});

test('there is one a day at 20:00, for 30 days', async () => {
  await switchOnAt('2026-06-01T09:00');
  expect(reminders()).toEqual(
    Array.from({ length: 30 }, (_, day) => `2026-06-${String(day + 1).padStart(2, '0')} 20:00`),
  );
});

test('a new time replaces the old one, and waits for tomorrow if it has passed', async () => {
  await switchOnAt('2026-06-01T09:00');
  await saveSettings(account, { reminderTime: '08:30' });
  await settle();
  expect(reminders().slice(0, 2)).toEqual(['2026-06-02 08:30', '2026-06-03 08:30']);
  expect(phoneAlerts.waiting.size).toBe(29);
});

test.each([
  ['2026-06-01T17:59', '20:00', '2026-06-01 20:00'],
  ['2026-06-01T18:01', '20:00', '2026-06-02 20:00'],
  ['2026-06-01T23:30', '00:45', '2026-06-03 00:45'],
])('after a save at %s, the next %s reminder is %s, even with the app closed', async (now, time, next) => {
  await switchOnAt(now);
  await saveSettings(account, { reminderTime: time });
  await recordMeal(account, [{ kcal: 100 }], { time: '07:00' });
  await settle();
  stop();
  await settle();
  expect(reminders()[0]).toBe(next);
});

test('a draft skips nothing', async () => {
  await switchOnAt('2026-06-01T19:00');
  await createDraft(account, { rawText: 'soup' });
  await settle();
  expect(reminders()[0]).toBe('2026-06-01 20:00');
});

test.each([
  ['2026-03-28T09:00', 23],
  ['2026-10-24T09:00', 25],
])('it stays at 20:00 when the clocks change after %s', async (now, hoursApart) => {
  await switchOnAt(now);
  const [before, after] = alertDates();
  expect((after - before) / 3_600_000).toBe(hoursApart);
  expect(new Set(alertDates().map(timeOf))).toEqual(new Set(['20:00']));
});

test('a time that the clocks skip comes an hour later that day', async () => {
  await switchOnAt('2026-03-28T09:00');
  await saveSettings(account, { reminderTime: '02:30' });
  await settle();
  expect(reminders().slice(0, 2)).toEqual(['2026-03-29 03:30', '2026-03-30 02:30']);
});

test('it follows the phone to another time zone: on iOS at once, on Android once the app opens', async () => {
  await switchOnAt('2026-06-01T09:00');
  env.TZ = 'America/New_York';
  expect(reminders()[0]).toBe(Platform.OS === 'ios' ? '2026-06-01 20:00' : '2026-06-01 14:00');
  wakeApp();
  await settle();
  expect(reminders()[0]).toBe('2026-06-01 20:00');
  expect(phoneAlerts.waiting.size).toBe(30);
});

test('opening the app tops the days up', async () => {
  await switchOnAt('2026-06-01T09:00');
  jest.setSystemTime(new Date('2026-06-21T09:00'));
  wakeApp();
  await settle();
  expect([reminders().at(-1), phoneAlerts.waiting.size]).toEqual(['2026-07-20 20:00', 30]);
});

test.each([
  ['switching it off', () => switchFeature(account, 'reminderOn', false)],
  [
    'withdrawing permission',
    () => {
      phoneAlerts.isGranted = false;
      wakeApp();
    },
  ],
])('%s cancels every reminder', async (_, end) => {
  await switchOnAt('2026-06-01T09:00');
  await end();
  await settle();
  expect(reminders()).toEqual([]);
});
