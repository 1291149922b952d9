import { formatNumber } from '../numbers.js';
import { energyDisagrees, energyOfMacros, macroKeys } from '../nutrients.js';

/** Why a food's figures look mistyped, or null. Never a reason to refuse them. */
export function cautionAbout(food) {
  const macroGrams = macroKeys.reduce((sum, key) => sum + (food[key] || 0), 0);
  // Labels round each value, so a pure fat or sugar can come to slightly more than its serving.
  if (food.servingUnit === 'g' && food.servingQty > 0 && macroGrams > food.servingQty * 1.02 + 1.5) {
    return `Protein, carbs and fat add up to ${formatNumber(macroGrams, 1)} g, more than the serving weighs.`;
  }
  if (!energyDisagrees(food)) return null;
  const fromMacros = energyOfMacros(food);
  const ratio = food.kcal / fromMacros;
  const cause =
    ratio > 3.7 && ratio < 4.7 ? 'Could that figure be in kJ?' : 'Fibre, alcohol or a typo could explain it.';
  return `Protein, carbs and fat come to about ${formatNumber(fromMacros)} kcal, not ${formatNumber(food.kcal)}. ${cause}`;
}
