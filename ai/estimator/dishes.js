import { isMeasure } from '../../core/text/units.js';
import { breadedKinds, canHold, drinkKinds, isDish, toppingKinds } from './food-kinds.js';
import { foodNamed, keywordsOf } from './lexicon.js';
import { hasAmount, identify } from './mentions.js';
import { findPortion } from './portions.js';
import { mildWords } from './word-kinds.js';

// A dish is a food and what the text puts with, on or in it. Each thing in it has to be counted once.

const OPENING_LINKS = new Set(['with', 'made', 'on', 'in', 'fried', ':', '(', 'from', 'or']);
const RECIPE_LINKS = new Set(['made', ':', '(']);
const BARE_DISH = /^(sandwich|sub|wrap|salad|smoothie|bowl|toastie|panini|stir fry|shake)$/;

const isWeighed = ({ amount }) => isMeasure(amount.unit);
const kcalOf = (mention) => {
  const { quantity, each } = findPortion(mention);
  return (quantity * each * mention.food.per100g.kcal) / 100;
};

/** "A bun" after "on" describes the dish, as does a weight that closes the description. */
const isDescriptive = (part, head) =>
  !part.stated &&
  (!hasAmount(part) ||
    (part.amount.count === 1 &&
      !part.amount.isCounted &&
      !part.amount.unit &&
      !part.amount.size &&
      ['on', 'in', 'from', 'made', 'or'].includes(part.link)) ||
    (part.isWeighedAfter && !isWeighed(head) && part.isLastOfDish));

function group(mentions) {
  const dishes = [];
  for (const mention of mentions) {
    const dish = dishes.at(-1);
    const last = dish?.parts.at(-1);
    const opens =
      OPENING_LINKS.has(mention.link) || (mention.link === null && dish?.head.terms.at(-1)?.value === 'of');
    const isListed = last && ['and', ',', null].includes(mention.link) && !['from', 'or'].includes(last.link);
    const isOwnCourse =
      mention.food &&
      (isDish(mention.food) || (drinkKinds.has(mention.food.kind) && !drinkKinds.has(dish?.head.food?.kind)));
    const continues =
      isListed &&
      !isOwnCourse &&
      (!hasAmount(mention) || dish.parts.some(hasAmount) || mention.isWeighedAfter || dish.isBare);
    const isTopping =
      dish && !hasAmount(mention) && toppingKinds.has(mention.food?.kind) && mention.link !== '.';
    if (dish && mention.negation) dish.omitted.push(mention);
    else if (mention.negation) continue;
    else if (
      dish &&
      (opens ||
        continues ||
        (mention.isPerEach && hasAmount(mention) && !mention.terms.some(({ value }) => value === 'of')))
    )
      dish.parts.push(mention);
    else {
      const isBare = BARE_DISH.test(mention.words.filter((word) => !mildWords.has(word)).join(' '));
      dishes.push({ head: { ...mention, isAddon: isTopping && 'beside' }, parts: [], omitted: [], isBare });
    }
  }
  return dishes;
}

/** Looks for an entry that names the dish with its parts: "pizza with ham and pineapple". */
function nameWhole(head, parts, omitted) {
  const without = omitted.flatMap(({ words }) =>
    keywordsOf(words).map((word) => (word === 'skin' ? 'skinless' : `no-${word}`)),
  );
  const words = [
    ...head.details,
    ...parts.flatMap((part) => [...keywordsOf(part.words), ...part.details]),
    ...without,
  ];
  if (words.length === head.details.length || head.words.length === 0) return head;
  const whole = identify(head, words);
  const losesOwnWord = whole.match?.unexplained.some(
    (word) => head.words.includes(word) && !mildWords.has(word) && !head.match?.unexplained.includes(word),
  );
  const isBetter = whole.match?.hasHead && whole.match.absent <= (head.match?.absent ?? 0) && !losesOwnWord;
  return isBetter
    ? {
        ...whole,
        match: {
          ...whole.match,
          unexplained: whole.match.unexplained.filter(
            (word) => head.words.includes(word) || head.details.includes(word) || word === 'skinless',
          ),
        },
      }
    : head;
}

const isInName = (part, { match }) => {
  const nouns = keywordsOf(part.words).filter((word) => !mildWords.has(word));
  return (
    Boolean(match) &&
    nouns.some((word) => match.name.words.includes(word)) &&
    (match.name.words.includes(nouns.at(-1)) ||
      !part.food ||
      canHold(match.food, part.food) ||
      part.food.kind === 'bread')
  );
};

