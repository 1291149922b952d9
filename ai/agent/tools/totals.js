import { totalMeals } from '../../../core/counting.js';
import { mealTypes } from '../../../core/fields.js';
import { formatNumber } from '../../../core/numbers.js';
import {
  energyOfMacros,
  kcalPerGram,
  macroKeys,
  nutrientKeys,
  totalNutrients,
} from '../../../core/nutrients.js';
import { estimateFood } from '../foods/estimate.js';
import { matcherFor } from '../foods/matching.js';
import { isOneDay, oneDay } from '../period.js';
import {
  amountsOf,
  cellOf,
  gapOf,
  headingOf,
  measure,
  nameNutrient,
  nutrientTable,
  signed,
} from '../nutrient-wording.js';
import { bold, capitalise, counted, escapeText, listed, sentences, table } from '../wording.js';
import { dayTable } from './average.js';
import { compare } from './compare.js';
import {
  basisOf,
  draftNote,
  forMeals,
  gapNote,
  keysAsked,
  nameItems,
  nothingLogged,
  periodsAsked,
  summarise,
} from './shared.js';

export const targetTable = (totals, target, keys, title = 'Eaten') =>
  table(
    ['Nutrient', title, 'Target', '+/−'],
    keys.map((key) => [
      headingOf(key),
      cellOf(totals, key),
      formatNumber(target[key]),
      totals[key] === null ? '—' : signed(Math.round(totals[key]) - Math.round(target[key])),
    ]),
  );

/** "That leaves 756 kcal of your 1,920 kcal target." */
export function againstTarget(key, totals, day, view) {
  const target = view.targetOn(day);
  if (!target || totals[key] === null) return false;
  const left = target[key] - Math.round(totals[key]);
  const whose = `your ${measure(key, target[key])} target`;
  return day === view.today && left > 0
    ? `That leaves ${measure(key, left)} of ${whose}.`
    : `That's ${gapOf(key, totals[key], target[key])} ${whose}.`;
}

function energyShares(totals) {
  const energy = energyOfMacros(totals);
  const share = (key) =>
    `${formatNumber((100 * totals[key] * kcalPerGram[key]) / energy)}% ${nameNutrient(key)}`;
  return energy > 0 && `By energy, that's ${listed(macroKeys.map(share))}.`;
}

function mealTable(meals, keys) {
  const rows = mealTypes.map((type) => [
    capitalise(type),
    totalMeals(meals.filter((meal) => meal.type === type)),
  ]);
  return nutrientTable(
    'Meal',
    rows.filter(([, totals]) => totals.logged),
    keys,
  );
}

const itemsMatching = (foods, meals) => {
  const matchers = foods.map(matcherFor);
  return meals.flatMap((meal) => meal.items).filter(({ name }) => matchers.some((matches) => matches(name)));
};

function totalsOfFoods(request, period, items, view) {
  const distinct = [...new Map(items.map((item) => [item.name, item])).values()].slice(0, 5);
  const amounts = amountsOf(totalNutrients(items), keysAsked(request, nutrientKeys), bold);
  return { blocks: [`${nameItems(distinct, view)} came to ${amounts} ${view.during(period)}.`] };
}

function totalsOfDay(request, period, meals, view) {
  const totals = totalMeals(meals);
  const keys = keysAsked(request, nutrientKeys);
  const target = request.meals.length === 0 && view.targetOn(period.from);
  const isTable = request.table || keys.length > 2;
  const verb = period.from === view.today && request.meals.length === 0 ? "so far you've had" : 'you had';
  const lead = `${capitalise(view.during(period))} ${verb} ${amountsOf(totals, isTable ? keys.slice(0, 1) : keys, bold)}${forMeals(request.meals)}.`;
  const isByMeal = request.aspects.includes('meals') && request.meals.length === 0;
  const ofDay =
    request.meals.length > 0 &&
    request.aspects.includes('share') &&
    totalMeals(view.mealsIn(period))[keys[0]];
  return [
    sentences(
      lead,
      target && againstTarget(keys[0], totals, period.from, view),
      ofDay
        ? `That's ${formatNumber((100 * totals[keys[0]]) / ofDay)}% of the day.`
        : request.aspects.includes('share') && energyShares(totals),
    ),
    request.meals.length > 0 &&
      `That was ${nameItems(
        meals.flatMap((meal) => meal.items),
        view,
      )}.`,
    (isByMeal || request.meals.length > 1) && mealTable(meals, keys),
    isTable &&
      !isByMeal &&
      (target ? targetTable(totals, target, keys) : nutrientTable('Meal', [['Total', totals]], keys)),
  ];
}

