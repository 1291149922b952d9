import { withoutAmount } from '../foods/matching.js';
import { findPassage } from '../passages/library.js';
import { isOneDay } from '../period.js';
import { MOST_LISTED, requestSchema } from '../request.js';
import { withAmount } from './amounts.js';
import { classify } from './classifier.js';
import { readDetails } from './details.js';
import { ABOUT_A_FOOD, refine } from './follow-up.js';
import { fillGaps } from './gaps.js';
import { readMessage } from './reading.js';

const SURE_ENOUGH = 0.25;
const SURE = 0.7;
const CLOSE_PASSAGE = 0.75;

const NEW_AMOUNT = /\b(half|double|two|three|four|\d+(?:\.\d+)?|a (?:small|medium|large))\b/;

/** An operation is passed over when the message and the conversation lack what it works on. */
function isPossible(operation, reading, state) {
  const { foods, avoid, strangeWords, stated, periods, meals, nutrients, choice } = reading;
  const hasFood = foods.length + avoid.length > 0;
  const recallsFood = state?.request.foods.length > 0 || state?.shown.length > 0;
  const needs = {
    refine:
      state &&
      (!['chat', 'offtopic', 'medical', 'explain'].includes(state.request.operation) || state.ideasRequest),
    history: hasFood || recallsFood || strangeWords.length > 0,
    facts: hasFood || recallsFood || strangeWords.length > 0,
    fit:
      hasFood ||
      recallsFood ||
      strangeWords.length > 0 ||
      Object.keys(stated).length > 0 ||
      (meals.length > 0 && periods.length > 0) ||
      state?.request.operation === 'fit',
    offtopic: nutrients.length === 0,
    without: hasFood || meals.length > 0,
    recipe: hasFood || state?.shown.length > 0 || choice,
    compare:
      periods.length > 0 ||
      meals.length > 1 ||
      state?.request.periods.length > 1 ||
      state?.earlier.length > 0,
  };
  return Boolean(Object.hasOwn(needs, operation) ? needs[operation] : true);
}

/** What a bare fragment most likely asks, when there is no conversation for it to continue. */
function guessFragment({ foods, nutrients, periods, wishes, atMost, meals }) {
  if (foods.length > 0) return periods.length > 0 && !isOneDay(periods[0]) ? 'history' : 'facts';
  if (wishes.tags.length + wishes.more.length + wishes.less.length > 0 || wishes.diet || atMost.kcal)
    return 'suggest';
  if (nutrients.length > 0) return 'totals';
  if (periods.length > 0) return 'recall';
  return meals.length > 0 ? 'suggest' : undefined;
}

/** A general question that closely matches a passage is one, unless the classifier is sure that it is not. */
function isAnsweredByPassage({ plain, periods }, { label, chance }) {
  if (periods.length > 0 || ['refine', 'chat'].includes(label)) return false;
  if (chance > SURE && !['offtopic', 'medical'].includes(label)) return false;
  const passage = findPassage(plain);
  return passage?.termCount > 1 && passage.closeness >= CLOSE_PASSAGE && passage.nearest >= 0.4;
}

function chooseOperation(reading, state) {
  // A bare food asks the last question about a food again.
  if (ABOUT_A_FOOD.includes(state?.request.operation) && /^(or )?@food( ,)*$/.test(reading.frame))
    return { operation: 'refine', isSure: true };
  const ranked = classify(reading.frame.split(' '));
  const possible = ranked.filter(({ label }) => isPossible(label, reading, state));
  if (ranked[0].label === 'refine' && possible[0].label !== 'refine') {
    const operation = possible[0].chance > SURE_ENOUGH / 2 ? possible[0].label : guessFragment(reading);
    return { operation: operation ?? 'chat', isSure: Boolean(operation) };
  }
  const [{ label, chance }, runnerUp] = possible;
  if (isAnsweredByPassage(reading, { label, chance })) return { operation: 'explain', isSure: true };
  if (
    label === 'explain' &&
    runnerUp.chance > SURE_ENOUGH / 2 &&
    !(findPassage(reading.plain)?.closeness >= 0.5)
  ) {
    return { operation: runnerUp.label, isSure: true };
  }
  // "3 fish dinners" counts ideas, not fish.
  if (label === 'fit' && reading.count && /^@food @meal/.test(reading.frame))
    return { operation: 'suggest', isSure: true };
  const total = possible.reduce((sum, each) => sum + each.chance, 0);
  return { operation: label, isSure: chance / total >= SURE_ENOUGH, runnerUp: runnerUp.label };
}

