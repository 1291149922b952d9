import { minutesOf } from '../../../core/days.js';
import { formatNumber } from '../../../core/numbers.js';
import { formatHeight, formatWeight } from '../../../core/measures.js';
import { nutrientKeys } from '../../../core/nutrients.js';
import {
  activityFactors,
  CUT_FLOOR_KCAL,
  FAT_SHARE,
  goalAdjustments,
  PROTEIN_G_PER_KG,
  suggestTargets,
} from '../../../core/targets.js';
import { nameAllergy, nameFood, WARNING_SIGN } from '../guards/allergens.js';
import { amountsOf, headingOf, measure } from '../nutrient-wording.js';
import {
  bold,
  bullets,
  capitalise,
  counted,
  escapeText,
  goalNames,
  listed,
  sentences,
  table,
} from '../wording.js';
import { keysAsked, lowIntakeNote, NO_TARGETS } from './shared.js';

const MOST_NAMED = 15;
const WHERE = 'Home › My profile';

const named = (words) => listed(words.slice(0, MOST_NAMED).map(escapeText));

function tellTargets(request, view) {
  const day = request.periods[0]?.from > '1900-01-01' ? request.periods[0].from : view.today;
  const target = view.targetOn(day);
  const keys = keysAsked(request, nutrientKeys);
  const [when, verb] = day < view.today ? [` ${view.onDay(day)}`, 'was'] : ['', 'is'];
  const lead = `Your goal${when} ${verb} a ${bold(goalNames[target.goal])}, with a daily target of ${amountsOf(target, keys, bold)}.`;
  return request.table
    ? `${lead}\n\n${table(
        ['Nutrient', 'Target'],
        keys.map((key) => [headingOf(key), formatNumber(target[key])]),
      )}`
    : lead;
}

const tellAllergies = (_, { allergies }) =>
  allergies.length > 0
    ? `${WARNING_SIGN} Your listed allergies: ${bold(listed(allergies.map(nameAllergy)))}. I leave them out of my ideas and flag them anywhere else, but always check the label.`
    : `You have no allergies listed. Add any in ${WHERE} and I'll keep them out of my ideas.`;

const tellTastes = (_, { profile: { likes, dislikes } }) =>
  sentences(
    likes.length > 0 ? `You like ${named(likes)}.` : "You haven't listed any likes.",
    dislikes.length > 0
      ? `You dislike ${named(dislikes)}, so I leave that out of my ideas.`
      : "You haven't listed any dislikes.",
  );

function tellSchedule({ meals }, { profile, time }) {
  const times = profile.mealTimes.toSorted((a, b) => a.time.localeCompare(b.time));
  if (times.length === 0)
    return `You haven't set meal times. Add them in ${WHERE} and I'll size ideas to your day.`;
  const wanted = times.filter(({ type }) => meals.length === 0 || meals.includes(type));
  const next = wanted.find((each) => each.time >= time);
  const wait = next && minutesOf(next.time) - minutesOf(time);
  const hours = wait >= 60 ? `${Math.floor(wait / 60)} h ` : '';
  const lead = next
    ? `Next is ${bold(`${next.type} at ${next.time}`)}, in ${wait % 60 === 0 && hours ? hours.trim() : `${hours}${wait % 60} min`}.`
    : wanted.length > 0 && `Next is ${bold(`${wanted[0].type} at ${wanted[0].time}`)} tomorrow.`;
  return sentences(lead, `Your schedule is ${listed(times.map((each) => `${each.type} at ${each.time}`))}.`);
}

function tellBody(_, { profile: { weightKg, heightCm, birthYear, activity }, units, today }) {
  const facts = [
    weightKg && `a weight of ${bold(formatWeight(weightKg, units))}`,
    heightCm && `a height of ${bold(formatHeight(heightCm, units))}`,
    birthYear && `an age of ${today.slice(0, 4) - birthYear} this year`,
    `${activity} activity`,
  ];
  const bmi =
    weightKg && heightCm && `That makes a BMI of ${formatNumber(weightKg / (heightCm / 100) ** 2, 1)}.`;
  return sentences(`Your profile has ${listed(facts.filter(Boolean))}.`, bmi);
}

