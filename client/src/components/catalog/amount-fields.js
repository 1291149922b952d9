import { readNumber, roundTo } from '../../../../core/numbers.js';
import { toGrams, toMillilitres } from '../../../../core/text/units.js';
import { numberText } from '../../utils/forms';

// Records hold g, ml or pieces. A field may show them in ounces, and gives back the stored figure until it is edited.

const STORED_UNITS = { oz: 'g', 'fl oz': 'ml' };

export const storedUnitOf = (unit) => STORED_UNITS[unit] ?? unit;
const sizeOf = (unit) => toGrams(1, unit) ?? toMillilitres(1, unit) ?? 1;

export const shownUnitOf = (storedUnit, system) =>
  (system === 'imperial' && Object.keys(STORED_UNITS).find((unit) => STORED_UNITS[unit] === storedUnit)) ||
  storedUnit;

export const amountText = (qty, shownUnit) =>
  qty ? numberText(qty / sizeOf(shownUnit), qty < sizeOf(shownUnit) ? 4 : 2) : '';

/** A field's amount in the stored unit: null when blank, NaN when it is no number. */
export function readAmountText(text, shownUnit, storedQty) {
  if (storedQty && text === amountText(storedQty, shownUnit)) return storedQty;
  const typed = readNumber(text);
  return typed && roundTo(typed * sizeOf(shownUnit), 4);
}
