import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateMeal } from './index.js';

const firstItem = (text) => estimateMeal({ text }).items[0];

const CASES = [
  ['200 g rice', 'White rice'],
  ['200 g rice, 150 g chicken, 10 g olive oil', 'White rice'],
  ['200 g boiled rice, 10 g oil, 2 g salt', 'White rice'],
  ['200 g rice, 10 g oil, 2 g salt', 'Dry white rice'],
  ['I boiled 100 g of spaghetti and added 10 g of oil and 2 g of salt.', 'Dry pasta'],
  ['I had 420 g of boiled maize flour.', 'Ugali'],
  ['I had 420 g of raw maize flour.', 'Maize flour'],
  ['12 g kool-aid', 'Fruit drink powder'],
  ['250 g kool-aid', 'Kool-Aid'],
];

for (const [text, name] of CASES)
  test(`"${text}" starts with ${name}`, () => assert.equal(firstItem(text).name, name));

test('an assumed state is noted, and is not high confidence', () => {
  const { note, confidence } = firstItem('200 g rice, 10 g oil, 2 g salt');
  assert.match(note, /dry ingredient/);
  assert.notEqual(confidence, 'high');
});
