import { isDish } from './food-kinds.js';
import { foodNamed, isCalled, isDescribing } from './lexicon.js';
import { chains, partWords, vagueNouns, variantWords } from './word-kinds.js';

// An estimate is as sure as its likely error is small, in kcal: a vague pinch of salt is still "high".
const HIGH_UP_TO = { kcal: 24, share: 0.15 };
const MEDIUM_UP_TO = { kcal: 70, share: 0.42 };

/** The words that the matched food does not account for, leaving out those that hardly matter. */
export const strayWords = ({ match }) =>
  match.unexplained.filter((word) => !isDescribing(word) && !chains.has(word) && !partWords.has(word));

/** A branded food found by everyday words alone, as in "lemon slice", may well be another maker's. */
const isAssumedBrand = ({ food, match, words }) =>
  food.tags.includes('brand') &&
  !match.name.isMain &&
  words.every((word) => vagueNouns.has(word) || foodNamed([word])?.tags.includes('brand') === false) &&
  !isCalled(food, words[0]);

// How much water and fat these hold differs from one kitchen to the next.
const HOME_MADE_KINDS = new Set(['bread', 'porridge', 'pancake', 'curry', 'stew']);
const variesByCook = ({ kind, reference, tags }) =>
  HOME_MADE_KINDS.has(kind) && !reference && !tags.includes('brand');

function foodError(mention) {
  const { match, food, included = [] } = mention;
  const base = isDish(food) && !food.tags.includes('brand') ? 0.13 : 0.07;
  return (
    base +
    0.05 * match.unexplained.filter((word) => variantWords.has(word) && word !== 'raw').length +
    0.1 * (Number(variesByCook(food)) + Number(Boolean(mention.isStateAssumed))) +
    0.1 * strayWords(mention).length +
    0.2 * (match.absent + Number(isAssumedBrand(mention))) +
    0.06 * included.length
  );
}

const PACK_UNITS = new Set(['bag', 'packet', 'box', 'bottle', 'container', 'scoop', 'bowl']);
const STANDARD_UNITS = new Set(['cup', 'tbsp', 'tsp', 'can']);
// One of these may be any size. For the baked ones, "small" or "large" narrows it down.
const SIZED_BY_BAKER = new Set(['pastry', 'cookie']);
const ANY_SIZE = new Set(['cake', 'meat', 'poultry', 'fish', 'candy', ...SIZED_BY_BAKER]);

function portionError({ food, amount }, { isWeighed, isKnown, isGuess, unit }) {
  if (isWeighed) return 0;
  if (isGuess || amount.isLoose) return 0.3;
  if (!isKnown) return 0.35;
  const isUnsizedPack = PACK_UNITS.has(unit) && !amount.size;
  const isLooselyPacked = unit === 'cup' && food.kind === 'meat';
  if (isUnsizedPack || isLooselyPacked) return 0.2;
  if (food.tags.includes('brand') || STANDARD_UNITS.has(unit)) return 0.08;
  if (amount.size && SIZED_BY_BAKER.has(food.kind)) return 0.12;
  return isDish(food) || ANY_SIZE.has(food.kind) ? 0.25 : 0.12;
}

export function judgeConfidence(mention, portion, kcal) {
  if (mention.stated?.kcal >= 0) return 'high';
  if (!mention.match.hasHead || mention.match.absent > 0) return 'low';
  const share = Math.hypot(foodError(mention), portionError(mention, portion));
  const isWithin = (limit) => share <= limit.share || share * kcal <= limit.kcal;
  const isFullyRead = strayWords(mention).length === 0 && !mention.naming.some(({ misspelt }) => misspelt);
  if (isWithin(HIGH_UP_TO) && isFullyRead) return 'high';
  return isWithin(MEDIUM_UP_TO) ? 'med' : 'low';
}
