import { setOf } from '../../core/text/word-lists.js';
import { canHold, comesInFlavours, drinkKinds, fleshKinds, isDish, toppingKinds } from './food-kinds.js';
import { foodNamed, isCalled, isDescribing, loadLexicon } from './lexicon.js';
import { rankFoods } from './ranking.js';
import { chains, nounsOfKind, vagueNouns } from './word-kinds.js';

const LONGEST_NAME = 8;
const NAMES_IN_A_FAMILY = 12;

// These take one flavour, so in "apple peanut butter" the apple is a food of its own.
const ONE_FLAVOUR = setOf('spread sauce dip oil dressing yogurt bread juice cured-meat');

// What is named before these is on them or beside them.
const TOPPED = setOf('toast water bacon ham granola cereal milk butter oil');

// "Pumpkin porridge" and "sweet potato burger" are one food each.
const BAKED_VEGETABLES = /^(Pumpkin|Sweet potato|Carrot|Zucchini|Beetroot)$/;
const TAKES_VEGETABLES = setOf('porridge pastry cake cookie pancake burger dumpling');

// Any other cheese is eaten on the crackers.
const BAKED_CHEESES = /^(Cheese|Cheddar|Parmesan|Asiago)/;

const FLAVOURS = setOf('fruit dried-fruit candy grain seed potato');
const ALWAYS_FLAVOURED =
  /^(salsa|popsicle|dessert|crepe|compote|preserve|chutney|sorbet|fruit juice|\w+berry sauce)$/;

export const wordsIn = (terms) => terms.map(({ word }) => word);

/** Covers the terms with as few known names as possible: `[{terms, food}]`. Other words join the name after them. */
function cutIntoNames(terms) {
  const best = [{ cost: 0, pieces: [] }];
  for (let end = 1; end <= terms.length; end += 1) {
    const skip =
      terms[end - 1].role === 'detail' || (isDescribing(terms[end - 1].word) && !terms[end - 1].isPlural)
        ? 0.4
        : 1.5;
    best[end] = { cost: best[end - 1].cost + skip, pieces: best[end - 1].pieces };
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start += 1) {
      const run = terms.slice(start, end);
      const food = run.some(({ role }) => role === 'word') && foodNamed(wordsIn(run));
      if (!food) continue;
      // A plural tends to end a name, and "chicken breast rice" should not reach for "breast rice".
      const isStrained = run
        .slice(0, -1)
        .some(
          ({ isPlural, typed }) =>
            isPlural && toppingKinds.has(food.kind) && !food.name.toLowerCase().includes(typed),
        );
      const isOtherFood = run.length > 1 && !run.every(({ word }) => isCalled(food, word));
      const cost =
        best[start].cost +
        1 +
        (isStrained ? 1.2 : run.slice(0, -1).some(({ isPlural }) => isPlural) * 0.3) +
        (isOtherFood ? 0.2 : 0);
      if (cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, { end, food }] };
    }
  }
  const { pieces } = best.at(-1);
  return pieces.map(({ end, food }, index) => ({
    food,
    terms: terms.slice(pieces[index - 1]?.end ?? 0, index === pieces.length - 1 ? terms.length : end),
  }));
}

/** "Papaya salsa", "chocolate popsicle". */
const isFlavourOf = (first, second) =>
  FLAVOURS.has(first.food.kind) &&
  !first.terms.at(-1).isPlural &&
  ALWAYS_FLAVOURED.test(wordsIn(second.terms).join(' '));

/** "Chicken coxinha", "beef pastel": a pastry that holds meat anyway, and which meat. */
const isMeatFilling = (first, second) =>
  fleshKinds.has(first.food.kind) &&
  first.terms.length === 1 &&
  !first.terms[0].isPlural &&
  ['pastry', 'savoury-snack'].includes(second.food.kind) &&
  second.food.diet === first.food.diet;

/** "Sushi rainbow roll" and "Nuun hydration mix" name one thing twice. */
const isSameThing = (first, second) =>
  (first.food.kind === second.food.kind &&
    second.terms.length === 1 &&
    isCalled(first.food, second.terms[0].word)) ||
  (wordsIn(first.terms).join() === 'sushi' && second.terms.at(-1).word === 'roll') ||
  (first.food.tags.includes('brand') &&
    drinkKinds.has(second.food.kind) &&
    /^(mix|drink)$/.test(second.terms.at(-1).word));

const nounsIn = (terms) => wordsIn(terms.filter(({ role }) => role === 'word'));

/** "Little Caesars classic pepperoni" and "besan laddu": one's words are part of the other's own name. */
function isInNameOf(piece, { food }) {
  const { known } = loadLexicon().mainNames.get(food);
  if (piece.terms.at(-1).isPlural) return false;
  if (['flour', 'spice'].includes(piece.food.kind) && ['bread', 'dessert', 'pancake'].includes(food.kind))
    return nounsIn(piece.terms).every((word) => known.has(word));
  const isMenuDish = food.tags.includes('brand') && isDish(food) && canHold(food, piece.food);
  return isMenuDish && nounsIn(piece.terms).every((word) => isCalled(food, word));
}

/** Where the menu item's name starts that ends with the piece at `last`, as in "Starbucks bacon gruyere egg bites". */
function startOfMenuName(pieces, last) {
  for (let from = Math.max(0, last - LONGEST_NAME); from < last - 1; from += 1) {
    if (!chains.has(pieces[from].terms[0].word)) continue;
    const terms = pieces.slice(from, last + 1).flatMap((piece) => piece.terms);
    const [{ food }] = rankFoods(wordsIn(terms));
    if (nounsIn(terms).every((word) => isCalled(food, word))) return from;
  }
  return last;
}

