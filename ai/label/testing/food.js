import { roundTo } from '../../../core/numbers.js';

// Ranges per 100 g of fat, carbohydrate and protein.
const KINDS = [
  { unit: 'g', servings: [25, 30, 33, 40, 45, 55], fat: [1, 28], carb: [45, 62], protein: [4, 10] },
  { unit: 'g', servings: [15, 20, 28, 30], fat: [35, 58], carb: [4, 18], protein: [12, 24] },
  { unit: 'g', servings: [85, 125, 140, 170, 210], fat: [0.2, 9], carb: [3, 22], protein: [1, 14] },
  { unit: 'g', servings: [12.5, 21, 50, 75], fat: [8, 34], carb: [0.1, 3], protein: [14, 28] },
  { unit: 'ml', servings: [15, 200, 240, 250, 330], fat: [0, 3.8], carb: [3, 12], protein: [0, 3.6] },
];

/** A random food: its serving, and `per(qty)` for its exact nutrients in that amount. */
export function randomFood(random) {
  const kind = random.pick(KINDS);
  const [fat, carb, protein] = [kind.fat, kind.carb, kind.protein].map((range) => random.between(...range));
  const fibre = carb * random.between(0, 0.1);
  const per100 = {
    fat,
    carb,
    protein,
    fibre,
    saturates: fat * random.between(0.1, 0.65),
    sugars: carb * random.between(0.05, 0.9),
    sodium: random.between(5, 900),
    kcal: 9 * fat + 4 * (carb + protein) + 2 * fibre,
    kj: 37 * fat + 17 * (carb + protein) + 8 * fibre,
  };
  const per = (qty) =>
    Object.fromEntries(Object.entries(per100).map(([key, value]) => [key, (value * qty) / 100]));
  return { unit: kind.unit, serving: random.pick(kind.servings), per };
}

const toStep = (value, step) => roundTo(Math.round(value / step) * step, 1);

const rounded = (values, stepOf) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, toStep(value, stepOf(key, value))]));

/** US and Canadian rounding: whole grams, and calories to 5 or 10. */
export const roundAmerican = (values) =>
  rounded(
    values,
    (key, value) => ({ kcal: value > 50 ? 10 : 5, sodium: 5, fat: value < 5 ? 0.5 : 1 })[key] ?? 1,
  );

export const roundMetric = (values) =>
  rounded(values, (key) => (['kcal', 'kj', 'sodium'].includes(key) ? 1 : 0.1));
