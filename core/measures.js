import pluralize from 'pluralize';
import { formatNumber } from './numbers.js';
import { isMeasure, toGrams, toMillilitres } from './text/units.js';

export const KG_PER_POUND = 0.45359237;
export const CM_PER_INCH = 2.54;

const NEVER_PLURAL = ['tsp', 'tbsp', 'small', 'medium', 'large', 'mini', 'regular', 'whole'];

function inSystem(qty, unit, system) {
  if (system !== 'imperial') return [qty, unit];
  if (unit === 'g') return [qty / toGrams(1, 'oz'), 'oz'];
  return unit === 'ml' ? [qty / toMillilitres(1, 'fl oz'), 'fl oz'] : [qty, unit];
}

/** "150 g", "5.3 oz" or "2 slices". */
export function formatAmount(typedQty, typedUnit, system) {
  const [qty, unit] = inSystem(typedQty, typedUnit, system);
  const takesPlural = qty > 1 && !isMeasure(unit) && !NEVER_PLURAL.includes(unit);
  return `${formatNumber(qty, qty < 1 || unit === typedUnit ? 2 : 1)} ${takesPlural ? pluralize(unit) : unit}`;
}

export function feetAndInches(heightCm) {
  const inches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}

export function formatHeight(heightCm, system) {
  if (!heightCm) return '—';
  const { feet, inches } = feetAndInches(heightCm);
  return system === 'imperial' ? `${feet} ft ${inches} in` : `${formatNumber(heightCm)} cm`;
}

export function formatWeight(weightKg, system) {
  if (!weightKg) return '—';
  return system === 'imperial'
    ? `${formatNumber(weightKg / KG_PER_POUND, 1)} lb`
    : `${formatNumber(weightKg, 1)} kg`;
}