/** Whether two neighbouring names are one food: "bread wholemeal", "Oreo cookie", "mango ice cream". */
function belongTogether(first, second, isMeasuredOut) {
  const terms = [...first.terms, ...second.terms];
  if (terms.some(({ isEmoji }) => isEmoji)) return false;
  if (second.terms[0].word === 'and' || first.terms.at(-1).word === 'and') return true;
  if (first.food === second.food) return true;
  if (second.terms.at(-1).word === 'meat' && first.food.kind === second.food.kind) return true;
  if (second.terms.length === 1 && vagueNouns.has(second.terms[0].word) && second.food.kind !== 'fruit')
    return true;
  if (isInNameOf(first, second) || isInNameOf(second, first)) return true;
  const nouns = nounsIn(terms);
  const lastWord = second.terms.at(-1).word;
  if (chains.has(first.terms.at(-1).word) || (chains.has(second.terms[0].word) && second.terms.length === 1))
    return true;
  if (
    second.terms.length === 1 &&
    nounsOfKind(first.food.kind)[0] === lastWord &&
    !first.terms.at(-1).isPlural
  )
    return true;
  // "Skyr yogurt", "Cornetto ice cream".
  if (
    first.food !== second.food &&
    wordsIn(second.terms).join('-') === first.food.kind &&
    ['yogurt', 'ice-cream'].includes(first.food.kind)
  )
    return true;
  const isBranded = [first, second].some(({ food }) => food.tags.includes('brand'));
  if (
    isBranded &&
    first.food.kind === second.food.kind &&
    (comesInFlavours(first.food) ||
      comesInFlavours(second.food) ||
      (second.terms.length === 1 &&
        !second.food.tags.includes('brand') &&
        nounsOfKind(first.food.kind).includes(lastWord)))
  )
    return true;
  if (
    comesInFlavours(first.food) &&
    !drinkKinds.has(second.food.kind) &&
    (isMeasuredOut ||
      first.food.kind === 'ice-cream' ||
      (first.food.kind === 'bar' && ['cookie', 'cake'].includes(second.food.kind)))
  )
    return true;
  if (first.terms.at(-1).isPlural && toppingKinds.has(second.food.kind)) return false;
  const [{ food, name, absent }] = rankFoods(wordsIn(terms));
  // "Omelette mushroom" is one food. "Rice broccoli" is two, though "broccoli rice" is one.
  const isInOrder =
    name.head === lastWord ||
    (food.kind === first.food.kind && isDish(food) && second.food.kind !== 'fruit') ||
    first.food.kind === 'pasta';
  // "Ham cheese" is no sandwich.
  const addsBread = food.kind === 'sandwich' && name.spoken.includes('and') && !isDish(second.food);
  if (absent === 0 && isInOrder && !addsBread && nouns.every((word) => name.words.includes(word)))
    return true;
  if (['bread', 'salad'].includes(first.food.kind) && /^(sandwich|wrap)$/.test(lastWord)) return true;
  if (first.food.kind === 'bread' && second.food.kind === 'sandwich') return true;
  if (first.food.kind === 'sandwich' && lastWord === 'bread' && second.terms.length > 1) return true;
  if (isMeatFilling(first, second) || isFlavourOf(first, second) || isSameThing(first, second)) return true;
  if (second.food.kind === 'flour' && foodNamed(wordsIn([...second.terms, ...first.terms]))) return true;
  if (
    BAKED_VEGETABLES.test(first.food.name) &&
    TAKES_VEGETABLES.has(second.food.kind) &&
    !TOPPED.has(lastWord)
  )
    return true;
  // The one food that they would make has to be of the second's sort, or the second is lost.
  if (!name.known.has(lastWord) && food.kind !== second.food.kind) return false;
  if (first.terms.at(-1).isPlural || !canHold(second.food, first.food) || TOPPED.has(lastWord)) return false;
  if (first.food.kind === 'cheese' && second.food.kind === 'cracker')
    return BAKED_CHEESES.test(first.food.name);
  // A plain salad's entry has no fish in it.
  if (isDish(second.food)) return !(second.food.kind === 'salad' && fleshKinds.has(first.food.kind));
  if (
    toppingKinds.has(second.food.kind) &&
    toppingKinds.has(first.food.kind) &&
    !['herb', 'spice'].includes(first.food.kind)
  )
    return false;
  const hasFlavour =
    ONE_FLAVOUR.has(second.food.kind) && second.terms.filter(({ role }) => role === 'word').length > 1;
  return !hasFlavour && loadLexicon().namesHeadedBy.get(lastWord)?.length >= NAMES_IN_A_FAMILY;
}

/** Cuts words without punctuation, such as "salmon asparagus baked potato", into one run for each food. */
export function cutIntoFoods(terms, isMeasuredOut) {
  const pieces = cutIntoNames(terms);
  for (let last = pieces.length - 1; last > 1; last -= 1) {
    const from = startOfMenuName(pieces, last);
    const name = pieces.slice(from, last + 1).flatMap((piece) => piece.terms);
    pieces.splice(from, last + 1 - from, { ...pieces[last], terms: name });
    last = from;
  }
  for (let index = pieces.length - 2; index >= 0; index -= 1) {
    const [first, second] = pieces.slice(index, index + 2);
    if (belongTogether(first, second, isMeasuredOut))
      pieces.splice(index, 2, { ...second, terms: [...first.terms, ...second.terms] });
  }
  return pieces.length > 1 ? pieces.map((piece) => piece.terms) : [terms];
}
