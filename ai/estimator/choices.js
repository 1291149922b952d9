import { estimateFood } from './estimates.js';
import { headOf } from './lexicon.js';
import { findPortion, namedPortions } from './portions.js';
import { rankFoods } from './ranking.js';

const MOST_CHOICES = 3;

const differs = (a, b) => Math.abs(a - b) > 0.07 * Math.max(a, b, 20);

/** Keeps the first few whose `valueOf` differs from `current` and from each other. */
function distinct(list, current, valueOf) {
  const kept = [];
  for (const each of list) {
    if (
      kept.length < MOST_CHOICES &&
      [current, ...kept.map(valueOf)].every((value) => differs(value, valueOf(each)))
    ) {
      kept.push(each);
    }
  }
  return kept;
}

/** Close foods at the same amount: skimmed for whole milk. Entries are in order of use, so earlier ones lead. */
export function findAlternatives(mention, portion) {
  const { food, words, match } = mention;
  const close = rankFoods(
    [...new Set([...words, ...match.name.words])]
      .filter((word) => word !== headOf(words))
      .concat(headOf(words)),
    { limit: 40 },
  ).filter((other) => other.food !== food && other.food.kind === food.kind && other.hasHead);
  return distinct(close, food.per100g.kcal, (other) => other.food.per100g.kcal).map((other) => {
    const swapped = { ...mention, food: other.food, match: { ...other, unexplained: [] } };
    const own = findPortion(swapped);
    return estimateFood(swapped, own.unit === portion.unit && !portion.isGuess ? own : portion);
  });
}

/** Other sizes and units of the same food, nearest first. */
export function findOtherPortions(mention, portion) {
  if (portion.isWeighed) return [];
  const farness = ({ each, unit }) =>
    Math.abs(Math.log(each / portion.each)) + (unit === portion.unit ? 0 : 0.5);
  const named = namedPortions(mention.food).sort((a, b) => farness(a) - farness(b));
  const scaled = [
    ['small', 0.7],
    ['large', 1.4],
  ].map(([size, factor]) => ({ ...portion, size, each: portion.each * factor, isGuess: false }));
  return distinct(
    [...named, ...(named.length < MOST_CHOICES ? scaled : [])],
    portion.each,
    ({ each }) => each,
  )
    .sort((a, b) => a.each - b.each)
    .map((other) =>
      estimateFood(
        { ...mention, amount: { ...mention.amount, size: other.size } },
        { ...other, quantity: other.unit === portion.unit ? portion.quantity : 1 },
      ),
    );
}
