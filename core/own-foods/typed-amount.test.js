import assert from 'node:assert/strict';
import { test } from 'node:test';
import { roundTo } from '../numbers.js';
import { readTypedAmount } from './typed-amount.js';

test('an amount may be a fraction, or name its own unit', () => {
  const cases = [
    ['1/2', 'piece', 'piece', 0.5],
    ['1 1/2', 'oz', 'g', 42.5],
    ['½', 'g', 'g', 0.5],
    ['2,5', 'g', 'g', 2.5],
    ['3 lb', 'oz', 'g', 1360.8],
    ['1 lb 4 oz', 'g', 'g', 567],
    ['31g', 'oz', 'g', 31],
    ['1/2 cup', 'fl oz', 'ml', 120],
    ['8 oz', 'ml', 'ml', 236.6],
    ['8 fl oz', 'ml', 'ml', 236.6],
  ];
  for (const [text, shown, stored, qty] of cases)
    assert.equal(roundTo(readTypedAmount(text, shown, stored).qty, 1), qty, text);
  assert.deepEqual(readTypedAmount(' ', 'g', 'g'), { qty: null });
});

test('anything else is told what the field takes', () => {
  for (const text of ['lots', '1 cup', '1/0', '-3 lb', '2 3', '2 slices'])
    assert.match(readTypedAmount(text, 'oz', 'g').problem, /^Enter a weight/, text);
  assert.match(readTypedAmount('3 lb', 'ml', 'ml').problem, /^Enter a volume/);
  assert.match(readTypedAmount('50 g', 'piece', 'piece').problem, /^Enter a number/);
});
