import { formatNumber } from '../numbers.js';
import { energyDisagrees, energyOfMacros, macroKeys } from '../nutrients.js';

const macroGrams = (food) => macroKeys.reduce((sum, key) => sum + (food[key] || 0), 0);

// Labels round each value, so a pure fat or sugar can come to slightly more than its serving.
const outweighsServing = (food) =>
  food.servingUnit === 'g' && food.servingQty > 0 && macroGrams(food) > food.servingQty * 1.02 + 1.5;

/** Why a food's figures look mistyped, or null. Never a reason to refuse them. */
export function cautionAbout(food) {
  if (outweighsServing(food)) {
    return `Protein, carbs and fat add up to ${formatNumber(macroGrams(food), 1)} g, more than the serving weighs.`;
  }
  if (!energyDisagrees(food)) return null;
  const fromMacros = energyOfMacros(food);
  const ratio = food.kcal / fromMacros;
  const cause =
    ratio > 3.7 && ratio < 4.7 ? 'Could that figure be in kJ?' : 'Fibre, alcohol or a typo could explain it.';
  return `Protein, carbs and fat come to about ${formatNumber(fromMacros)} kcal, not ${formatNumber(food.kcal)}. ${cause}`;
}

/** Whether the figures are so far apart that saving them should be asked about. */
export function looksWrong(food) {
  if (outweighsServing(food)) return true;
  if (!energyDisagrees(food)) return false;
  const fromMacros = energyOfMacros(food);
  return Math.abs(fromMacros - food.kcal) > Math.max(50, 0.4 * Math.max(fromMacros, food.kcal));
}
