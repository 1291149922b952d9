import { standing, totalMeals } from '../../../core/counting.js';
import { daysBetween, daysFrom, shiftDay } from '../../../core/days.js';
import { formatWeight } from '../../../core/measures.js';
import { nutrientKeys } from '../../../core/nutrients.js';
import { suggestTargets } from '../../../core/targets.js';
import { allTime, isOneDay, lastDays } from '../period.js';
import { amountOf, amountsOf, gapOf, measure, nameNutrient } from '../nutrient-wording.js';
import { bold, capitalise, counted, goalNames, listed, sentences } from '../wording.js';
import { advise, explainSurplus } from './advice.js';
import { tooEarly } from './average.js';
import {
  basisOf,
  draftNote,
  gapNote,
  keysAsked,
  NO_TARGETS,
  nothingLogged,
  periodsAsked,
  summarise,
} from './shared.js';
import { againstTarget, targetTable } from './totals.js';

const KCAL_PER_KG = 7700;
const MOST_DATES = 7;
const STEADY_KCAL = 75;

const VERDICTS = {
  cut: {
    under: "You're eating less than your cut calls for, and there's no need to go that low.",
    near: 'Your cut is close to target.',
    over: 'Your cut is running above target.',
  },
  bulk: {
    under: "You're falling short of what your bulk needs.",
    near: "You're eating enough for your bulk, and close to target.",
    over: "You're eating more than enough for your bulk.",
  },
  balanced: {
    under: "You're eating less than your target.",
    near: "You're on track.",
    over: "You're running above your target.",
  },
};

const datesOf = (days, view) =>
  days.length > 0 && days.length <= MOST_DATES ? ` (${listed(days.map(view.nameDay))})` : '';

/** Averages leave out today, so a count that has it says so. */
const todayNote = (days, view) => (days.some(({ day }) => day === view.today) ? ', counting today' : '');

function streakLine(view) {
  const days = view.loggedDays(allTime(view.today)).map(({ day }) => day);
  let [run, longest] = [0, 0];
  days.forEach((day, index) => {
    run = index > 0 && Date.parse(day) - Date.parse(days[index - 1]) === 86_400_000 ? run + 1 : 1;
    longest = Math.max(longest, run);
  });
  const current = days.at(-1) >= shiftDay(view.today, -1) ? run : 0;
  return `Your current logging streak is ${bold(counted(current, 'day'))}, and your longest is ${counted(longest, 'day')}.`;
}

function loggingLine(period, days, view) {
  const first =
    period.from > view.firstDay || daysBetween(period.from, period.to) < 31 ? period.from : view.firstDay;
  const length = daysBetween(first, period.to < view.today ? period.to : view.today) + 1;
  const logged = new Set(days.map(({ day }) => day));
  const missed = length - days.length;
  const dates =
    missed <= MOST_DATES && length <= 62
      ? datesOf(
          daysFrom(first, length).filter((day) => !logged.has(day)),
          view,
        )
      : '';
  return sentences(
    `You logged ${bold(`${days.length} of ${counted(length, 'day')}`)} ${view.during(period)}${todayNote(days, view)}.`,
    missed > 0 && `That leaves ${counted(missed, 'day')} with nothing logged${dates}.`,
  );
}

/** How many days were over, under or on a target, or a figure of the user's own. */
function dayCountLine(request, period, days, view) {
  const { atMost, atLeast } = request.wishes;
  const bounds = { ...request.stated, ...atMost, ...atLeast };
  const [key] = [...Object.keys(bounds), ...keysAsked(request)];
  const wanted = ['under', 'over', 'hit'].find((aspect) => request.aspects.includes(aspect));
  const side = key in atLeast ? 'over' : key in atMost ? 'under' : (wanted ?? 'hit');
  const mark = (day) => bounds[key] ?? view.targetOn(day)[key];
  const mustReach = key === 'proteinG' || view.targetOn(view.today).goal === 'bulk';
  const tests = {
    over: (value, day) => value > mark(day),
    under: (value, day) => value <= mark(day),
    hit: (value, day) => (mustReach ? value >= mark(day) : standing(value, mark(day)) === 'near'),
  };
  const passes = ({ day, totals }) => totals[key] !== null && tests[side](Math.round(totals[key]), day);
  // Today is unfinished, so it counts only where more food could not change the answer.
  const judged = days.filter(
    (each) => each.day < view.today || (passes(each) && (side === 'over' || (side === 'hit' && mustReach))),
  );
  const passed = judged.filter(passes).map(({ day }) => day);
  const what =
    key in bounds ? amountOf(key, bounds[key]) : `your ${nameNutrient(key).replace(/s$/, '')} target`;
  const verb = side === 'hit' ? (mustReach ? 'reached' : 'were within 10% of') : `were ${side}`;
  return `You ${verb} ${what} on ${bold(`${passed.length} of ${counted(judged.length, 'logged day')}`)} ${view.during(period)}${passed.length < judged.length ? datesOf(passed, view) : ''}${todayNote(judged, view)}.`;
}

function paceLine(kcal, view) {
  const maintenance =
    view.profile && suggestTargets(view.profile, Number(view.today.slice(0, 4)))?.maintenanceKcal;
  if (!maintenance || kcal === null) return false;
  const gap = kcal - maintenance;
  const estimate = `your estimated maintenance of ${measure('kcal', maintenance)}`;
  if (Math.abs(gap) < STEADY_KCAL)
    return `Your intake is about level with ${estimate}, so expect your weight to hold steady.`;
  const weekly = formatWeight((Math.abs(gap) * 7) / KCAL_PER_KG, view.units);
  return `Against ${estimate}, you're in a ${gap < 0 ? 'deficit' : 'surplus'} of about ${measure('kcal', Math.abs(gap))} a day: roughly ${weekly} ${gap < 0 ? 'lost' : 'gained'} a week, if everything was logged.`;
}

