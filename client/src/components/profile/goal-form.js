import { CM_PER_INCH, feetAndInches, KG_PER_POUND } from '../../../../core/measures.js';
import { readNumber, roundTo } from '../../../../core/numbers.js';
import { energyOfMacros, kcalPerGram, nutrientInfo } from '../../../../core/nutrients.js';
import { profileSchema } from '../../../../core/records.js';
import { splitMacros, suggestTargets } from '../../../../core/targets.js';
import { errorsOf, numberText } from '../../utils/forms';

// The form's values: the goal, the body fields as typed, and `ownTargets`, which is null while the suggestion stands.

export const targetKeys = Object.values(nutrientInfo).map(({ targetKey }) => targetKey);
const bodySchema = profileSchema.pick({
  goal: true,
  sex: true,
  birthYear: true,
  heightCm: true,
  weightKg: true,
  activity: true,
});
const targetsSchema = profileSchema.pick(Object.fromEntries(targetKeys.map((key) => [key, true])));
const YOUNGEST = 10;

const thisYear = () => new Date().getFullYear();
const mapTargets = (valueOf) => Object.fromEntries(targetKeys.map((key) => [key, valueOf(key)]));

export function imperialTexts({ heightCm, weightKg }) {
  const { feet, inches } = heightCm ? feetAndInches(heightCm) : {};
  return {
    feet: numberText(feet),
    inches: numberText(inches),
    pounds: numberText(weightKg ? weightKg / KG_PER_POUND : null, 1),
  };
}

// Metric is what is stored, so switching units back and forth changes nothing.
const metricText = (value) => (Number.isNaN(value) ? '?' : numberText(value || null));
export const heightFrom = ({ feet, inches }) =>
  metricText((readNumber(feet) * 12 + readNumber(inches)) * CM_PER_INCH);
export const weightFrom = ({ pounds }) => metricText(readNumber(pounds) * KG_PER_POUND);

export const bodyOf = ({ goal, sex, activity, birthYear, heightCm, weightKg }) => ({
  goal,
  sex,
  activity,
  birthYear: readNumber(birthYear),
  heightCm: readNumber(heightCm),
  weightKg: readNumber(weightKg),
});

function bodyErrors(values) {
  const body = bodyOf(values);
  const errors = errorsOf(bodySchema, body);
  const isImperial = values.units === 'imperial';
  return {
    ...errors,
    ...(body.birthYear > thisYear() - YOUNGEST && {
      birthYear: `Enter a year up to ${thisYear() - YOUNGEST}`,
    }),
    ...(isImperial && errors.heightCm && { heightCm: 'Enter 2 to 9 ft' }),
    ...(isImperial && errors.weightKg && { weightKg: 'Enter 34 to 1,100 lb' }),
  };
}

export const suggestionFor = (values) =>
  Object.keys(bodyErrors(values)).length === 0 ? suggestTargets(bodyOf(values), thisYear()) : null;

export function targetTexts(values) {
  const suggestion = suggestionFor(values);
  return values.ownTargets ?? mapTargets((key) => numberText(suggestion?.[key]));
}

export const targetsOf = (values) => {
  const texts = targetTexts(values);
  return mapTargets((key) => (readNumber(texts[key]) === null ? null : roundTo(readNumber(texts[key]))));
};

/** The user's own targets after typing into one. New calories rebalance the macros. */
export function typeTarget(values, key, text) {
  const kcal = key === 'kcalTarget' && readNumber(text);
  const macros = kcal > 0 ? splitMacros(kcal, bodyOf(values).weightKg) : {};
  const texts = targetTexts(values);
  return mapTargets((each) =>
    each === key ? text : each in macros ? numberText(macros[each]) : texts[each],
  );
}

/** The user's own targets at `kcalTarget`, with their protein and fat kept and carbs the rest. */
export function fitCarbs(values, kcalTarget) {
  const { proteinTargetG, fatTargetG } = targetsOf(values);
  const rest =
    kcalTarget - energyOfMacros({ proteinG: proteinTargetG ?? 0, carbG: 0, fatG: fatTargetG ?? 0 });
  const carbTargetG = numberText(Math.max(0, rest / kcalPerGram.carbG), 0);
  return { ...targetTexts(values), kcalTarget: numberText(kcalTarget), carbTargetG };
}

export const validateGoalForm = (values) => ({
  ...bodyErrors(values),
  ...errorsOf(targetsSchema, targetsOf(values)),
});

export const goalChangesOf = (values) => ({ ...bodyOf(values), ...targetsOf(values) });

export function goalFormValues(profile, units) {
  const { goal = null, sex = null, activity = 'moderate', birthYear, heightCm, weightKg } = profile ?? {};
  const values = {
    goal,
    sex,
    activity,
    units,
    birthYear: numberText(birthYear),
    heightCm: numberText(heightCm),
    weightKg: numberText(weightKg),
    ...imperialTexts({ heightCm, weightKg }),
  };
  const suggestion = suggestionFor(values);
  const isOwn = profile && targetKeys.some((key) => profile[key] !== suggestion?.[key]);
  return { ...values, ownTargets: isOwn ? mapTargets((key) => numberText(profile[key])) : null };
}
