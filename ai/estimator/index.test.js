import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseMealReplySchema } from '../../core/ai-items.js';
import { limits } from '../../core/limits.js';
import { estimateMeal } from './index.js';

const itemsOf = (text) => estimateMeal({ text }).items;
const kcalOf = (text) => itemsOf(text).reduce((sum, item) => sum + item.kcal, 0);
const amountsOf = (text) => itemsOf(text).map(({ qty, unit }) => `${qty} ${unit}`);

test('R5: a decimal comma is one number', () => {
  assert.deepEqual(amountsOf('0,5 l milk, 2 eggs'), ['0.5 l', '2 egg']);
  assert.equal(itemsOf('0,5 l milk')[0].kcal, itemsOf('500 ml milk')[0].kcal);
});

test('R8: a unit never holds a number', () => {
  assert.deepEqual(amountsOf('80 g oats'), ['80 g']);
  assert.doesNotMatch(itemsOf('6 inch turkey sub')[0].unit, /\d/);
});

test('an item says what was assumed, and offers other foods and portions', () => {
  const [eggs, milk] = itemsOf('I had 2 large eggs and a glass of whole milk');
  assert.match(eggs.note, /^2 large.*, \d+ g each/);
  assert.equal(eggs.phrase, '2 large eggs');
  assert.deepEqual(eggs.allergens, ['egg']);
  assert.ok(milk.alternatives.length > 0 && milk.alternatives.every(({ name }) => /milk/i.test(name)));
  assert.ok(milk.portions.length > 0 && milk.portions.every(({ grams }) => grams !== milk.grams));
});

test('an unknown food stays, without values', () => {
  const [, { name, kcal, confidence }] = itemsOf('toast, 200g zorblat');
  assert.deepEqual([name, kcal, confidence], ['Zorblat', null, 'low']);
});

test('calories alone are one item with unknown macros', () => {
  assert.deepEqual(
    itemsOf('450 kcal').map(({ kcal, fat_g }) => [kcal, fat_g]),
    [[450, null]],
  );
});

test('an amount past the limits is split, and an absurd one gets no values', () => {
  assert.ok(itemsOf('2 kg butter').length > 1);
  assert.ok(Math.abs(kcalOf('2 kg butter') - 20 * kcalOf('100 g butter')) < 2);
  assert.equal(itemsOf('9000 kg rice')[0].kcal, null);
});

test("the phone's matches are left out, unless they are part of a longer food", () => {
  const reply = (text, phrase) => estimateMeal({ text, catalogMatches: [{ phrase, name: 'Mine' }] });
  const names = ({ items }) => items.map(({ name }) => name);
  assert.deepEqual(names(reply('150g greek yogurt with honey', '150g greek yogurt')), ['Honey']);
  const overruled = reply('mac and cheese', 'cheese');
  assert.deepEqual([names(overruled), overruled.overruledMatches], [['Macaroni and cheese'], ['cheese']]);
});

test("the user's own food is used, and no food beside it is lost", () => {
  for (const [text, phrase, rest] of [
    ['milk and almond milk', 'milk', 'Almond milk'],
    ['egg and egg fried rice', 'egg', 'Egg fried rice'],
    ['chicken in curry sauce', 'chicken', 'Curry sauce'],
    ['chicken in a wrap', 'chicken', 'Flour tortilla'],
    ['chicken and rice', 'chicken', 'White rice'],
    ['2 eggs fried in butter', '2 eggs', 'Butter'],
  ]) {
    const { items, overruledMatches } = estimateMeal({ text, catalogMatches: [{ phrase, name: 'Mine' }] });
    assert.deepEqual([items.map(({ name }) => name), overruledMatches], [[rest], []], text);
  }
});

const PIECES =
  `2 0 1/2 100g 99999 1e9 0,5 x each per of a half cup slice large kcal 300 protein with and no or on in from
  left ate shared between people more twice total , . ( ) : - / ? rice egg cheese sandwich salad pizza milk coffee bun
  constructor __proto__ raw fried the made tomorrow zorb 🍌 日本 % oz whole skin people weighing`.split(
    /\s+/,
  );
const wordSoup = fc.array(fc.constantFrom(...PIECES), { maxLength: 14 }).map((words) => words.join(' '));

function assertValid(text) {
  const { items } = parseMealReplySchema.parse(estimateMeal({ text }));
  assert.ok(items.every(({ phrase = '' }) => text.includes(phrase)));
}

test('any text gives a valid reply', () => {
  fc.assert(fc.property(fc.oneof(wordSoup, wordSoup, fc.string({ unit: 'grapheme' })), assertValid), {
    seed: 1,
    numRuns: Number(process.env.FUZZ_RUNS ?? 1500),
  });
});

test('the longest repetitive texts finish with a valid reply', () => {
  for (const piece of [
    ...PIECES.map((word) => `${word} `),
    'a',
    '9',
    '🍌',
    'egg,',
    'ham and ',
    'rice with ',
  ]) {
    assertValid(piece.repeat(limits.mealText).slice(0, limits.mealText));
  }
});

const food = fc.constantFrom(
  'rice',
  'cheddar',
  'banana',
  'salmon',
  'almonds',
  'lentil soup',
  'olive oil',
  'bread',
);
const grams = fc.integer({ min: 1, max: 200 });

test('doubling an amount doubles the values', () => {
  const doubles = (name, weight, unit) => {
    const quantity = unit === 'g' ? weight : (weight % 4) + 1;
    return (
      Math.abs(kcalOf(`${2 * quantity} ${unit} ${name}`) - 2 * kcalOf(`${quantity} ${unit} ${name}`)) < 0.3
    );
  };
  fc.assert(fc.property(food, grams, fc.constantFrom('g', 'tbsp', 'oz'), doubles), { seed: 1 });
});

test('the order of items does not change the total', () => {
  const parts = fc.array(
    fc.tuple(grams, food).map(([weight, name]) => `${weight}g ${name}`),
    { minLength: 2, maxLength: 5 },
  );
  const isSame = (list) => Math.abs(kcalOf(list.join(', ')) - kcalOf(list.toReversed().join(', '))) < 0.01;
  fc.assert(fc.property(parts, isSame), { seed: 1 });
});
