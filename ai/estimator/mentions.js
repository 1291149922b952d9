import { isEnglish } from './english.js';
import { canHold, isDish } from './food-kinds.js';
import { foodNamed, keywordsOf, loadLexicon } from './lexicon.js';
import { rankFoods } from './ranking.js';
import { chains, vagueNouns } from './word-kinds.js';

// A mention is one food as the text names it: a phrase, or part of a phrase that runs several foods together.

const NO_AMOUNT = { quantity: null, unit: null, size: null, count: null, container: null, fraction: 1 };
const LONGEST_NAME = 8;

const isNaming = ({ role }) => role === 'word' || role === 'detail';
const wordsIn = (terms) => terms.map(({ word }) => word);

export const hasAmount = ({ amount }) => amount.quantity !== null;

/** Covers the terms with as few known names as possible: `[{terms, food}]`. Other words join the name after them. */
function cutIntoNames(terms) {
  const best = [{ cost: 0, pieces: [] }];
  for (let end = 1; end <= terms.length; end += 1) {
    const skip = terms[end - 1].role === 'detail' ? 0.4 : 1.5;
    best[end] = { cost: best[end - 1].cost + skip, pieces: best[end - 1].pieces };
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start += 1) {
      const run = terms.slice(start, end);
      const food = run.some(({ role }) => role === 'word') && foodNamed(wordsIn(run));
      // A plural ends a name: "eggs bacon".
      const cost = best[start].cost + 1 + (run.slice(0, -1).some(({ isPlural }) => isPlural) ? 0.3 : 0);
      if (food && cost < best[end].cost) best[end] = { cost, pieces: [...best[start].pieces, { end, food }] };
    }
  }
  const { pieces } = best.at(-1);
  return pieces.map(({ end, food }, index) => ({
    food,
    terms: terms.slice(pieces[index - 1]?.end ?? 0, index === pieces.length - 1 ? terms.length : end),
  }));
}

function belongTogether(first, second) {
  const terms = [...first.terms, ...second.terms];
  if (terms.some(({ isEmoji }) => isEmoji)) return false;
  if (second.terms[0].word === 'and' || first.terms.at(-1).word === 'and') return true;
  const [match] = rankFoods(wordsIn(terms));
  const isOneName = match.absent === 0 && match.unexplained.length === 0;
  if (isOneName && (!isDish(match.food) || isDish(first.food) || isDish(second.food))) return true;
  if (second.terms.length === 1 && vagueNouns.has(second.terms[0].word)) return true;
  // "Mango ice cream" is one food. "Apple peanut butter" is two, since the second already has its flavour.
  const isOpen =
    isDish(second.food) ||
    second.terms.filter(({ role }) => role === 'word').length === 1 ||
    ![
      'spread',
      'sauce',
      'dip',
      'oil',
      'dressing',
      'yogurt',
      'bread',
      'water',
      'juice',
      'cured-meat',
    ].includes(second.food.kind);
  const isCategory =
    loadLexicon().namesHeadedBy.get(second.terms.at(-1).word)?.length >= 12 || isDish(second.food);
  return (
    !first.terms.at(-1).isPlural &&
    isOpen &&
    isCategory &&
    canHold(second.food, first.food) &&
    second.food.kind !== 'water'
  );
}

function cutIntoFoods(terms) {
  const pieces = cutIntoNames(terms);
  for (let index = pieces.length - 2; index >= 0; index -= 1) {
    const [first, second] = pieces.slice(index, index + 2);
    if (belongTogether(first, second))
      pieces.splice(index, 2, { ...second, terms: [...first.terms, ...second.terms] });
  }
  return pieces.length > 1 ? pieces.map((piece) => piece.terms) : [terms];
}

/** Gives a mention its best match, or none if its words only brush against some name. */
export function identify(mention, parts = []) {
  const { words, hints } = mention;
  const [match] = rankFoods(words, { parts, hints });
  const isLoose = match && (match.absent > 0 || !match.hasHead);
  const isSure =
    match &&
    (!isLoose ||
      (match.score > 0 && (hasAmount(mention) || !mention.isChatty)) ||
      (match.hasHead && mention.amount.unit));
  return { ...mention, match: isSure ? match : undefined, food: isSure ? match.food : undefined };
}