function tellCatalog(_, { foods, dishes, allergies }) {
  const all = [...dishes, ...foods];
  if (all.length === 0) return `You haven't saved any foods or dishes yet. Add your regulars in ${WHERE}.`;
  const lead = `You've saved ${counted(foods.length, 'food')} and ${counted(dishes.length, 'dish', 'dishes')}${all.length > MOST_NAMED ? ', including' : ''}:`;
  return `${lead}\n\n${bullets(all.slice(0, MOST_NAMED).map((each) => nameFood(each, allergies)))}`;
}

const SECTIONS = {
  catalog: tellCatalog,
  allergies: tellAllergies,
  tastes: tellTastes,
  targets: tellTargets,
  schedule: tellSchedule,
  body: tellBody,
};

export function profile(request, view) {
  if (!view.profile) return { blocks: [NO_TARGETS] };
  const asked = Object.keys(SECTIONS).filter((section) => request.aspects.includes(section));
  const sections = asked.length > 0 ? asked : ['targets', 'body', 'allergies', 'tastes', 'schedule'];
  return {
    blocks: [
      ...sections.map((section) => SECTIONS[section](request, view)),
      sections.includes('targets') && lowIntakeNote(view.targetOn(view.today).kcal),
    ],
    followUps: sections.includes('targets') ? ['Why is my target what it is?'] : ['What should I eat next?'],
  };
}

const GUARDS = {
  underAge: 'No deficit is suggested under the age of 18.',
  lowBmi: 'No deficit is suggested below a BMI of 18.5.',
  floor: `A cut is not suggested below ${measure('kcal', CUT_FLOOR_KCAL)}, or below maintenance if that is lower.`,
  protein: 'Protein was lowered to leave room for carbs.',
};

function energySteps({ goal, activity }, worked) {
  const change = goalAdjustments[goal] * 100;
  return [
    `Resting energy (BMR), by the Mifflin-St Jeor formula from your weight, height, age and sex: ${measure('kcal', worked.restingKcal)}`,
    `× ${activityFactors[activity]} for ${activity} activity gives maintenance (TDEE): ${measure('kcal', worked.maintenanceKcal)}`,
    `${change === 0 ? 'No change' : `${change < 0 ? 'Minus' : 'Plus'} ${formatNumber(Math.abs(change))}%`} for a ${goalNames[goal]}, rounded to 10: ${measure('kcal', worked.formulaKcal)}`,
  ];
}

export function why(request, view) {
  if (!view.profile) return { blocks: [NO_TARGETS] };
  const target = view.targetOn(view.today);
  const keys = keysAsked(request);
  const worked = suggestTargets(view.profile, Number(view.today.slice(0, 4)));
  const lead = `Your target is ${amountsOf(target, keys, bold)} a day.`;
  if (!worked) {
    return {
      blocks: [
        `${lead} You set it yourself. Add your age, height and weight in ${WHERE} and the app can work one out with the Mifflin-St Jeor formula.`,
        lowIntakeNote(target.kcal),
      ],
    };
  }
  const macroSteps = {
    proteinG: `protein is ${PROTEIN_G_PER_KG} g per kg of body weight, and you weigh ${formatWeight(view.profile.weightKg, view.units)}: ${measure('proteinG', worked.formulaProteinG)}`,
    fatG: `fat is ${FAT_SHARE * 100}% of your calories, at 9 kcal a gram: ${measure('fatG', worked.fatTargetG)}`,
    carbG: `carbs are the remainder once protein (${PROTEIN_G_PER_KG} g per kg) and fat (${FAT_SHARE * 100}%) are counted, at 4 kcal a gram: ${measure('carbG', worked.carbTargetG)}`,
  };
  const steps = [
    ...(keys.includes('kcal') ? energySteps(view.profile, worked) : []),
    ...keys.flatMap((key) => macroSteps[key] ?? []),
  ];
  const isEdited = Math.abs(worked.kcalTarget - target.kcal) > 10;
  return {
    blocks: [
      request.aspects.includes('weight')
        ? `Your estimated maintenance is ${bold(measure('kcal', worked.maintenanceKcal))} a day. ${lead}`
        : `${lead} Here is the working:`,
      bullets(steps.map(capitalise)),
      sentences(
        ...worked.guards.map((guard) => GUARDS[guard]),
        isEdited &&
          `The app would now suggest ${measure('kcal', worked.kcalTarget)}, so your target was edited or set from earlier details.`,
        `It's an estimate, and you can change it in ${WHERE}.`,
      ),
      lowIntakeNote(target.kcal),
    ],
    followUps: [keys.includes('proteinG') ? 'How am I doing on protein?' : 'How was my protein target set?'],
  };
}
