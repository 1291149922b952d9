import { minutesOf, shiftDay } from '../../../core/days.js';
import { mealTypes } from '../../../core/fields.js';
import { macroKeys, totalNutrients } from '../../../core/nutrients.js';
import { estimateFood, offerOf } from '../foods/estimate.js';
import { withoutAmount } from '../foods/matching.js';
import { allergiesIn } from '../guards/allergens.js';
import { chooseIdeas, prepareSearch } from '../ideas/choose.js';
import { giveReasons } from '../ideas/reasons.js';
import { kcalFor, proteinShareFor, slotsAhead } from '../ideas/slots.js';
import { oneDay } from '../period.js';
import { cuisines } from '../request.js';
import {
  amountOf,
  amountsOf,
  bold,
  capitalise,
  escapeText,
  headingOf,
  cellOf,
  listed,
  measure,
  nameNutrient,
  quantityOf,
  sentences,
  table,
} from '../wording.js';
import { budgetOn } from './remaining.js';
import { allergyWarning } from './warnings.js';

const USUAL_COUNT = 3;
const MOST_IDEAS = 6;
const LARGEST_SNACK = 280;
const LONG_WAIT_MINUTES = 150;
const LIGHTER = 0.75;
const MEAL_OF = { morning: 'breakfast', afternoon: 'snack', evening: 'dinner' };
const TAG_WORDS = { 'no-cook': 'no-cook', order: 'eating-out' };

/** The day that ideas are for, with what it still allows and the meals ahead. */
export function situationFor({ operation, periods, meals: asked }, view) {
  // Ideas for a meal that is already in today's diary are for tomorrow.
  const isEaten =
    operation === 'suggest' &&
    periods.length === 0 &&
    asked.length === 1 &&
    ['breakfast', 'lunch', 'dinner'].includes(asked[0]) &&
    view.mealsIn(oneDay(view.today), asked).length > 0;
  const day = periods.find(({ from }) => from > view.today)?.from ?? shiftDay(view.today, Number(isEaten));
  const { meals, target, left } = budgetOn(day, view);
  return {
    day,
    meals,
    left,
    goal: target?.goal,
    ahead: slotsAhead(day, meals, view),
    leftKcal: left?.kcal,
    leftProteinG: left?.proteinG,
    targetKcal: target?.kcal,
  };
}

function mealTypeFor({ meals, wishes, stated, aspects }, { ahead, day, leftKcal, meals: eaten }, view) {
  const [asked] = meals;
  if (mealTypes.includes(asked?.split(' ').at(-1))) return asked.split(' ').at(-1);
  const isSmall = (wishes.atMost.kcal ?? stated.kcal) <= LARGEST_SNACK || wishes.tags.includes('sweet');
  if (isSmall) return 'snack';
  if (asked) return eaten.some(({ type }) => type === MEAL_OF[asked]) ? 'snack' : MEAL_OF[asked];
  if (
    wishes.tags.some((tag) => tag === 'order' || cuisines.includes(tag)) ||
    wishes.atLeast.kcal > 500 ||
    (aspects.includes('hearty') && !(leftKcal < LARGEST_SNACK))
  ) {
    return (
      ahead.find(({ type }) => type === 'lunch' || (type === 'breakfast' && wishes.tags.length === 0))
        ?.type ?? 'dinner'
    );
  }
  const [next] = ahead;
  return next && (day > view.today || minutesOf(next.time) - minutesOf(view.time) <= LONG_WAIT_MINUTES)
    ? next.type
    : 'snack';
}

export const describeWishes = ({ tags, diet, more, less }) => [
  ...tags.map((tag) => TAG_WORDS[tag] ?? (cuisines.includes(tag) ? `${capitalise(tag)}-style` : tag)),
  ...(diet ? [diet] : []),
  ...more.map((key) => (key === 'kcal' ? 'hearty' : `high-${nameNutrient(key).replace(/s$/, '')}`)),
  ...less.map((key) => (key === 'kcal' ? 'light' : `low-${nameNutrient(key).replace(/s$/, '')}`)),
];