/** Whether the dish's entry already counts a part that came without an amount. */
function isIncluded(part, head) {
  if (!head.food || part.link === 'or' || part.link === 'from' || isInName(part, head))
    return Boolean(head.food) || !part.food;
  if (!part.food) return true;
  const [dish, { kind }] = [head.food, part.food];
  if (kind === 'bread') return breadedKinds.has(dish.kind);
  if (isWeighed(head) && !drinkKinds.has(dish.kind))
    return !isDish(part.food) && (!drinkKinds.has(kind) || part.chain !== 'with');
  if (part.chain === 'fried') return /fried|scrambled|omelet/i.test(dish.name);
  if (part.chain === 'made' || part.chain === 'in')
    return (
      !(drinkKinds.has(dish.kind) && dish.per100g.kcal < 5) && (part.link !== 'in' || !isDish(part.food))
    );
  if (!isDish(dish) || !canHold(dish, part.food)) return false;
  if (breadedKinds.has(dish.kind) && dish.kind !== 'wrap')
    return (
      ['vegetable', 'pickle', 'herb', 'spice', 'sauce', 'spread'].includes(kind) ||
      (kind === 'cheese' && /cheese/i.test(dish.name))
    );
  return (
    dish.kind !== 'salad' ||
    ['vegetable', 'herb', 'spice'].includes(kind) ||
    (kind === 'dressing' && dish.per100g.fatG > 4)
  );
}

/** Whether the parts are the dish itself, listed: then they are counted and the dish is not. */
function isRecipe({ head, parts, isBare }) {
  const foods = parts.filter((part) => part.food && !['from', 'or'].includes(part.link));
  const measured = foods.filter(
    (part) => hasAmount(part) && !isDish(part.food) && !isDescriptive(part, head),
  );
  if (foods.length === 0 || isWeighed(head) || head.stated) return false;
  const isListed = RECIPE_LINKS.has(foods[0].chain) || foods[0].link === null;
  if (!head.food) return isListed || isBare;
  const { kind } = head.food;
  const has = (list, ...kinds) => list.some(({ food }) => kinds.includes(food.kind));
  if (isBare && kind === 'salad')
    return has(foods, 'vegetable', 'fruit') && (foods.length > 1 || measured.length > 0);
  if (isBare && measured.length > 0)
    return !measured.every(
      ({ food }) =>
        toppingKinds.has(food.kind) ||
        food.kind === 'savoury-snack' ||
        (drinkKinds.has(food.kind) && kind !== 'shake'),
    );
  if (isBare && !breadedKinds.has(kind)) return foods.length > 1;
  if (/omelet|scramble|frittata/i.test(head.food.name)) return has(measured, 'egg');
  if (kind === 'porridge') return measured.some(({ food }) => /oat/i.test(food.name) && food.kind !== 'milk');
  if (kind === 'coffee' || kind === 'shake')
    return (
      head.food.per100g.kcal > 15 &&
      has(measured, 'milk', 'supplement') &&
      measured.reduce((sum, part) => sum + kcalOf(part), 0) >
        0.45 * kcalOf({ ...head, amount: { ...head.amount, count: null } })
    );
  if (measured.length < 2 || !(isListed || isDish(head.food))) return false;
  if (breadedKinds.has(kind)) return has(measured, 'bread', 'grain') || isListed;
  return isListed || (measured.length > 2 && !has(measured, 'bread'));
}

function countParts({ head, parts, isBare }) {
  const count = head.amount.count ?? 1;
  const isPerDish = count < 1 || head.isPerEach || parts.some((part) => part.isPerEach);
  const isWrapped = breadedKinds.has(head.food?.kind) && !/bowl/.test(head.words.join(' '));
  const listed = parts
    .filter((part) => part.link !== 'from' && part.link !== 'or')
    .map((part) => {
      const isSlices =
        isWrapped &&
        !hasAmount(part) &&
        part.food?.kind === 'bread' &&
        part.food.portions.has('slice') &&
        !/roll|bun|bagel|wrap|tortilla|pita|muffin|baguette/.test(part.words.join(' '));
      const amount = isSlices ? { ...part.amount, quantity: 2, unit: 'slice' } : part.amount;
      const times = isPerDish || !hasAmount(part) ? count : 1;
      const isBase =
        head.food?.kind === 'salad' && /lettuce|spinach|greens|leaves|kale|arugula/i.test(part.food?.name);
      return {
        ...part,
        amount: { ...amount, fraction: amount.fraction * times },
        isAddon: !isBase && 'inside',
        notes: [`Part of the ${head.words.at(-1) ?? 'dish'}`],
      };
    });
  listed[0] = { ...listed[0], start: Math.min(head.start, listed[0].start) };
  if (!isWrapped || listed.some(({ food }) => food?.kind === 'bread')) return listed;
  const words = head.food.kind === 'wrap' ? ['flour', 'tortilla'] : ['bread'];
  const amount = {
    ...head.amount,
    size: null,
    ...(head.food.kind === 'wrap' ? { count, unit: null } : { quantity: 2 * count, unit: 'slice' }),
  };
  listed[0].start = parts[0].start;
  return [
    identify({
      ...head,
      words,
      naming: [],
      hints: [],
      amount,
      notes: [`Assumed for the ${head.words.at(-1)}`],
      isAssumed: true,
    }),
    ...listed,
  ].filter(({ food }) => food || isBare || foodNamed(words));
}

