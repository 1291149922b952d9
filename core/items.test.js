import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createItem, withAmount, withNutrient } from './items.js';
import { nutrientsOf } from './nutrients.js';
import { mealItemSchema } from './records.js';

const rice = createItem({
  name: 'Rice',
  qty: 100,
  unit: 'g',
  kcal: 130,
  proteinG: 2.7,
  carbG: 28,
  source: 'ai',
});
const stored = (item) => mealItemSchema.parse(JSON.parse(JSON.stringify(item)));

test('R9: an amount rescales once, through a save, and unknown stays unknown', () => {
  const doubled = stored(withAmount(rice, 200));
  assert.deepEqual(nutrientsOf(doubled), { kcal: 260, proteinG: 5.4, carbG: 56, fatG: null });
  assert.deepEqual(nutrientsOf(withAmount(doubled, 100)), nutrientsOf(rice));
});

test('no run of changes to the amount makes the values drift', () => {
  const holds = fc.property(fc.array(fc.integer({ min: 1, max: 1500 })), (amounts) => {
    const wandered = amounts.reduce((item, qty) => stored(withAmount(item, qty)), rice);
    assert.deepEqual(nutrientsOf(withAmount(wandered, 100)), nutrientsOf(rice));
  });
  fc.assert(holds, { seed: 1 });
});

test('a change of unit converts when the weight is known, in either order', () => {
  const eggs = createItem({ name: 'Egg', qty: 2, unit: 'egg', grams: 100, kcal: 143, source: 'ai' });
  assert.equal(withAmount(withAmount(eggs, 150), 150, 'g').kcal, 215);
  assert.equal(withAmount(withAmount(eggs, 2, 'g'), 150).kcal, 215);
  assert.equal(withAmount(eggs, 2, 'piece').kcal, 143);
  assert.equal(withAmount(rice, 1, 'oz').kcal, 37);
});

test('a typed value becomes the basis, and the item a correction', () => {
  const corrected = withNutrient(withAmount(rice, 200), 'kcal', 300);
  assert.deepEqual([corrected.source, corrected.corrected], ['manual', true]);
  assert.deepEqual(nutrientsOf(withAmount(corrected, 100)), {
    kcal: 150,
    proteinG: 2.7,
    carbG: 28,
    fatG: null,
  });
});