function describeOrder({ wishes, foods }, ideas, view) {
  const types = new Set(ideas.map(({ mealType }) => mealType));
  const name = (food) => escapeText(withoutAmount(food));
  const safeToSay = (word) => allergiesIn({ name: word }, view.allergies).length === 0;
  return sentences(
    describeWishes(wishes).filter(safeToSay).join(', '),
    types.size === 1 && [...types][0],
    ideas.length === 1 ? 'idea' : 'ideas',
    wishes.ownOnly && 'from your saved foods',
    listed([
      ...Object.entries(wishes.atMost).map(([key, most]) => `within ${amountOf(key, most)}`),
      ...Object.entries(wishes.atLeast).map(([key, least]) => `with at least ${amountOf(key, least)}`),
      ...(foods.length > 0 ? [`with ${listed(foods.map(name), 'or')}`] : []),
      ...(wishes.avoid.length > 0 ? [`with no ${wishes.avoid.map(name).join(' and no ')}`] : []),
    ]),
  );
}

export function budgetLine({ left, day, goal }, view) {
  if (!left) return false;
  if (day > view.today) return `They're sized for ${view.nameDay(day)}.`;
  if (left.kcal > 0)
    return `You have ${measure('kcal', left.kcal)} left today${left.proteinG > 0 ? `, and ${amountOf('proteinG', left.proteinG)} to go` : ''}.`;
  return `You've reached today's target, so I kept them small${goal === 'bulk' ? '' : ", but do eat if you're hungry"}.`;
}

/** The title, with the amount where it is a single food. */
export function titleOf({ title, origin, items }, view) {
  const name = origin === 'meal' ? items.map((item) => escapeText(item.name)).join(', ') : escapeText(title);
  return items.length === 1 ? `${name}, ${quantityOf(items[0], view.units)}` : name;
}

export const handOn = (ideas) => ({
  offers: ideas.map((idea) => offerOf(idea.title, idea.items, { type: idea.mealType })),
  shown: ideas.map(({ id, scale, totals, mealType }) => ({ id, scale, kcal: totals.kcal, type: mealType })),
});

/** Turns "instead of crisps" into a limit, and takes out wanted foods that are allergens. */
function settleRequest(request, view) {
  const { stated, aspects, nutrients } = request;
  const wishes = { ...request.wishes, atLeast: { ...request.wishes.atLeast } };
  for (const key of macroKeys) if (stated[key]) wishes.atLeast[key] ??= 0.9 * stated[key];
  if (nutrients.length === 1 && nutrients[0] !== 'kcal' && !wishes.less.includes(nutrients[0]))
    wishes.more = [...new Set([...wishes.more, nutrients[0]])];
  if (aspects.includes('swap')) {
    const swapped = [...request.foods, ...wishes.avoid].slice(0, 3);
    const { kcal } = totalNutrients(swapped.flatMap((food) => estimateFood(food, view)));
    const isCut = view.targetOn(view.today)?.goal !== 'bulk';
    return {
      ...request,
      foods: [],
      stated: kcal > 0 ? { kcal: kcal * (isCut ? LIGHTER : 1) } : stated,
      wishes: { ...wishes, avoid: swapped },
    };
  }
  const isSafe = (food) => allergiesIn({ name: food }, view.allergies).length === 0;
  // Of "peanut butter smoothie", the smoothie can stay.
  const foods = request.foods.flatMap((food) =>
    isSafe(food)
      ? food
      : [food.split(' ').at(-1)].filter(
          (last) =>
            /^(smoothie|shake|taco|curry|salad|noodle|soup|pasta|wrap|sandwich)/.test(last) && isSafe(last),
        ),
  );
  return { ...request, wishes, foods };
}

function findIdeas(request, situation, seen, view) {
  const { wishes, stated, meals } = request;
  const type = mealTypeFor(request, situation, view);
  const isCapped =
    situation.leftKcal >= kcalFor(type, { ...situation, leftKcal: 0 }, view) &&
    !stated.kcal &&
    !wishes.atLeast.kcal;
  const kcalOf = (mealType) => {
    const share = kcalFor(mealType, situation, view) * (wishes.less.includes('kcal') ? LIGHTER : 1);
    const wanted =
      stated.kcal ??
      (wishes.atMost.kcal ? Math.max(share, Math.min(0.8 * wishes.atMost.kcal, 2.5 * share)) : share);
    return Math.max(
      Math.min(wanted, 0.92 * (wishes.atMost.kcal ?? Infinity)),
      1.08 * (wishes.atLeast.kcal ?? 0),
      10,
    );
  };
  const order = {
    type,
    kcalOf,
    seen,
    proteinShare: proteinShareFor(situation),
    count: Math.min(wishes.count ?? USUAL_COUNT, MOST_IDEAS),
    isTypeFixed: meals.length > 0 || (request.foods.length === 0 && !wishes.ownOnly),
    wishes: {
      ...wishes,
      atMost: {
        ...(isCapped && situation.goal !== 'bulk' && { kcal: situation.leftKcal }),
        ...wishes.atMost,
      },
    },
  };
  const search = prepareSearch(request, view);
  const easings = [{}, { wishes }, { isTypeFixed: false, wishes }, { isLoose: true, wishes }];
  for (const easing of easings) {
    const ideas = chooseIdeas({ ...order, ...easing }, search);
    if (ideas.length > 0) return { ideas, isLoose: easing.isLoose };
  }
  return { ideas: [] };
}

