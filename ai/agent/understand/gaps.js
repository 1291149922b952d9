import { isOneDay } from '../period.js';
import {
  ABOUT_A_FOOD,
  ABOUT_IDEAS,
  ABOUT_THE_DIARY,
  isGiven,
  ON_TOP,
  refineIdeas,
  union,
} from './follow-up.js';

// How a whole question borrows what it leaves unsaid from the turn before: "how much protein was that?"
// Each rule gives the filled request, or nothing if it does not apply.

const borrow = (request, from, ...slots) => ({
  ...request,
  ...Object.fromEntries(slots.filter((slot) => !isGiven(request[slot])).map((slot) => [slot, from[slot]])),
});

function moreIdeas(request, state, { plain, refersBack }) {
  const before = state.request;
  if (request.operation !== 'suggest') return undefined;
  if (ABOUT_THE_DIARY.includes(before.operation) && (refersBack || /\badd\b/.test(plain)))
    return borrow(request, before, 'nutrients');
  if (!ABOUT_IDEAS.includes(before.operation)) return undefined;
  const isNewMeal = request.meals.length > 0 && request.meals[0] !== before.meals[0];
  if (!isNewMeal && request.foods.length === 0) return refineIdeas(request, state, { plain });
  const [now, then] = [request.wishes, before.wishes];
  const lasting = { avoid: union(then.avoid, now.avoid), allergies: union(then.allergies, now.allergies) };
  return { ...request, wishes: { ...borrow(now, then, 'diet'), ...lasting } };
}

function thatIdea(request, { request: before }, { plain }) {
  if (request.operation !== 'recipe' || !/\bin (that|it)\b/.test(plain)) return undefined;
  return { ...request, choice: request.choice ?? before.choice ?? 1 };
}

function thatFood(request, { request: before }, { plain }) {
  const staysOnFood =
    ABOUT_A_FOOD.includes(request.operation) && [...ABOUT_A_FOOD, 'recipe'].includes(before.operation);
  if (!staysOnFood || isGiven(request.stated)) return undefined;
  if (request.foods.length === 0 && !request.choice)
    return borrow(request, before, 'foods', 'stated', 'choice');
  if (request.operation !== 'fit' || !ON_TOP.test(plain)) return undefined;
  return { ...request, foods: union(before.foods, request.foods), choice: before.choice };
}

function figuresOfThat(request, { request: before, focus }, { refersBack }) {
  if (request.operation !== 'totals' || !refersBack || request.periods.length + request.meals.length > 0)
    return undefined;
  if (ABOUT_IDEAS.includes(before.operation)) return { ...request, operation: 'recipe' };
  if (before.operation === 'favourites') return { ...request, ...focus, operation: 'average' };
  if (before.operation === 'history') return { ...borrow(request, before, 'foods'), periods: focus.periods };
  return ABOUT_A_FOOD.includes(before.operation)
    ? { ...before, operation: 'facts', nutrients: request.nutrients }
    : undefined;
}

function judgingThat(request, { request: before }, { plain }) {
  const wasTargets = ['profile', 'why'].includes(before.operation);
  if (request.operation === 'why' && wasTargets) return borrow(request, before, 'nutrients');
  if (request.operation !== 'progress' || !/^is that\b/.test(plain)) return undefined;
  if (before.operation === 'history')
    return { ...request, operation: 'explain', question: before.foods.join(' ') };
  return wasTargets ? { ...before, operation: 'why' } : undefined;
}

function otherSide(request, { request: before, focus, earlier }) {
  if (request.operation !== 'compare' || !ABOUT_THE_DIARY.includes(before.operation)) return undefined;
  if (request.periods.length > 1 || request.meals.length > 1) return undefined;
  const recent = before.periods.length > 1 ? before.periods : [...earlier.slice(-1), ...focus.periods];
  const periods = request.periods.length === 1 ? [...focus.periods.slice(-1), ...request.periods] : recent;
  return { ...borrow(request, before, 'nutrients', 'meals'), periods };
}

function thatPeriod(request, { request: before, focus }, { plain, refersBack }) {
  const { operation, aspects } = request;
  if (![...ABOUT_THE_DIARY, 'without'].includes(operation) || !ABOUT_THE_DIARY.includes(before.operation))
    return undefined;
  const keepsNutrient =
    ['extreme', 'average', 'sources', 'compare'].includes(operation) ||
    (refersBack && operation !== 'recall');
  const filled = keepsNutrient ? borrow(request, before, 'nutrients') : request;
  const standsAlone =
    /\b(left|remaining)\b/.test(plain) ||
    (!refersBack && (operation === 'history' || /\b(so far|have i|am i|do i)\b/.test(plain)));
  if (request.periods.length > 0 || standsAlone) return filled;

  const wantsSpan =
    (['average', 'extreme', 'history'].includes(operation) || aspects.includes('advice')) &&
    !aspects.includes('meals');
  const periods = wantsSpan && before.periods.length > 0 ? before.periods : focus.periods;
  if (wantsSpan && periods.length === 1 && isOneDay(periods[0])) return filled;
  const keepsMeal = ['totals', 'recall', 'sources'].includes(operation) && !/\b(day|total)\b/.test(plain);
  return { ...(keepsMeal ? borrow(filled, focus, 'meals') : filled), periods };
}

const RULES = [moreIdeas, thatIdea, thatFood, figuresOfThat, judgingThat, otherSide, thatPeriod];

export const fillGaps = (request, state, reading) =>
  RULES.reduce((filled, rule) => filled ?? rule(request, state, reading), undefined) ?? request;
