import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFaults } from './faults.js';
import { loadKnowledge } from './foods.js';
import { parseEntries } from './parse-entries.js';

const { foods, findFood } = loadKnowledge();

test('every entry is well formed and plausible, and no name has two meanings', () => {
  assert.ok(foods.length >= 4000);
  assert.deepEqual(findFaults(foods), []);
});

test('a name is found whatever its case, number or regional spelling', () => {
  assert.equal(findFood('GREEK YOGHURTS').name, 'Greek yogurt');
  assert.equal(findFood('constructor'), undefined);
});

test('a recipe takes its allergens from its ingredients', () => {
  assert.ok(findFood('peanut butter toast').allergens.includes('peanut'));
});

test('the check finds wrong energy, a wrong portion and a clash of names', () => {
  const text = '[fruit] piece=100 | | vegan\nQuince | | 400 1 10 0\nMedlar | quinces | 44 1 10 0 | cup=900';
  const faults = findFaults(parseEntries(text, 'test.txt')).join('\n');
  for (const fault of [/400 kcal, but/, /cup=900/, /also names Quince/]) assert.match(faults, fault);
});
