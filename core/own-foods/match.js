import { foodOfComponent } from '../dishes.js';
import { createItem } from '../items.js';
import { nutrientsOf, scaleNutrients } from '../nutrients.js';
import { wordsOf } from '../text/tokens.js';
import { correctionFinder } from './corrections.js';
import { readOwnPhrases, recordsNamed, recordsNamedInPart } from './lookup.js';
import { itemFromDish, itemFromFood } from './own-items.js';
import { ONE_SERVING } from './portions.js';
import { recordsLike } from './short-names.js';

const MOST_TIES = 6;
const NO_RECORDS = new Map();

// Each matcher takes the phrases from some point on, and gives `{item, length}` for those it accounts for.

function matchStated([{ words, stated, amount }]) {
  if (words.length > 0 || !stated) return undefined;
  const { per } = stated;
  const isPerAmount = per && amount.quantity && (per.unit ?? amount.unit) === amount.unit;
  if (per && amount.quantity && !isPerAmount) return undefined;
  const times = (isPerAmount ? amount.quantity / per.quantity : 1) * amount.fraction;
  const values = scaleNutrients(nutrientsOf(stated), times);
  return {
    item: createItem({ name: 'Quick entry', qty: 1, unit: 'serving', ...values, source: 'manual' }),
    length: 1,
  };
}

/** The components that the phrases after a dish take out of it: "my burrito, no cheese". */
function componentsLeftOut(dish, foods, following) {
  const end = following.findIndex(({ negation }) => negation !== 'without');
  return following.slice(0, end < 0 ? undefined : end).flatMap(({ words }) =>
    dish.components.filter((component) => {
      const name = wordsOf(foodOfComponent(component, foods)?.name ?? '');
      return ` ${name.join(' ')}`.endsWith(` ${words.join(' ')}`);
    }),
  );
}

function itemFor(record, [{ amount, stated }, ...following], { foods, dishes }) {
  const itemAt = (eaten) =>
    dishes.has(record.id)
      ? itemFromDish(record, foods, eaten, componentsLeftOut(record, foods, following))
      : itemFromFood(record, eaten);
  if (!stated) return itemAt(amount);
  // "200 kcal of granola" gives the amount. Any other figure of the user's own outranks the catalog's.
  const servings = stated.kcal / itemAt(ONE_SERVING).basis.kcal;
  const isAmount = Object.keys(stated).length === 1 && amount.quantity === null && Number.isFinite(servings);
  return isAmount ? itemAt({ quantity: servings, unit: 'serving', fraction: amount.fraction }) : null;
}

/** A brand may only say where another food came from: "latte from starbucks", "latte, starbucks". */
function mayBeOrigin({ words, link, amount }, next, { brand }) {
  if (link === 'from') return true;
  if (amount.quantity !== null) return false;
  const isBrand = words.every((word) => wordsOf(brand ?? '').includes(word));
  return link === '(' || (isBrand && ([',', ':'].includes(link) || next?.link === ':'));
}

/** The `records` that the first phrases name, and how many phrases that took. */
function findRecords([phrase, next], catalog) {
  const { words, terms, amount } = phrase;
  const isMine = terms.some(({ word }) => word === 'my');
  const mayBeBrand =
    ['from', '(', ','].includes(next?.link) && next.amount.quantity === null && !next.negation;
  const branded = mayBeBrand
    ? recordsNamed([...words, ...next.words], catalog).filter(
        ({ brand }) => brand && wordsOf(brand).join() === next.words.join(),
      )
    : [];
  if (branded.length > 0) return { records: branded, length: 2 };
  const named = recordsNamed(words, catalog, { isMine });
  if (named.length > 0 || words.length === 0) return { records: named, length: 1 };
  const inPart = (said) => recordsNamedInPart(said, catalog, { hasAmount: amount.quantity !== null });
  // "Milk (fairlife)" is one food, while "whey, chocolate" may be two.
  const alone = inPart(words);
  const joined =
    mayBeBrand && (alone.length === 0 || next.link !== ',') ? inPart([...words, ...next.words]) : [];
  if (joined.length > 0) return { records: joined, length: 2 };
  return { records: alone.filter((record) => !mayBeOrigin(phrase, next, record)), length: 1 };
}

function matchRecord(phrases, catalog) {
  const next = phrases[1];
  const { records, length } = findRecords(phrases, catalog);
  // A list of ingredients stands in for the whole.
  const isSpelledOut = ({ id }) =>
    next && !next.negation && (catalog.dishes.has(id) ? ['made', '(', ':'] : ['made']).includes(next.link);
  const [item, ...ties] = records
    .filter((record) => !isSpelledOut(record))
    .slice(0, MOST_TIES + 1)
    .map((record) => itemFor(record, phrases, catalog))
    .filter((each) => each?.qty > 0);
  return item && { item, ties, length };
}

const sliceOf = (text, first, last) =>
  text.slice(first.start, last.end + Number(last !== first && last.link === '(' && text[last.end] === ')'));

/** "2 coffees, each with milk" is milk twice. */
function spreadEach(phrase, at, phrases) {
  const times = phrase.isPerEach && phrase.link === 'with' ? (phrases[at - 1]?.amount.count ?? 1) : 1;
  return { ...phrase, amount: { ...phrase.amount, fraction: phrase.amount.fraction * times } };
}

/**
 * Resolves what the phone can without the AI. `foods` and `dishes` are Maps by id, and `corrections`
 * are `{item, date}`, newest first. Each item has its `phrase`, `ties` if other foods fit as well,
 * and `portions` if its weight is a guess. `isComplete` means that nothing is left to estimate.
 */
export function matchOwnFoods(text, { foods = NO_RECORDS, dishes = NO_RECORDS, corrections = [] } = {}) {
  const catalog = { foods, dishes };
  const phrases = readOwnPhrases(text, catalog).map(spreadEach);
  const findCorrection = correctionFinder(corrections);
  const own = phrases.map(({ negation }, at) =>
    negation ? undefined : (matchStated(phrases.slice(at)) ?? matchRecord(phrases.slice(at), catalog)),
  );
  const items = [];
  let hasRest = false;
  for (let at = 0; at < phrases.length; at += 1) {
    if (phrases[at].negation) continue;
    const nextOwn = own.findIndex((each, index) => each && index > at);
    const match = own[at] ?? findCorrection(phrases.slice(at, nextOwn < 0 ? undefined : nextOwn));
    hasRest ||= !match;
    if (!match) continue;
    const phrase = sliceOf(text, phrases[at], phrases[at + match.length - 1]);
    const ties = match.ties?.map((tie) => ({ ...tie, phrase }));
    items.push({ ...match.item, phrase, ...(ties?.length > 0 && { ties }) });
    at += match.length - 1;
  }
  // Beside other foods, stated calories may be theirs, so the estimator reads them.
  return hasRest
    ? { items: items.filter(({ refId }) => refId), isComplete: false }
    : { items, isComplete: items.length > 0 };
}

/** Items of the user's own to offer beside the estimate for one food's `text`, at the amount that it gives. */
export function ownAlternatives(text, { foods = NO_RECORDS, dishes = NO_RECORDS }) {
  const catalog = { foods, dishes };
  const phrases = readOwnPhrases(text, catalog);
  if (phrases.filter(({ negation }) => !negation).length !== 1 || phrases[0].negation) return [];
  return recordsLike(phrases[0].words, catalog)
    .map((record) => itemFor(record, phrases, catalog))
    .filter((item) => item?.qty > 0);
}