function listIdeas(ideas, request, situation, view) {
  const named = [
    ...request.wishes.more,
    ...request.wishes.less,
    ...Object.keys({ ...request.wishes.atMost, ...request.wishes.atLeast }),
  ];
  const keys = ['kcal', ...macroKeys.filter((key) => key === 'proteinG' || named.includes(key))];
  if (request.table) {
    const columns = keys.slice(0, 3);
    return table(
      ['Idea', ...columns.map(headingOf)],
      ideas.map((idea) => [titleOf(idea, view), ...columns.map((key) => cellOf(idea.totals, key))]),
    );
  }
  const reasons = giveReasons(ideas, situation, view);
  return ideas
    .map(
      (idea, index) =>
        `${index + 1}. ${bold(titleOf(idea, view))}: ${amountsOf(idea.totals, keys)}. ${reasons[index]}`,
    )
    .join('\n');
}

/** "Dessert" asks for something sweet, not for one food. */
function withSweetTooth(request) {
  const foods = request.foods.filter(
    (food) => !/^(dessert|pudding|treat|sweet)s?$/.test(withoutAmount(food)),
  );
  const tags = [...new Set([...request.wishes.tags, 'sweet'])];
  return foods.length < request.foods.length
    ? { ...request, foods, wishes: { ...request.wishes, tags } }
    : request;
}

export function suggest(typed, view, state, earlierWarning) {
  const asked = withSweetTooth(typed);
  const request = settleRequest(asked, view);
  const situation = situationFor(request, view);
  const wanted = [
    ...asked.foods.map((food) => ({ name: withoutAmount(food) })),
    ...asked.wishes.tags
      .filter((tag) => cuisines.includes(tag))
      .map((tag) => ({ name: `${capitalise(tag)} food`, isCuisine: true })),
  ];
  const warning = earlierWarning ?? allergyWarning(wanted, view);
  const { ideas, isLoose } = findIdeas(request, situation, state?.seen ?? [], view);
  if (ideas.length === 0 && request.wishes.ownOnly) {
    const { blocks, ...rest } = suggest(
      { ...asked, wishes: { ...asked.wishes, ownOnly: undefined } },
      view,
      state,
    );
    return { ...rest, blocks: ['None of your saved foods fits that, so these are my own.', ...blocks] };
  }
  if (ideas.length === 0) {
    return {
      blocks: [
        warning?.text,
        "I can't find anything that meets all of that. Could you loosen one of the limits?",
      ],
      followUps: ['What should I eat next?'],
    };
  }
  const isAgain =
    state?.request.operation === 'suggest' && state.request.periods.length === request.periods.length;
  const lead = isLoose
    ? "I don't have an exact match for that, so here are the closest ideas."
    : `${isAgain ? 'How about' : 'Try'} ${ideas.length === 1 ? 'this' : 'one of these'} ${describeOrder(request, ideas, view)}${warning?.isCertain || request.aspects.includes('swap') ? ' instead' : ''}${isAgain ? '?' : '.'}`;
  const isOut = request.wishes.tags.includes('order');
  return {
    blocks: [
      warning?.text,
      sentences(lead, !isAgain && budgetLine(situation, view)),
      listIdeas(ideas, request, situation, view),
      isOut &&
        sentences(
          'Restaurant portions often run larger than these.',
          view.allergies.length > 0 &&
            !warning &&
            'Tell them about your allergy when you order, as recipes vary.',
        ),
    ],
    followUps: [...(isOut ? [] : ['How do I make the first one?']), 'Something else', 'Something smaller'],
    ...handOn(ideas),
  };
}
