import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nameFinder, splitPhrases } from './phrases.js';
import { densityOf, toGrams, toMillilitres } from './units.js';

const brief = ({ amount, words, negation }) =>
  [negation && 'no', amount.quantity && amount.quantity * amount.fraction, amount.unit, ...words]
    .filter(Boolean)
    .join(' ');

const CASES = {
  '0,5 l milk, 2 eggs': ['0.5 l milk', '2 egg'],
  '1,250 ml water': ['1250 ml water'],
  'rice 150g chicken 200g': ['150 g rice', '200 g chicken'],
  'pear 2 rice cakes': ['pear', '2 rice cake'],
  '2 x 125g yoghurt': ['250 g yogurt'],
  'a cup and a half of rice': ['1.5 cup rice'],
  '1½ tbsp oil': ['1.5 tbsp oil'],
  'two hundred and fifty grams of cherries': ['250 g cherry'],
  '4-6 prunes': ['5 prune'],
  'mac and cheese and peas': ['mac and cheese', 'pea'],
  'a quarter pounder': ['1 quarter pounder'],
  '330ml can of cola, drank half': ['165 ml cola'],
  'tea without sugar': ['tea', 'no sugar'],
  'a pear and a half': ['1.5 pear'],
  '50% of a 300g steak': ['150 g steak'],
  '200g rice, left 25%': ['150 g rice'],
  '400ml milk, drank all but a quarter': ['300 ml milk'],
  'all but 2 of the 10 wings': ['8 wing'],
  '400ml milk, only drank 150': ['150 ml milk'],
  'a quiche cut into 8 slices, ate 2': ['0.25 quiche'],
  '3 slices of salami at 10g a slice': ['30 g salami'],
  '200ml cola, refilled twice': ['600 ml cola'],
  'a soup bowl of cherries': ['1 bowl cherry'],
  'tea, do not add sugar': ['tea', 'no sugar'],
  'subbed salad for the rice': ['salad', 'no rice'],
  'blood glucose hit 140, 2 plums': ['2 plum'],
  'are eggs good for me?': [],
  'lunch was a piece of cake': ['1 piece cake'],
  '4 crackers at 5g a pop': ['20 g cracker'],
  '200g rice, threw half away': ['100 g rice'],
  'at 7am I had 2 plums': ['2 plum'],
};

for (const [text, expected] of Object.entries(CASES)) {
  test(`splits "${text}"`, () => assert.deepEqual(splitPhrases(text).map(brief), expected));
}

test("a known name stays whole, and a phrase's text holds its amount", () => {
  const phrases = splitPhrases('Had 80 g Oats and More, then tea', nameFinder(['oats and more']));
  assert.deepEqual(
    phrases.map(({ text }) => text),
    ['80 g Oats and More', 'tea'],
  );
});

test('stated energy is read with its basis, and kilojoules are converted', () => {
  assert.deepEqual(splitPhrases('muesli 380 kcal/100g')[0].stated, {
    kcal: 380,
    per: { quantity: 100, unit: 'g' },
  });
  assert.deepEqual(splitPhrases('bar 1,046 kJ')[0].stated, { kcal: 250 });
});

test('weights and volumes convert only through a density', () => {
  assert.equal(toGrams(2, 'kg'), 2000);
  assert.equal(toGrams(200, 'ml'), null);
  assert.equal(toGrams(200, 'ml', densityOf(['oat', 'milk'])), 206);
  assert.equal(toMillilitres(2, 'tbsp'), 30);
});

test('any text gives phrases that are slices of it', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (text) =>
    splitPhrases(text).every((phrase) => phrase.text === text.slice(phrase.start, phrase.end)),
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
