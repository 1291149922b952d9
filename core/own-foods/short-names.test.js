import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchOwnFoods, ownAlternatives } from './match.js';
import { catalogOf, dish, food } from './testing/catalog.js';

const WHEY = 'Gold Standard 100% Whey Double Rich Chocolate';
const rice = food('Jasmine rice', 45, 'g', 160);
const catalog = catalogOf(
  [
    rice,
    food(WHEY, 31, 'g', 120, { brand: 'Optimum Nutrition' }),
    food('Fairlife whole milk', 240, 'ml', 150),
    food('93/7 ground beef', 112, 'g', 170),
    food('Kohlrabi soup', 300, 'g', 90),
    food("Sarah's granola", 50, 'g', 220),
    food('Cake pop', 1, 'piece', 160, { brand: 'Starbucks' }),
  ],
  [dish('Chicken and rice meal prep', [[rice, 180]], { servings: 4 })],
);

const summary = (items) => items.map(({ name, qty, unit }) => `${name.split(' (')[0]} ${qty} ${unit}`);

test('a distinctive part of a name or brand matches', () => {
  const cases = {
    '2 scoops whey': [`${WHEY} 62 g`],
    '2 scoops of my optimum nutrition whey': [`${WHEY} 62 g`],
    'scoop of gold standard': [`${WHEY} 31 g`],
    '40 g whey protein powder': [`${WHEY} 40 g`],
    '16oz fairlife': ['Fairlife whole milk 473 ml'],
    'milk (fairlife)': ['Fairlife whole milk 240 ml'],
    'fairlife, whey': ['Fairlife whole milk 240 ml', `${WHEY} 31 g`],
    '2 servings meal prep': ['Chicken and rice meal prep 2 serving'],
    '8oz 93/7': ['93/7 ground beef 227 g'],
  };
  for (const [text, expected] of Object.entries(cases)) {
    const { items, isComplete } = matchOwnFoods(text, catalog);
    assert.deepEqual([summary(items), isComplete], [expected, true], text);
  }
});

test('a generic part, another product, an ingredient, a person or a place does not', () => {
  const texts = `milk|whole milk|ground beef|rice|double chocolate|almond milk|fairlife chocolate milk|kohlrabi|no whey
    |lunch with sarah|latte from starbucks|latte, starbucks|starbucks: latte|a meal`;
  for (const text of texts.split('|')) assert.deepEqual(matchOwnFoods(text, catalog).items, [], text);
});

test('a short name that fits two foods offers both, and one that fits a shelf matches none', () => {
  const shelf = (length) =>
    catalogOf(
      ['milk', 'eggs', 'tuna', 'rice'].slice(0, length).map((kind) => food(`Kirkland ${kind}`, 100, 'g', 90)),
    );
  assert.equal(matchOwnFoods('100 g kirkland', shelf(2)).items[0].ties.length, 1);
  assert.deepEqual(matchOwnFoods('100 g kirkland', shelf(4)).items, []);
});

test("a generic part offers the user's food at the typed amount", () => {
  const cases = {
    'half a pound of ground beef': ['93/7 ground beef 227 g'],
    '2 cups of milk': ['Fairlife whole milk 480 ml'],
    rice: ['Jasmine rice 45 g'],
    'almond milk': [],
    chicken: [],
    '450 kcal': [],
  };
  for (const [text, expected] of Object.entries(cases))
    assert.deepEqual(summary(ownAlternatives(text, catalog)), expected, text);
});