function foodsFor(operation, reading) {
  const { foods, avoid, strangeWords, refersBack, versus } = reading;
  const countsRefused =
    ['without', 'edit', 'history'].includes(operation) || (versus && ['facts', 'fit'].includes(operation));
  if (countsRefused && avoid.length > 0) return [...foods, ...avoid];
  const needsFood = ['history', 'facts', 'fit', 'log'].includes(operation);
  if (foods.length === 0 && needsFood && strangeWords.length > 0 && !refersBack)
    return [strangeWords.slice(0, 4).join(' ')];
  return withAmount(foods, reading);
}

/** "Beef 200 g protein?" asks about 200 g of beef. */
function readFigureAsWeight(reading) {
  const [key, grams] = Object.entries(reading.stated)[0] ?? [];
  if (!key || key === 'kcal' || reading.aspects.includes('portion')) return;
  Object.assign(reading, { stated: {}, amount: `${grams} g`, nutrients: [key, ...reading.nutrients] });
}

function composeRequest(operation, reading) {
  const { wishes, atMost, atLeast, avoid, count, stated, reserves } = reading;
  const keepsBack =
    operation === 'remaining' && (reserves || !/\b(hit|reach|get to|of my|out of)\b/.test(reading.plain));
  // "Today was bad, how is the week?" is about the week.
  const spans =
    ['progress', 'average'].includes(operation) && reading.periods.every(isOneDay)
      ? reading.vaguePeriods
      : [];
  const request = {
    ...reading,
    operation,
    periods: [...spans, ...reading.periods].slice(
      0,
      operation === 'average' && spans.length > 0 ? 1 : undefined,
    ),
    foods: foodsFor(operation, reading).map((food) => food.slice(0, 120)),
    wishes: {
      ...wishes,
      atMost,
      atLeast,
      avoid: avoid.map((food) => food.slice(0, 120)).slice(0, MOST_LISTED),
      count,
    },
    nutrients:
      reading.nutrients.length > 0 || ['suggest', 'plan', 'refine'].includes(operation)
        ? reading.nutrients
        : [...new Set([...wishes.more, ...wishes.less, ...(operation === 'why' ? Object.keys(stated) : [])])],
    reserveKcal: keepsBack ? stated.kcal : undefined,
    question: operation === 'explain' || reading.untracked ? reading.plain.slice(0, 1000) : undefined,
  };
  if (reading.aspects.includes('allergies') || /\bfree\b/.test(reading.plain))
    request.wishes.allergies = request.wishes.avoid;
  for (const list of ['periods', 'meals', 'foods', 'aspects'])
    request[list] = request[list].slice(0, MOST_LISTED);
  request.wishes.tags = request.wishes.tags.slice(0, MOST_LISTED);
  return { ...requestSchema.parse({ ...request, operation: 'chat' }), operation };
}

/** One structured request from a message and the conversation's `state`. */
export function understand(message, state, { today, monthFirst, ownNames }) {
  const slots = readMessage(message, { today, monthFirst, ownNames, anchor: state?.focus.periods.at(-1) });
  const reading = { ...slots, ...readDetails(slots.plain, state?.shown.length) };
  const { operation, isSure, runnerUp } = chooseOperation(reading, state);
  if (operation === 'facts') readFigureAsWeight(reading);
  let request = composeRequest(operation, reading);
  if (operation === 'refine') {
    const newAmount =
      slots.amount ??
      (slots.periods.length === 0 && slots.plain.match(NEW_AMOUNT)?.[0].replace('double', '2'));
    request = refine(request, state, { ...reading, newAmount, nameOf: (food) => withoutAmount(food) });
  } else if (state) request = fillGaps(request, state, reading);
  return { request, plain: slots.plain, isSure, runnerUp, hasBadDate: slots.hasBadDate };
}
