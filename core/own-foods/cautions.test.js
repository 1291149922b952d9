import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cautionAbout, looksWrong } from './cautions.js';
import { food } from './testing/catalog.js';

const bar = (changes) => food('Bar', 50, 'g', 200, { proteinG: 10, carbG: 22, fatG: 8, ...changes });

test('figures that agree, or are partly unknown, raise no caution', () => {
  assert.equal(cautionAbout(bar()), null);
  assert.equal(cautionAbout(bar({ kcal: 900, fatG: null })), null);
});

test('R6: a caution names the likely cause', () => {
  assert.match(cautionAbout(bar({ kcal: 837 })), /about 200 kcal, not 837.*kJ/);
  assert.match(cautionAbout(bar({ kcal: 20 })), /typo/);
  assert.match(cautionAbout(bar({ servingQty: 5 })), /more than the serving weighs/);
});

test('only a wide gap looks wrong', () => {
  for (const changes of [{ kcal: 837 }, { kcal: 20 }, { servingQty: 5 }]) assert.ok(looksWrong(bar(changes)));
  for (const changes of [{}, { kcal: 150 }, { kcal: null }]) assert.ok(!looksWrong(bar(changes)));
});
