import { roundTo } from '../../../core/numbers.js';
import { nutrientKeys, totalNutrients } from '../../../core/nutrients.js';
import { estimateFood, offerOf } from '../foods/estimate.js';
import { matcherFor, withoutAmount } from '../foods/matching.js';
import { nameFood } from '../guards/allergens.js';
import {
  amountOf,
  amountsOf,
  bold,
  capitalise,
  escapeText,
  listed,
  measure,
  nameNutrient,
  nutrientTable,
  quantityOf,
  sentences,
} from '../wording.js';
import { lastDays } from '../period.js';
import { keysAsked } from './shared.js';
import { allergyWarning } from './warnings.js';

const MOST_FOODS = 6;
const RECENT_DAYS = 30;
const isKnown = (item) => nutrientKeys.some((key) => item[key] !== null);

/** "The cheesecake" or "my usual latte" is the one in the diary, unless it has an amount or is a saved food. */
function lastLogged(phrase, view, isPast) {
  const matches = matcherFor(phrase);
  const hasAmount = !/^((the|my|usual|another) )*$/.test(phrase.slice(0, -withoutAmount(phrase).length));
  if (hasAmount || (!isPast && [...view.foods, ...view.dishes].some(({ name }) => matches(name))))
    return undefined;
  const item = view
    .mealsIn(lastDays(RECENT_DAYS, view.today))
    .flatMap((meal) => meal.items)
    .findLast(({ name }) => matches(name));
  return item && [{ ...item, isLogged: true }];
}

/** Each food's items. The user's own words are checked for allergens too, in case the estimate dropped some. */
export function lookUp(foods, view, isPast) {
  const itemsOf = (phrase) =>
    ((isPast || /\b(my|usual|another)\b/.test(phrase)) && lastLogged(phrase, view, isPast)) ||
    estimateFood(phrase, view);
  const groups = foods
    .slice(0, MOST_FOODS)
    .map((phrase) => ({ phrase, items: itemsOf(phrase).filter(isKnown) }));
  const items = groups.flatMap((group) => group.items);
  const typed = foods.map((name) => ({ name: withoutAmount(name) }));
  const [byItem, byWords] = [items, typed].map((each) => allergyWarning(each, view));
  const unknown = groups
    .filter((group) => group.items.length === 0)
    .map(({ phrase }) => `“${escapeText(phrase)}”`);
  return {
    groups: groups.filter((group) => group.items.length > 0),
    items,
    warning: byItem?.isCertain || !byWords?.isCertain ? (byItem ?? byWords) : byWords,
    unknownNote:
      unknown.length > 0 &&
      `I don't recognise ${listed(unknown, 'or')}. Try other words, or give me its calories.`,
  };
}

function portionOf(item, view) {
  const isWeighed = ['g', 'ml'].includes(item.unit);
  const weight =
    !isWeighed && item.grams ? `, ${quantityOf({ qty: Math.round(item.grams), unit: 'g' }, view.units)}` : '';
  return `${quantityOf(item, view.units)}${weight}`;
}

/** "Banana (1 medium, 118 g) and Milk (200 ml)". */
export const namePortions = (items, view) =>
  listed(items.map((item) => `${nameFood(item, view.allergies)} (${portionOf(item, view)})`));

export const isEstimated = (items) => items.some(({ source }) => source === 'ai');

function compareFoods(groups, request, view) {
  const keys = keysAsked(request, nutrientKeys);
  const [key] = keys;
  const sides = groups
    .map(({ items }) => ({ items, totals: totalNutrients(items) }))
    .sort((a, b) => b.totals[key] - a.totals[key]);
  const [most, least] = [sides[0], sides.at(-1)];
  const figure = ({ totals }) => amountOf(key, totals[key]);
  const isLevel = Math.round(most.totals[key]) === Math.round(least.totals[key]);
  return [
    isLevel
      ? `They're level on ${nameNutrient(key)}, at about ${bold(figure(most))}.`
      : `${namePortions(most.items, view)} has more ${nameNutrient(key)}: about ${bold(figure(most))}, against ${bold(figure(least))} for ${namePortions(least.items, view)}. The difference is ${measure(key, Math.round(most.totals[key]) - Math.round(least.totals[key]))}.`,
    nutrientTable(
      'Food',
      sides.map(({ items, totals }) => [nameFood(items[0], view.allergies), totals]),
      sides.length === 2 ? nutrientKeys : keys,
    ),
  ];
}

function amountFor(stated, [item], view) {
  const [key, wanted] = Object.entries(stated)[0];
  const isWeighed = ['g', 'ml'].includes(item.unit);
  const qty = (item.qty * wanted) / item[key];
  const amount = { qty: isWeighed ? Math.round(qty) : roundTo(qty, 1), unit: item.unit };
  return `About ${bold(quantityOf(amount, view.units))} of ${nameFood(item, view.allergies)} gives ${amountOf(key, wanted)}.`;
}

export function facts(request, view) {
  if (request.foods.length === 0) return { blocks: ['Which food do you mean?'], unsure: true };
  const isComparison = request.versus && request.foods.length > 1;
  const { groups, items, warning, unknownNote } = lookUp(
    request.foods,
    view,
    request.aspects.includes('past'),
  );
  if (items.length === 0) return { blocks: [warning?.text, unknownNote], unsure: true };
  if (isComparison && groups.length > 1)
    return { blocks: [warning?.text, ...compareFoods(groups, request, view), unknownNote] };

  const totals = totalNutrients(items);
  const keys = keysAsked(request, nutrientKeys);
  const others = nutrientKeys.filter((key) => !keys.includes(key));
  const [statedKey] = Object.keys(request.stated);
  return {
    blocks: [
      warning?.text,
      items.length === 1 && totals[statedKey] > 0 && amountFor(request.stated, items, view),
      sentences(
        `${capitalise(namePortions(items, view))} ${items.length > 1 ? 'come to' : 'has'} ${isEstimated(items) ? 'about ' : ''}${amountsOf(totals, keys, bold)}.`,
        others.length > 0 && `That comes with ${amountsOf(totals, others)}.`,
        items.every(({ isLogged }) => isLogged)
          ? "That's as you last logged it."
          : !isEstimated(items) && "That's from your own saved values.",
      ),
      (items.length > 1 || request.table) &&
        nutrientTable(
          'Food',
          items.map((item) => [nameFood(item, view.allergies), item]),
          keys,
        ),
      unknownNote,
    ],
    offers: warning ? [] : [offerOf(capitalise(listed(items.map(({ name }) => name))), items)],
    followUps: warning ? ['Suggest something else instead'] : ['Can I fit that today?'],
  };
}
