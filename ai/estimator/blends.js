import { mapNutrients } from '../../core/nutrients.js';
import { fillingGrams, usualGrams } from './portions.js';

const MOST_FOR_PARTS = 0.5;
const LIQUID_GRAMS = 200;

/** Cereal with milk, or a powder in water, is mostly the liquid. */
export const isMadeUpWith = (food, liquid) =>
  food.per100g.kcal > 300 &&
  ['milk', 'water'].includes(liquid.kind) &&
  !['candy', 'cookie', 'cake', 'bread', 'pastry', 'cheese'].includes(food.kind);

/** The mention's food, mixed with the parts that share its weight: "250 g of tea with milk and sugar". */
export function blend({ food, blended = [] }) {
  if (blended.length === 0) return food;
  const grams = blended.map((part) =>
    isMadeUpWith(food, part.food) ? LIQUID_GRAMS : fillingGrams(part.food),
  );
  const partsGrams = grams.reduce((sum, each) => sum + each);
  const share = Math.min(
    blended.some((part) => isMadeUpWith(food, part.food)) ? 1 : MOST_FOR_PARTS,
    partsGrams / (partsGrams + usualGrams(food)),
  );
  const ofParts = (key) =>
    blended.reduce((sum, part, index) => sum + part.food.per100g[key] * grams[index], 0) / partsGrams;
  return { ...food, per100g: mapNutrients((key) => food.per100g[key] * (1 - share) + ofParts(key) * share) };
}