function progressOnDay(request, period, view) {
  const meals = view.mealsIn(period);
  if (meals.length === 0) return nothingLogged(period, [], view);
  const [totals, keys] = [totalMeals(meals), keysAsked(request, nutrientKeys)];
  const had = period.from === view.today ? "so far you've had" : 'you had';
  return {
    blocks: [
      sentences(
        `${capitalise(view.during(period))} ${had} ${amountsOf(totals, keys.slice(0, 1), bold)}.`,
        againstTarget(keys[0], totals, period.from, view),
      ),
      (keys.length > 1 || request.table) && targetTable(totals, view.targetOn(period.from), keys),
      request.aspects.includes('weight') && period.from < view.today && paceLine(totals.kcal, view),
      gapNote(meals, keys, view),
      draftNote([period], view),
    ],
    followUps: ['How is my week going?', 'What should I eat next?'],
    focus: { periods: [period] },
  };
}

export function progress(request, view) {
  const has = (aspect) => request.aspects.includes(aspect);
  const periods = periodsAsked(request, has('count') ? allTime(view.today) : lastDays(7, view.today));
  const period = periods.find((each) => !isOneDay(each)) ?? periods[0];
  const goal = view.targetOn(view.today)?.goal;
  if (!goal) return { blocks: [NO_TARGETS] };
  if (has('streak') && view.firstDay) return { blocks: [streakLine(view)] };
  if (isOneDay(period)) return progressOnDay(request, period, view);

  const summary = summarise(period, [], view);
  const { days, mean, target } = summary;
  const isBounded = Object.keys({ ...request.wishes.atMost, ...request.wishes.atLeast }).length > 0;
  const countsDays = has('count') && (isBounded || ['over', 'under', 'hit'].some(has)) && !has('mean');
  const isAboutLogging = has('logged') && !countsDays && request.nutrients.length === 0;
  const focus = { periods: [period] };
  if (isAboutLogging && days.length > 0 && (has('count') || has('habit')))
    return { blocks: [loggingLine(period, days, view), draftNote([period], view)], focus };
  if (!mean) return tooEarly(period, request, view, 'a fair view of your progress');

  const keys = keysAsked(request, nutrientKeys);
  const [key] = keys;
  const averaged =
    mean[key] !== null &&
    `${capitalise(view.during(period))} you averaged ${amountsOf(mean, [key], bold)} a day, ${gapOf(key, mean[key], target[key])} your ${measure(key, target[key])} target (${basisOf(summary)}).${has('sum') ? ` In total that's ${gapOf(key, mean[key] * mean.dayCount, target[key] * mean.dayCount)}.` : ''}`;
  const followUps = ['Which day was highest?', 'Where do my calories come from?'];
  if (countsDays)
    return {
      blocks: [dayCountLine(request, period, days, view), averaged, draftNote([period], view)],
      followUps,
      focus,
    };

  if (has('advice'))
    return {
      blocks: [averaged, ...advise(period, summary, { goal, key }, view)],
      followUps: ['Plan tomorrow'],
      focus,
    };

  const isOverall = key === 'kcal' && mean.kcal !== null;
  const isOver = isOverall && goal !== 'bulk' && mean.kcal - target.kcal > STEADY_KCAL;
  if (isOver && has('stalled'))
    return {
      blocks: [
        sentences('The likeliest reason is calories.', averaged, paceLine(mean.kcal, view)),
        ...explainSurplus(period, summary, view),
        draftNote([period], view),
      ],
      followUps,
      focus,
    };

  const caloriesComeFirst =
    isOverall && standing(mean.kcal, target.kcal) === (goal === 'bulk' ? 'under' : 'over');
  const shortOfProtein =
    keys.length > 2 && mean.proteinG !== null && standing(mean.proteinG, target.proteinG) === 'under';
  return {
    blocks: [
      sentences(isOverall && VERDICTS[goal][standing(mean.kcal, target.kcal)], averaged),
      (keys.length > 1 || request.table) && targetTable(mean, target, keys, 'Average'),
      sentences(
        dayCountLine(
          { ...request, nutrients: [key], aspects: [key === 'proteinG' || goal === 'bulk' ? 'hit' : 'over'] },
          period,
          days,
          view,
        ),
        isAboutLogging && loggingLine(period, days, view),
      ),
      isOverall && (goal !== 'balanced' || has('weight')) && paceLine(mean.kcal, view),
      shortOfProtein &&
        `${caloriesComeFirst ? 'After calories, the next' : 'The main'} thing to work on for your ${goalNames[goal]} is protein, at ${gapOf('proteinG', mean.proteinG, target.proteinG)} target a day.`,
      has('stalled') &&
        !caloriesComeFirst &&
        "If the scale hasn't moved for three weeks, your real maintenance differs from the estimate, or some portions do. Weigh your food for a week, then adjust your target by 100 to 200 kcal.",
      has('worried') &&
        "A rough day or two doesn't undo a week. There's nothing to make up for: just carry on with your usual meals.",
      draftNote([period], view),
    ],
    followUps,
    focus,
  };
}