function totalsOfSpan(request, period, meals, view) {
  const keys = keysAsked(request);
  const summary = summarise(period, request.meals, view);
  const totals = totalMeals(meals);
  return [
    sentences(
      `${capitalise(view.during(period))} you logged ${amountsOf(totals, keys, bold)}${forMeals(request.meals)} in total, over ${counted(summary.days.length, 'day')}.`,
      summary.mean && `The daily average is ${amountsOf(summary.mean, keys)} (${basisOf(summary)}).`,
      request.aspects.includes('share') && energyShares(totals),
    ),
    request.aspects.includes('meals') ? mealTable(meals, keys) : dayTable(period, summary, keys, view),
  ];
}

export function totals(request, view) {
  const periods = periodsAsked(request, oneDay(view.today));
  if (periods.length > 1) return compare(request, view);
  const [period] = periods;
  const meals = view.mealsIn(period, request.meals);
  if (meals.length === 0) return nothingLogged(period, request.meals, view);
  const focus = { periods, meals: request.meals };
  const items = request.foods.length > 0 ? itemsMatching(request.foods, meals) : [];
  // "The whole day, drinks included" names a food without asking about it alone.
  if (items.length > 0 && !request.aspects.includes('whole'))
    return { ...totalsOfFoods(request, period, items, view), focus };
  const keys = keysAsked(request, nutrientKeys);
  return {
    blocks: [
      ...(isOneDay(period) ? totalsOfDay : totalsOfSpan)(request, period, meals, view),
      gapNote(meals, keys, view),
      draftNote(periods, view),
    ],
    followUps: [
      'Where did most of that come from?',
      period.from === view.today ? 'What should I eat next?' : 'How does that compare with today?',
    ],
    focus,
  };
}

/** A day's total with some of its food taken out. The diary itself stays as it is. */
export function without(request, view) {
  const [period] = periodsAsked(request, oneDay(view.today));
  const meals = view.mealsIn(period);
  if (meals.length === 0) return nothingLogged(period, [], view);
  const chosen = view.mealsIn(period, request.meals);
  const dropped = new Set(
    request.foods.length > 0 ? itemsMatching(request.foods, chosen) : chosen.flatMap((meal) => meal.items),
  );
  if (dropped.size === 0) {
    return {
      blocks: [
        `I can't find ${escapeText(listed([...request.foods, ...request.meals], 'or'))} in your diary ${view.during(period)}. Which day was it?`,
      ],
    };
  }
  const keys = keysAsked(request);
  const isNew = (food) => request.aspects.includes('swap') && itemsMatching([food], chosen).length === 0;
  const added = request.foods.filter(isNew).flatMap((food) => estimateFood(food, view));
  const rest = totalNutrients([
    ...meals.flatMap((meal) => meal.items).filter((item) => !dropped.has(item)),
    ...added,
  ]);
  const target = isOneDay(period) && view.targetOn(period.from);
  const names = nameItems(
    [...new Map([...dropped].map((item) => [item.name, item])).values()].slice(0, 6),
    view,
  );
  return {
    blocks: [
      sentences(
        `${added.length > 0 ? `With ${nameItems(added, view)} in place of` : 'Without'} ${names}, ${view.name(period)} would come to ${amountsOf(rest, keys, bold)} instead of ${amountsOf(totalMeals(meals), keys)}.`,
        target &&
          rest[keys[0]] !== null &&
          `That would be ${gapOf(keys[0], rest[keys[0]], target[keys[0]])} your target.`,
      ),
      `That takes out ${amountsOf(totalNutrients([...dropped]), keys)}, here only: your diary stays as it is.`,
    ],
    focus: { periods: [period] },
  };
}
