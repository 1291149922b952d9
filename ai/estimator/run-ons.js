import { setOf } from '../../core/text/word-lists.js';
import { canHold, isDish } from './food-kinds.js';
import { foodNamed, loadLexicon } from './lexicon.js';
import { rankFoods } from './ranking.js';
import { vagueNouns } from './word-kinds.js';

const LONGEST_NAME = 8;
const NAMES_IN_A_FAMILY = 12;

// These take one flavour, so in "apple peanut butter" the apple is a food of its own.
const ONE_FLAVOUR = setOf('spread sauce dip oil dressing yogurt bread juice cured-meat');

export const wordsIn = (terms) => terms.map(({ word }) => word);

/** Covers the terms with as few known names as possible: `[{terms, food}]`. Other words join the name after them. */
function cutIntoNames(terms) {
  const best = [{ cost: 0, pieces: [] }];
  for (let end = 1; end <= terms.length; end += 1) {
    const skip = terms[end - 1].role === 'detail' ? 0.4 : 1.5;
    best[end] = { cost: best[end - 1].cost + skip, pieces: best[end - 1].pieces };
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start += 1) {
      const run = terms.slice(start, end);
      const food = run.some(({ role }) => role === 'word') && foodNamed(wordsIn(run));
      if (!food) continue;
      // A plural tends to end a name, and "chicken breast rice" should not reach for "breast rice".
      const isStrained = run.slice(0, -1).some(({ isPlural }) => isPlural);
      const isOtherFood =
        run.length > 1 &&
        !food.name.toLowerCase().includes(run[0].word) &&
        !food.name.toLowerCase().includes(run.at(-1).word);
      const cost = best[start].cost + 1 + (isStrained ? 0.3 : 0) + (isOtherFood ? 0.2 : 0);
      if (cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, { end, food }] };
    }
  }
  const { pieces } = best.at(-1);
  return pieces.map(({ end, food }, index) => ({
    food,
    terms: terms.slice(pieces[index - 1]?.end ?? 0, index === pieces.length - 1 ? terms.length : end),
  }));
}

/** Whether two neighbouring names are one food: "bread wholemeal", "Oreo cookie", "mango ice cream". */
function belongTogether(first, second) {
  const terms = [...first.terms, ...second.terms];
  if (terms.some(({ isEmoji }) => isEmoji)) return false;
  if (second.terms[0].word === 'and' || first.terms.at(-1).word === 'and') return true;
  if (second.terms.length === 1 && vagueNouns.has(second.terms[0].word) && second.food.kind !== 'fruit')
    return true;
  const [{ food, absent, unexplained }] = rankFoods(wordsIn(terms));
  const isOfEither = [first, second].some((piece) => piece.food.kind === food.kind);
  const isReversed =
    food !== first.food && food !== second.food && first.food.kind !== food.kind
      ? false
      : !food.name.toLowerCase().includes(second.terms.at(-1).word) && food !== first.food;
  if (absent === 0 && unexplained.length === 0 && isOfEither && !isReversed) return true;
  if (first.food.tags.includes('brand') && first.food.kind === second.food.kind) return true;
  if (first.terms.at(-1).isPlural || second.food.kind === 'water' || !canHold(second.food, first.food))
    return false;
  if (isDish(second.food)) return true;
  const hasFlavour =
    ONE_FLAVOUR.has(second.food.kind) && second.terms.filter(({ role }) => role === 'word').length > 1;
  return (
    !hasFlavour && loadLexicon().namesHeadedBy.get(second.terms.at(-1).word)?.length >= NAMES_IN_A_FAMILY
  );
}

/** Cuts words without punctuation, such as "salmon asparagus baked potato", into one run for each food. */
export function cutIntoFoods(terms) {
  const pieces = cutIntoNames(terms);
  for (let index = pieces.length - 2; index >= 0; index -= 1) {
    const [first, second] = pieces.slice(index, index + 2);
    if (belongTogether(first, second))
      pieces.splice(index, 2, { ...second, terms: [...first.terms, ...second.terms] });
  }
  return pieces.length > 1 ? pieces.map((piece) => piece.terms) : [terms];
}
