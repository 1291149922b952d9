import { isOneDay } from '../period.js';
import { MOST_LISTED } from '../request.js';

// How a message borrows what it leaves unsaid from the turn before.

const ABOUT_THE_DIARY = [
  'recall',
  'totals',
  'remaining',
  'average',
  'compare',
  'extreme',
  'sources',
  'progress',
  'history',
];
const ABOUT_IDEAS = ['suggest', 'plan', 'recipe'];
const ABOUT_A_FOOD = ['facts', 'fit', 'history', 'log'];
const CONTINUED = [...ABOUT_THE_DIARY, ...ABOUT_A_FOOD, 'without', 'favourites', 'profile', 'why'];
const ON_TOP = /^(and )?with\b|\b(with (it|that)|as well|on top|on the side|plus)\b/;
const SMALLER = 0.75;
const BIGGER = 1.2;

const isGiven = (value) =>
  value !== undefined && !(typeof value === 'object' && Object.keys(value).length === 0);
const given = (slots) => Object.fromEntries(Object.entries(slots).filter(([, value]) => isGiven(value)));
const union = (a, b) => [...new Set([...a, ...b])].slice(-MOST_LISTED);

function mergeWishes(before, now) {
  const merged = { ...before, ...given(now) };
  for (const list of ['tags', 'avoid', 'allergies', 'more', 'less'])
    merged[list] = union(before[list], now[list]);
  for (const bound of ['atMost', 'atLeast']) merged[bound] = { ...before[bound], ...now[bound] };
  if (now.atMost.kcal && !now.atLeast.kcal) delete merged.atLeast.kcal;
  if (now.atLeast.kcal && !now.atMost.kcal) delete merged.atMost.kcal;
  return merged;
}

function refineIdeas(request, { ideasRequest, request: last, shown }, { size, plain }) {
  const before = ['suggest', 'plan'].includes(last.operation) ? last : (ideasRequest ?? last);
  if (request.choice) return { ...request, operation: 'recipe' };
  const wishes = { ...request.wishes };
  const sizes = shown.map(({ kcal }) => kcal);
  if (
    size &&
    sizes.length > 0 &&
    !wishes.atMost.kcal &&
    !wishes.atLeast.kcal &&
    before.operation !== 'plan'
  ) {
    if (size[1])
      wishes.atMost = { ...wishes.atMost, kcal: Math.round((Math.max(...sizes) * SMALLER) / 10) * 10 };
    else wishes.atLeast = { ...wishes.atLeast, kcal: Math.round((Math.max(...sizes) * BIGGER) / 10) * 10 };
  }
  const side = /\b(less|fewer|too)\b/.test(plain) ? 'less' : 'more';
  wishes[side] = union(
    wishes[side],
    request.nutrients.filter((key) => key !== 'kcal'),
  );
  const isNewMeal = request.meals.length > 0 && request.meals[0] !== before.meals[0];
  const kept = isNewMeal ? { ...before.wishes, atMost: {}, atLeast: {} } : before.wishes;
  return {
    ...before,
    foods: isNewMeal ? [] : before.foods.filter((food) => !wishes.avoid.includes(food)),
    ...given(request),
    operation: before.operation === 'plan' ? 'plan' : 'suggest',
    wishes: mergeWishes(kept, wishes),
    aspects: request.aspects,
    ...(before.operation === 'plan' && { meals: request.meals }),
  };
}

function refinedOperation(request, before, plain) {
  const [period] = request.periods;
  if (/\baverage\b/.test(plain) || request.aspects.includes('daily')) return 'average';
  if (request.direction && before.operation !== 'sources') return 'extreme';
  if (request.foods.length > 0 && !ABOUT_A_FOOD.includes(before.operation)) {
    return before.operation === 'remaining' ? 'fit' : before.operation === 'without' ? 'without' : 'history';
  }
  if (before.operation === 'recall' && request.nutrients.length > 0) return 'totals';
  if (before.operation === 'history' && request.nutrients.length > 0) return 'totals';
  if (before.operation === 'average' && period && isOneDay(period)) return 'totals';
  if (before.operation === 'compare' && request.periods.length === 1)
    return isOneDay(period) ? 'totals' : 'average';
  return before.operation;
}