function mentionsOf(phrase, { isProse, chainHints }) {
  const terms = phrase.terms.filter(isNaming);
  const isOneFood = isProse && hasAmount(phrase);
  const runs = isOneFood ? [terms] : cutIntoFoods(terms);
  const amountAt =
    phrase.isWeighedAfter ||
    phrase.terms.findIndex(({ role }) => role === 'number') > phrase.terms.indexOf(terms[0])
      ? runs.length - 1
      : 0;
  return runs.map((run, index) => {
    const isLast = index === runs.length - 1;
    const remarks = isLast ? phrase.remarks.filter(isNaming) : [];
    const isOwner = index === amountAt;
    const { size, container } = phrase.amount;
    return {
      ...phrase,
      ...(index > 0 && {
        link: null,
        links: [],
        start: run[0].start,
        negation: phrase.negation === 'plan' ? 'plan' : null,
      }),
      ...(!isLast && { end: run.at(-1).end }),
      ...(!isOwner && { amount: { ...NO_AMOUNT, fraction: phrase.amount.fraction }, stated: null }),
      naming: run,
      words: wordsIn(run),
      details: keywordsOf(wordsIn(remarks)),
      hints: [
        ...chainHints,
        ...(isOwner ? [size, container].filter(Boolean) : []),
        ...wordsIn(phrase.terms.filter(({ role }) => role === 'filler')),
      ],
      isPlural: run.findLast(({ role }) => role === 'word')?.isPlural,
      isChatty: phrase.terms.some(({ role }) => role === 'filler'),
      notes: [],
    };
  });
}

/** Whether an unmatched mention is talk, as against a food that the knowledge lacks. */
const isTalk = (mention) =>
  !mention.food &&
  !mention.stated &&
  !mention.amount.unit &&
  mention.naming.every(
    (term) =>
      chains.has(term.word) ||
      (isEnglish(term) && (mention.isChatty || ['from', 'in', 'on', 'with'].includes(mention.link))),
  );

/** "Bacon, egg and cheese muffin": the singular ingredients before a filled dish are its fillings. */
function joinFillings(mentions) {
  const joined = [];
  for (let mention of mentions) {
    for (let before = joined.at(-1); before; before = joined.at(-1)) {
      const isFilled =
        mention.food && keywordsOf(mention.words).length > 1 && !hasAmount(mention) && !mention.amount.size;
      const isListed =
        mention.links.length > 0 && mention.links.every((link) => link === 'and' || link === ',');
      const canJoin =
        isFilled &&
        isListed &&
        before.food &&
        !before.isPlural &&
        !before.negation &&
        !before.isWeighedAfter &&
        !before.stated;
      if (!canJoin || !canHold(mention.food, before.food) || before.words.length > 2) break;
      const whole = identify({
        ...mention,
        ...{ start: before.start, link: before.link, links: before.links },
        amount: hasAmount(before) || before.amount.size ? before.amount : mention.amount,
        words: [...before.words, 'and', ...mention.words],
        naming: [...before.naming, ...mention.naming],
      });
      const isNamed = whole.match?.unexplained.length === 0 && whole.match.absent === 0;
      const isOneOrder =
        before.amount.count === 1 &&
        !before.amount.unit &&
        before.food.kind !== 'fruit' &&
        before.food.kind !== 'egg';
      const isFilling =
        isDish(mention.food) &&
        mention.link === 'and' &&
        !mention.links.includes(',') &&
        !hasAmount(before) &&
        mention.food.kind !== 'salad' &&
        !['with', 'made', ','].includes(before.link);
      if (
        !whole.food ||
        !(
          (isNamed && (mention.links.includes('and') || mention.words.includes('and'))) ||
          (isOneOrder && isDish(mention.food)) ||
          isFilling
        )
      )
        break;
      joined.pop();
      mention = whole;
    }
    joined.push(mention);
  }
  return joined;
}

/** The foods that the phrases name, each with its best match in the knowledge. */
export function findMentions(phrases) {
  const terms = phrases.flatMap((phrase) => phrase.terms);
  const context = {
    isProse: terms.some(({ value }) => value === 'of') || phrases.some(({ links }) => links.includes('also')),
    chainHints: wordsIn(terms).filter((word) => chains.has(word)),
  };
  const mentions = phrases
    .flatMap((phrase) => mentionsOf(phrase, context))
    .map((mention) =>
      mention.words.every((word) => chains.has(word)) && mention.link === 'from'
        ? mention
        : identify(mention, mention.details),
    );
  return joinFillings(mentions.filter((mention) => !isTalk(mention)));
}
