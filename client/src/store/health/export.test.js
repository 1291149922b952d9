import * as fc from 'fast-check';
import { memoryStore } from '../../../testing/devices';
import { anItem, editMeal, recordMeal, openOffline } from '../../../testing/offline-account';
import { wakeApp } from '../../../testing/phone/app-state';
import { healthTotals, phoneHealth, resetHealth } from '../../../testing/phone/health-samples';
import { switchFeature } from '../device-features';
import { deviceOptionsOf } from '../device-options';
import { createDraft } from '../meals';
import { exportStatusOf, keepExportingMeals } from './export';

const MINUTE_MS = 60_000;
const lasagne = { kcal: 500, proteinG: 30, carbG: 50, fatG: 20 };
const pass = (ms = 10) => jest.advanceTimersByTimeAsync(ms);
const statusOf = ({ id }) => exportStatusOf(account).getState()[id];
const setKcal = ({ id }, kcal) => editMeal(account, id, { items: [anItem({ ...lasagne, kcal })] });

let disk, account, stop;

async function restart() {
  stop?.();
  account = await openOffline(disk);
  stop = keepExportingMeals(account);
  await pass();
}

async function startAfresh() {
  resetHealth();
  disk = memoryStore();
  await restart();
  await switchFeature(account, 'healthExport', true);
}

async function logged(items, place) {
  const meal = await recordMeal(account, items, place);
  await pass();
  return meal;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 12, 12, 30, 5) });
  return startAfresh();
});

test('a nutrient is written only if every item has it, at the time of the meal', async () => {
  await logged([lasagne, { kcal: 20.5, proteinG: 0, carbG: 5 }], { time: '08:15' });
  expect(healthTotals()).toEqual({ energy: 520.5, protein: 30, carbs: 55 });
  expect(phoneHealth.samples[0].at).toEqual(new Date(2026, 2, 12, 8, 15));
});

test('drafts, and meals with no known value, write nothing', async () => {
  await createDraft(account, { items: [anItem(lasagne)] });
  const unknown = await logged([{}]);
  expect(phoneHealth.samples).toEqual([]);
  expect(statusOf(unknown)).toBeUndefined();
});

test('R22: when deleting the old samples fails, the store never holds both', async () => {
  const meal = await logged([lasagne]);
  phoneHealth.fails = (step) => step === 'delete';
  await setKcal(meal, 400);
  await pass();
  expect([healthTotals().energy, statusOf(meal)]).toEqual([500, 'failed']);

  await restart();
  phoneHealth.fails = () => false;
  await pass(MINUTE_MS);
  expect([healthTotals().energy, statusOf(meal)]).toEqual([400, undefined]);
  await account.replica.remove('meals', meal.id);
  await pass();
  expect(phoneHealth.energyHistory).toEqual([500, 0, 400, 0]);
  expect(phoneHealth.samples).toEqual([]);
});

test('a meal whose samples the user removed in the health app can still be edited', async () => {
  const meal = await logged([lasagne]);
  phoneHealth.samples = [];
  await setKcal(meal, 400);
  await pass();
  expect([healthTotals().energy, statusOf(meal)]).toEqual([400, undefined]);
});

test('a meal in the future waits for its time', async () => {
  const meal = await logged([lasagne], { time: '13:00' });
  expect([healthTotals(), statusOf(meal)]).toEqual([{}, 'pending']);
  await pass(31 * MINUTE_MS);
  expect([healthTotals().energy, statusOf(meal)]).toEqual([500, undefined]);
});

test('a month that has not been read yet is not taken for deleted', async () => {
  const meal = await logged([lasagne], { date: '2024-01-05', time: '12:00' });
  await restart();
  expect(account.replica.find('meals', meal.id)).toBeUndefined();
  await account.replica.loadHistory();
  await pass();
  expect(phoneHealth.energyHistory).toEqual([500]);
});

test('with export off nothing is written, yet a deleted meal still loses its samples', async () => {
  const meal = await logged([lasagne]);
  await switchFeature(account, 'healthExport', false);
  await logged([{ kcal: 90 }]);
  await account.replica.remove('meals', meal.id);
  await pass();
  await switchFeature(account, 'healthExport', true);
  await pass();
  expect(phoneHealth.energyHistory).toEqual([500, 0]);
});

test('withdrawn permission switches off this device only, and allowing it again catches up', async () => {
  const meal = await logged([lasagne]);
  phoneHealth.isGranted = false;
  wakeApp();
  await setKcal(meal, 400);
  await pass();
  expect(deviceOptionsOf(account).store.getState().healthExport).toBe('denied');
  expect(account.replica.store.getState().settings.healthExport).toBe(true);
  await switchFeature(account, 'healthExport', true);
  await pass();
  expect(phoneHealth.energyHistory).toEqual([500, 0, 400]);
});

test('deleting the account leaves the samples', async () => {
  await logged([lasagne]);
  await account.storage.erase();
  wakeApp();
  await pass();
  expect(healthTotals().energy).toBe(500);
});

test('through any failures and restarts, the store holds at most one set and ends up right', async () => {
  const step = fc.record({
    kcal: fc.option(fc.integer({ min: 1, max: 900 })),
    restarts: fc.boolean(),
  });
  const faults = fc.array(fc.boolean(), { maxLength: 40, size: 'max' });
  const story = fc.asyncProperty(fc.array(step, { minLength: 1 }), faults, async (steps, failures) => {
    await startAfresh();
    const meal = await logged([lasagne]);
    const coming = [...failures];
    phoneHealth.fails = () => coming.pop();
    for (const { kcal, restarts } of steps) {
      if (kcal === null) await account.replica.remove('meals', meal.id);
      else await account.replica.put('meals', { ...meal, items: [anItem({ ...lasagne, kcal })] });
      await (restarts ? restart() : pass());
      expect(phoneHealth.samples.map(({ nutrient }) => nutrient)).toEqual(Object.keys(healthTotals()));
    }
    coming.length = 0;
    await pass(2 * MINUTE_MS);
    const { kcal } = steps.at(-1);
    expect(healthTotals()).toEqual(kcal === null ? {} : { energy: kcal, protein: 30, carbs: 50, fat: 20 });
  });
  await fc.assert(story, { seed: 22, numRuns: 25 });
});