/** "And Tuesday?": the last request again, with whatever this message changes. */
export function refine(request, state, reading) {
  const before = state.request;
  const isPicky =
    request.aspects.includes('fresh') ||
    reading.size ||
    request.choice ||
    request.wishes.tags.length > 0 ||
    request.wishes.avoid.length > 0;
  if (
    ABOUT_IDEAS.includes(before.operation) ||
    (state.ideasRequest && (isPicky || !CONTINUED.includes(before.operation)))
  )
    return refineIdeas(request, state, reading);
  const refined = {
    ...before,
    ...given(request),
    operation: refinedOperation(request, before, reading.plain),
  };
  refined.wishes = mergeWishes(before.wishes, request.wishes);
  refined.aspects = union(before.aspects, request.aspects);
  if (request.nutrients.length > 0) refined.untracked = undefined;
  if (/\b(whole|full|all|entire) day\b/.test(reading.plain)) refined.meals = [];
  const meansFocus = /\b(that day|then|that one)\b/.test(reading.plain) && before.operation === 'extreme';
  if (meansFocus && request.nutrients.length > 0) refined.operation = 'totals';
  if (refined.operation === 'totals' && before.operation !== 'totals' && request.periods.length === 0) {
    Object.assign(refined, given(state.focus), given({ meals: request.meals }));
  }
  if (request.foods.length > 0) {
    const [weight] = before.foods[0]?.match(/^[\d.]+ (g|ml|oz) /) ?? [''];
    refined.foods = request.foods.map((food) => (/\d|^an? /.test(food) ? food : weight + food));
    refined.stated = request.stated;
    if (ON_TOP.test(reading.plain)) refined.foods = union(before.foods, request.foods);
    else refined.choice = undefined;
  } else if (isGiven(request.stated) && before.operation === 'fit') refined.foods = [];
  else if (reading.newAmount)
    refined.foods = before.foods.map((food) => `${reading.newAmount} ${reading.nameOf(food)}`);
  return refined;
}

/** A whole question that still leans on the last one: "how much protein was that?" */
export function fillGaps(request, state, { refersBack, plain }) {
  const { request: before, focus } = state;
  const { operation } = request;
  const filled = { ...request };
  const borrow = (slot, from = before) => {
    if (!isGiven(filled[slot])) filled[slot] = from[slot];
  };
  if (operation === 'suggest' && ABOUT_IDEAS.includes(before.operation)) {
    const isNewMeal = request.meals.length > 0 && request.meals[0] !== before.meals[0];
    if (!isNewMeal && request.foods.length === 0) return refineIdeas(request, state, { plain });
    filled.wishes = {
      ...request.wishes,
      avoid: union(before.wishes.avoid, request.wishes.avoid),
      allergies: union(before.wishes.allergies, request.wishes.allergies),
      diet: request.wishes.diet ?? before.wishes.diet,
    };
  }
  if (
    ABOUT_A_FOOD.includes(operation) &&
    [...ABOUT_A_FOOD, 'recipe'].includes(before.operation) &&
    !isGiven(request.stated)
  ) {
    if (request.foods.length === 0 && !request.choice)
      ['foods', 'stated', 'choice'].forEach((slot) => borrow(slot));
    else if (operation === 'fit' && ON_TOP.test(plain))
      Object.assign(filled, { foods: union(before.foods, request.foods), choice: before.choice });
  }
  if (operation === 'totals' && request.periods.length === 0 && request.meals.length === 0 && refersBack) {
    if (['facts', 'fit', 'log'].includes(before.operation))
      return { ...before, operation: 'facts', nutrients: request.nutrients };
    if (ABOUT_IDEAS.includes(before.operation)) return { ...request, operation: 'recipe' };
    if (before.operation === 'history') borrow('foods');
  }
  if (operation === 'suggest' && before.operation === 'remaining' && refersBack) borrow('nutrients');
  if (operation === 'progress' && ['profile', 'why'].includes(before.operation) && /^is that\b/.test(plain))
    return { ...before, operation: 'why' };
  if (operation === 'why' && ['profile', 'why'].includes(before.operation)) borrow('nutrients');
  if (![...ABOUT_THE_DIARY, 'without'].includes(operation) || !ABOUT_THE_DIARY.includes(before.operation))
    return filled;

  const isAboutNow = /\b(so far|have i|am i|do i|left|remaining)\b/.test(plain);
  const wantsSpan =
    (['average', 'extreme', 'history'].includes(operation) || request.aspects.includes('advice')) &&
    !request.aspects.includes('meals');
  if (operation === 'compare' && request.periods.length === 1 && request.meals.length < 2) {
    filled.periods = [...focus.periods.slice(-1), ...request.periods];
  } else if (
    operation === 'compare' &&
    request.periods.length + request.meals.length === 0 &&
    before.periods.length === 1
  ) {
    filled.periods = [...state.earlier.slice(-1), ...focus.periods];
    borrow('meals');
  } else if (request.periods.length === 0 && (refersBack || !isAboutNow)) {
    const periods =
      (wantsSpan || operation === 'compare') && before.periods.length > 0 ? before.periods : focus.periods;
    if (!(wantsSpan && periods.length === 1 && isOneDay(periods[0]))) filled.periods = periods;
    if (!/\b(day|total)\b/.test(plain) && ['totals', 'recall', 'sources'].includes(operation))
      borrow('meals', focus);
  }
  if (
    operation !== 'recall' &&
    (refersBack || ['extreme', 'average', 'sources', 'compare'].includes(operation))
  )
    borrow('nutrients');
  return filled;
}
