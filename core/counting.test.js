import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { averageDays, targetsOn, totalMeals } from './counting.js';
import { totalNutrients } from './nutrients.js';

const item = (kcal, fatG = 1) => ({ kcal, proteinG: 0, carbG: 1, fatG });
const meal = (...items) => ({ status: 'saved', items });

test('R11: a true zero counts, and an unknown value marks the day incomplete', () => {
  const totals = totalMeals([meal(item(200, null))]);
  assert.deepEqual(totals, {
    kcal: 200,
    proteinG: 0,
    carbG: 1,
    fatG: null,
    unknown: ['fatG'],
    incomplete: true,
    logged: true,
  });
  assert.equal(totalMeals([meal(item(200, null), item(100, 4))]).fatG, 4);
});

test('drafts never count', () => {
  const draft = { status: 'draft', items: [item(900)] };
  assert.equal(totalMeals([draft, meal(item(100))]).kcal, 100);
  assert.equal(totalMeals([draft]).logged, false);
});

test('totals ignore order, and are incomplete exactly when a value is unknown', () => {
  const value = fc.option(fc.nat(50_000).map((hundredths) => hundredths / 100));
  const items = fc.array(fc.record({ kcal: value, proteinG: value, carbG: value, fatG: value }));
  const holds = fc.property(items, (list) => {
    assert.deepEqual(totalNutrients(list.toReversed()), totalNutrients(list));
    assert.equal(totalNutrients(list).incomplete, list.flatMap(Object.values).includes(null));
  });
  fc.assert(holds, { seed: 1 });
});

test('an average covers logged days and leaves out today', () => {
  const day = (date, ...meals) => ({ day: date, totals: totalMeals(meals) });
  const days = [
    day('2026-03-09', meal(item(2000))),
    day('2026-03-10'),
    day('2026-03-11', meal(item(1000))),
    day('2026-03-12', meal(item(50))),
  ];
  const { kcal, dayCount } = averageDays(days, '2026-03-12');
  assert.deepEqual({ kcal, dayCount }, { kcal: 1500, dayCount: 2 });
  assert.equal(averageDays(days, '2026-03-09'), null);
});

test('R13: a day keeps the target that it had', () => {
  const dated = [
    { date: '2026-03-12', kcalTarget: 2000 },
    { date: '2026-03-02', kcalTarget: 2400 },
  ];
  const on = (day, targets = dated) => targetsOn(day, targets, { kcalTarget: 1800 }).kcalTarget;
  assert.deepEqual(
    [on('2026-01-01'), on('2026-03-09'), on('2026-03-12'), on('2026-03-09', [])],
    [2400, 2400, 2000, 1800],
  );
});
