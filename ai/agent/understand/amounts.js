import { NUMBER, numberOf } from './figures.js';

const COUNTED = new RegExp(`^(${NUMBER}|an?) (?!(?:g|ml|oz|kg)\\b)(?:of |\\w+ of )?(.+)`);
const MEASURED = /\d (?:g|ml|oz|kg)\b/;
const PACKAGE = /\b(?:can|tin|bottle|pot|tub|bag|pack|packet|carton)s\b/;

/**
 * Puts an amount that stood apart in the message onto its foods. Beside a count it is the total, as in
 * "two shakes, 600 ml", unless the message says "each" or counts packages.
 */
export function withAmount(foods, { amount, plain }) {
  if (!amount) return foods;
  const [size, unit] = amount.split(' ');
  const isBasis = plain.includes(`per ${amount}`);
  const isTotal = /\b(total|in all|altogether|combined|between them)\b/.test(plain);
  return foods.map((food) => {
    if (MEASURED.test(food)) return food;
    const [, count, name] = food.match(COUNTED) ?? [];
    if (!count) return `${amount} ${food}`;
    const isEach = /\b(each|apiece)\b/.test(plain) || (PACKAGE.test(food) && !isTotal);
    if (!isBasis && !isEach && foods.length > 1) return food;
    const times = isEach && !isBasis && !/^an?$/.test(count) ? numberOf(count) : 1;
    return `${times * size} ${unit} ${name}`;
  });
}
