import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createItem, REMEMBERED } from '../items.js';
import { matchOwnFoods } from './match.js';
import { catalogOf, food } from './testing/catalog.js';

const correction = (phrase, kcal, more) => ({
  date: '2026-01-05',
  item: createItem({
    name: 'Wrap',
    qty: 1,
    unit: 'wrap',
    grams: 240,
    kcal,
    source: 'manual',
    corrected: true,
    phrase,
    ...more,
  }),
});
const wrap = correction('chicken wrap', 480);
const kcalOf = (text, corrections, catalog) =>
  matchOwnFoods(text, { ...catalog, corrections }).items.map(({ kcal }) => kcal);

test('R15: the same words give the corrected values, and say why', () => {
  const { items, isComplete } = matchOwnFoods('Chicken wrap', { corrections: [wrap] });
  const [{ kcal, fatG, source, refId, note, corrected }] = items;
  assert.deepEqual(
    [kcal, fatG, source, refId, note, corrected, isComplete],
    [480, null, 'manual', REMEMBERED, 'Your correction from 5 Jan', undefined, true],
  );
});

test('another amount scales a correction', () => {
  assert.deepEqual(
    kcalOf('2 chicken wraps, half a chicken wrap, 60 g chicken wrap', [wrap]),
    [960, 240, 120],
  );
  assert.deepEqual(kcalOf('a chicken wrap', [correction('2 chicken wraps', 900, { qty: 2 })]), [450]);
  assert.deepEqual(kcalOf('3 eggs', [correction('eggs', 160, { qty: 2, unit: 'egg' })]), [240]);
  assert.deepEqual(kcalOf('2 teas with honey', [correction('tea with honey', 40, { unit: 'mug' })]), [80]);
});

test('other words, another size, or an amount that cannot be compared get a fresh estimate', () => {
  for (const text of ['large chicken wrap', 'chicken', 'a bowl of chicken wrap', 'no chicken wrap']) {
    assert.deepEqual(kcalOf(text, [wrap]), [], text);
  }
});

test('the newest correction decides, and can take back the earlier ones', () => {
  assert.deepEqual(kcalOf('chicken wrap', [correction('a chicken wrap', 500), wrap]), [500]);
  assert.deepEqual(
    kcalOf('chicken wrap', [correction('2 chicken wraps', 700, { corrected: false }), wrap]),
    [],
  );
});

test("the user's own food outranks a correction", () => {
  assert.deepEqual(kcalOf('chicken wrap', [wrap], catalogOf([food('Chicken wrap', 1, 'piece', 390)])), [390]);
});
