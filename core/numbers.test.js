import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatNumber, readNumber } from './numbers.js';

test('R5: numbers are read as people type them', () => {
  const readings = {
    '2,5': 2.5,
    ' 70,5 ': 70.5,
    '0,125': 0.125,
    '1,250': 1250,
    '1 250': 1250,
    '1,250.5': 1250.5,
    '.5': 0.5,
    '12.': 12,
    '１２': 12,
    0: 0,
    '-3': -3,
  };
  for (const [typed, number] of Object.entries(readings)) assert.equal(readNumber(typed), number, typed);
});

test('blank is unknown, and anything else that is no number is NaN', () => {
  for (const blank of ['', '  ', null, undefined]) assert.equal(readNumber(blank), null);
  for (const typed of ['abc', '1e3', '0x10', '1,2,3', '1.2.3', '12 g', '-', ','])
    assert.ok(Number.isNaN(readNumber(typed)), typed);
});

test('what is shown reads back as the same number', () => {
  const readsBack = fc.property(
    fc.nat(1e9),
    (hundredths) => readNumber(formatNumber(hundredths / 100, 2)) === hundredths / 100,
  );
  fc.assert(readsBack, { seed: 1 });
  assert.equal(formatNumber(null), '—');
});