function settle(dish) {
  let chain;
  dish.parts = dish.parts.map((part, index, all) => {
    chain = OPENING_LINKS.has(part.link) ? (part.links.includes('(') ? '(' : part.link) : chain;
    return {
      ...part,
      chain,
      isLastOfDish: !all.slice(0, index).some(isWeighed) && !all.slice(index + 1).some(isWeighed),
    };
  });
  const described = dish.parts.filter((part) => isDescriptive(part, dish.head) && part.link !== 'or');
  let head = nameWhole(dish.head, described, dish.omitted);
  const isUnnamedFilling =
    dish.isBare &&
    breadedKinds.has(head.food?.kind) &&
    described.some(
      (part) =>
        ['meat', 'poultry', 'cured-meat', 'fish', 'egg'].includes(part.food?.kind) && !isInName(part, head),
    ) &&
    !isWeighed(head) &&
    !described.some(isWeighed);
  if (isRecipe(dish) || isUnnamedFilling) return countParts(dish);

  const closing = described.find(isWeighed);
  if (
    closing &&
    isIncluded(
      closing,
      closing.chain === 'with' && !isDish(head.food ?? {}) && !canHold(head.food ?? {}, closing.food ?? {})
        ? head
        : { ...head, amount: closing.amount },
    )
  ) {
    head = {
      ...head,
      amount: {
        ...closing.amount,
        fraction: head.amount.fraction,
        count: head.amount.count,
        container: head.amount.container,
      },
    };
  }
  const included = dish.parts.filter(
    (part) =>
      (part.link === 'or' && !hasAmount(part)) ||
      (isDescriptive(part, dish.head) && (!isWeighed(part) || isWeighed(head)) && isIncluded(part, head)) ||
      (part.link === 'on' &&
        part.food?.kind === 'bread' &&
        breadedKinds.has(head.food?.kind) &&
        !isWeighed(part)),
  );
  const extras = dish.parts.filter((part) => !included.includes(part));
  const count = head.amount.count ?? 1;
  const isPerDish =
    head.isPerEach ||
    head.remarks.some(({ value }) => value === 'each') ||
    extras.some((part) => part.isPerEach);
  const isOnEach =
    ['bread', 'coffee', 'tea', 'sandwich', 'burger', 'cereal', 'cracker', 'spirit'].includes(
      head.food?.kind,
    ) &&
    count <= 4 &&
    head.food.kind !== 'cracker' &&
    head.amount.container !== 'cup';
  const firstExtra = extras[0]?.start ?? Infinity;
  return [
    {
      ...head,
      end: Math.max(
        head.end,
        ...[...included, ...dish.omitted].filter(({ end }) => end <= firstExtra).map(({ end }) => end),
      ),
      included,
      omitted: dish.omitted.filter(
        (part) => part.negation !== 'plan' && !head.match?.name.words.includes(`no-${part.words.at(-1)}`),
      ),
      isAddon: head.isAddon || (['on', 'in'].includes(extras[0]?.link) && 'beside'),
    },
    ...extras.map((part) => {
      const times = (hasAmount(part) ? isPerDish : isOnEach && part.link !== 'on') ? count : 1;
      const isCarrier = part.link === 'on' || part.link === 'in';
      const isInside = head.food && (canHold(head.food, part.food ?? {}) || head.food.kind === 'bread');
      return {
        ...part,
        amount: { ...part.amount, fraction: part.amount.fraction * times },
        host: head.food,
        isAddon: !isCarrier && (isInside ? 'inside' : 'beside'),
      };
    }),
  ];
}

/** The mentions to count: without what was not eaten, and without what another mention already holds. */
export const resolveDishes = (mentions) => group(mentions).flatMap(settle);
