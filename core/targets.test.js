import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suggestTargets } from './targets.js';

const YEAR = 2026;
const person = { birthYear: 1996, heightCm: 175, weightKg: 75 };

// Resting energy is 10 × 75 + 6.25 × 175 − 5 × 30 = 1,693.75, plus 5, −161 or −78.
const workedKcal = [
  // sex, activity, cut, balanced, bulk
  ['m', 'low', 1990, 2340, 2570],
  ['m', 'moderate', 2240, 2630, 2900],
  ['m', 'high', 2490, 2930, 3220],
  ['f', 'low', 1790, 2110, 2320],
  ['f', 'moderate', 2020, 2380, 2610],
  ['f', 'high', 2250, 2640, 2910],
  ['other', 'low', 1890, 2220, 2440],
  ['other', 'moderate', 2130, 2500, 2750],
  ['other', 'high', 2370, 2790, 3070],
];

for (const [sex, activity, ...expected] of workedKcal) {
  test(`worked targets: ${sex}, ${activity} activity`, () => {
    const kcalFor = (goal) => suggestTargets({ ...person, sex, activity, goal }, YEAR).kcalTarget;
    assert.deepEqual(['cut', 'balanced', 'bulk'].map(kcalFor), expected);
  });
}

test('protein is 1.8 g per kg, fat 30% of calories, and carbs the rest', () => {
  const { proteinTargetG, carbTargetG, fatTargetG } = suggestTargets(
    { ...person, sex: 'm', activity: 'moderate', goal: 'cut' },
    YEAR,
  );
  assert.deepEqual([proteinTargetG, carbTargetG, fatTargetG], [135, 257, 75]);
});

const cutFor = (changes) => {
  const { kcalTarget, formulaKcal, guards } = suggestTargets(
    { ...person, sex: 'f', activity: 'low', goal: 'cut', ...changes },
    YEAR,
  );
  return [formulaKcal, kcalTarget, guards];
};

test('R21: the floor holds at 1,200 kcal, or at maintenance if that is lower', () => {
  assert.deepEqual(cutFor({ birthYear: 1956, heightCm: 150, weightKg: 45 }), [1020, 1200, ['floor']]);
  assert.deepEqual(cutFor({ birthYear: 1946, heightCm: 145, weightKg: 42 }), [890, 1050, ['floor']]);
});

test('no deficit is suggested under 18 or under a BMI of 18.5', () => {
  assert.deepEqual(cutFor({ birthYear: 2010 }), [1870, 2200, ['underAge']]);
  assert.deepEqual(cutFor({ weightKg: 55 }), [1560, 1830, ['lowBmi']]);
});

test('without age, height or weight there is no suggestion', () => {
  for (const key of Object.keys(person))
    assert.equal(suggestTargets({ ...person, [key]: null, activity: 'low', goal: 'cut' }, YEAR), null);
});

test('a cut is never a surplus, carbs never go negative, and the macros add up', () => {
  const anyone = fc.record({
    sex: fc.constantFrom('f', 'm', 'other', null),
    activity: fc.constantFrom('low', 'moderate', 'high'),
    birthYear: fc.integer({ min: 1920, max: 2014 }),
    heightCm: fc.integer({ min: 120, max: 220 }),
    weightKg: fc.integer({ min: 30, max: 300 }),
  });
  const holds = fc.property(anyone, (profile) => {
    const cut = suggestTargets({ ...profile, goal: 'cut' }, YEAR);
    assert.ok(cut.kcalTarget <= suggestTargets({ ...profile, goal: 'balanced' }, YEAR).kcalTarget);
    assert.ok(cut.carbTargetG >= 0);
    assert.ok(
      Math.abs(4 * (cut.proteinTargetG + cut.carbTargetG) + 9 * cut.fatTargetG - cut.kcalTarget) <= 9,
    );
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});
