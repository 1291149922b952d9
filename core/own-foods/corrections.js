import { formatDay } from '../days.js';
import { createItem, REMEMBERED } from '../items.js';
import { roundTo } from '../numbers.js';
import { scaleNutrients } from '../nutrients.js';
import { splitPhrases } from '../text/phrases.js';
import { toGrams, toMillilitres } from '../text/units.js';
import { perObject } from './memo.js';
import { keyOf } from './names.js';
import { gramsOfItem } from './weights.js';

/** The food words of a run of phrases. Only the first amount may differ: "2 teas with 1 sugar". */
const signatureOf = (phrases) =>
  phrases
    .map(({ words, amount, link, negation, stated }, index) =>
      [
        ...(index > 0 ? [link, negation, amount.quantity, amount.unit] : []),
        amount.size,
        keyOf(words),
        stated && JSON.stringify(stated),
      ].join(),
    )
    .join('|');

const readCorrected = perObject(({ phrase }) => {
  const phrases = splitPhrases(phrase);
  return { signature: signatureOf(phrases), length: phrases.length, amount: phrases[0]?.amount };
});

/** Null when the two can't be compared. */
function ratio(quantity, unit, toQuantity, toUnit) {
  if (unit === toUnit) return quantity / toQuantity;
  const convert = [toGrams, toMillilitres].find((each) => each(1, unit) && each(1, toUnit));
  return convert ? convert(quantity, unit) / convert(toQuantity, toUnit) : null;
}

/** How many times the corrected item the new phrase asks for, or null. */
function timesCorrected({ amount, words }, item, before) {
  const count = (amount.quantity ?? 1) * amount.fraction;
  // "Eggs" were two eggs, so "3 eggs" are one and a half times as many.
  const countsPieces = amount.isCounted && !amount.unit && ['piece', words.at(-1)].includes(item.unit);
  if (countsPieces && before.quantity === null) return count / item.qty;
  // "Eggs" says nothing of how many, whatever "3 eggs" came to.
  if (amount.quantity === null && before.unit) return null;
  return (
    ratio(count, amount.unit, (before.quantity ?? 1) * before.fraction, before.unit) ??
    ratio(count, amount.unit, item.qty, item.unit) ??
    (gramsOfItem(item) ? ratio(count, amount.unit, gramsOfItem(item), 'g') : null)
  );
}

function repeat({ item, date }, times) {
  return createItem({
    name: item.name,
    qty: roundTo(item.qty * times, 4),
    unit: item.unit,
    grams: gramsOfItem(item) && gramsOfItem(item) * times,
    ...scaleNutrients(item, times),
    source: 'manual',
    refId: REMEMBERED,
    note: `Your correction from ${formatDay(date, 'd MMM')}${times === 1 ? '' : ', scaled to this amount'}`,
    allergens: item.allergens,
  });
}

/**
 * From corrections, newest first, a function that gives `{item, length}` for the longest run at the start of
 * some phrases that the user has corrected before.
 */
export function correctionFinder(corrections) {
  const newest = new Map();
  let longest = 0;
  for (const correction of corrections) {
    const { signature, length } = readCorrected(correction.item);
    if (!newest.has(signature)) newest.set(signature, correction);
    longest = Math.max(longest, length);
  }
  return (phrases) => {
    for (let length = Math.min(longest, phrases.length); length > 0; length -= 1) {
      const found = newest.get(signatureOf(phrases.slice(0, length)));
      const times =
        found?.item.corrected && timesCorrected(phrases[0], found.item, readCorrected(found.item).amount);
      if (times > 0) return { item: repeat(found, times), length };
    }
    return undefined;
  };
}
