import { wordsOf } from '../text/tokens.js';
import { densityOf, toGrams } from '../text/units.js';
import { listOf } from '../text/word-lists.js';

// Rough weights in grams, for an amount that a food's own serving can't answer. Each use is shown in a note.

const table = (text) =>
  new Map(listOf(text).map((entry) => [entry.split(' ')[0], Number(entry.split(' ')[1])]));

const PIECES = table(`
  egg 50, banana 118, apple 180, pear 175, orange 130, peach 150, plum 65, kiwi 70, clementine 75, apricot 35, date 8,
  prune 9, grape 5, cherry 8, strawberry 12, blueberry 1.4, raspberry 2, olive 4, tomato 120, carrot 60, potato 170,
  onion 110, avocado 150, almond 1.2, cashew 1.6, peanut 0.9, walnut 4, pecan 3, hazelnut 1.4, pistachio 0.7, nut 1.5,
  cracker 5, cookie 15, biscuit 13, pretzel 3, chip 2, crisp 2, fry 5, nugget 17, meatball 28, dumpling 30, shrimp 10,
  sausage 55, tortilla 45, pancake 40, bagel 100, breast 170, thigh 100, marshmallow 7, gummy 3
`);
const SLICES = table(
  'bread 35, toast 32, sourdough 45, cheese 22, ham 20, bacon 12, salami 8, pizza 110, cake 90',
);
const SOLID_UNITS = table(`
  slice 30, rasher 12, handful 30, scoop 30, square 10, cube 10, pat 5, knob 10, bite 15, pinch 0.5, sprinkle 3,
  little 15, smear 10, dollop 20
`);
const POURED_UNITS = table(`
  glass 250, mug 300, can 330, bottle 500, bowl 300, ladle 120, shot 40, spoon 15, splash 30, drizzle 7, dash 2, sip 20
`);

const lastKnown = (weights, { name }) => weights.get(wordsOf(name).findLast((word) => weights.has(word)));

const knownDensity = ({ name }) => densityOf(wordsOf(name.split(/[,(]/)[0]));

/** Grams per millilitre. */
export const densityOfFood = (food) => knownDensity(food) ?? 1;

/** A cup of milk has one weight. A cup of rice, or of something unfamiliar, has not. */
export const isPourable = (food) => knownDensity(food) >= 0.9;

export const knownPieceGrams = ({ name }) => PIECES.get(wordsOf(name.split(/[,(]/)[0]).at(-1));

/** For a food stored by the piece. An unfamiliar one is taken to hold 2.5 kcal a gram, as baked goods do. */
export const pieceGrams = (food) =>
  knownPieceGrams(food) ??
  lastKnown(SLICES, food) ??
  (Math.ceil((food.kcal ?? 0) / food.servingQty / 2.5) || 100);

/** Grams in one "slice" or "glass" of a food, if that unit has a usual size. */
export function unitGrams(unit, food) {
  if (unit === 'slice') return lastKnown(SLICES, food) ?? SOLID_UNITS.get(unit);
  if (unit === 'piece') return knownPieceGrams(food);
  return POURED_UNITS.has(unit) ? POURED_UNITS.get(unit) * densityOfFood(food) : SOLID_UNITS.get(unit);
}

/** Grams in one of a food's serving units. */
export const gramsPerUnit = (food) =>
  food.servingUnit === 'g' ? 1 : food.servingUnit === 'ml' ? densityOfFood(food) : pieceGrams(food);

/** What a meal item weighs, or null. */
export function gramsOfItem(item) {
  const { basis } = item;
  const isSameUnit = basis?.grams && (basis.unit ?? item.unit) === item.unit;
  return toGrams(item.qty, item.unit) ?? (isSameUnit ? (basis.grams * item.qty) / basis.qty : null);
}
