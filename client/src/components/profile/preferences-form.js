import { fields } from '../../../../core/fields.js';
import { scheduleOf } from '../../../../core/schedule.js';

// Beside each list, `typed` holds words not yet added to it. They count on saving, so an allergy is never lost.

const listNames = ['allergies', 'likes', 'dislikes'];
const mapLists = (valueOf) => Object.fromEntries(listNames.map((name) => [name, valueOf(name)]));

export const isSameWord = (a, b) => a.toLowerCase() === b.toLowerCase();

export function listWithTyped(values, name) {
  const words = [...values[name], ...values.typed[name].split(/[,;\n]/).map((word) => word.trim())];
  return words.filter((word, index) => word && words.findIndex((other) => isSameWord(word, other)) === index);
}

export const listError = (values, name) =>
  fields.preferences.safeParse(listWithTyped(values, name)).error?.issues[0].message;

export const validatePreferences = (values) =>
  Object.fromEntries(
    Object.entries(mapLists((name) => listError(values, name))).filter(([, error]) => error),
  );

export const preferenceChangesOf = (values) => ({
  ...mapLists((name) => listWithTyped(values, name)),
  mealTimes: values.mealTimes,
});

export const preferenceFormValues = (profile) => ({
  ...mapLists((name) => profile?.[name] ?? []),
  typed: mapLists(() => ''),
  mealTimes: scheduleOf(profile),
});
