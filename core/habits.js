import { daysBetween } from './days.js';

const HALF_LIFE_DAYS = 14;

export const nameMeal = (meal) => meal.items.map(({ name }) => name).join(', ') || meal.rawText || 'Meal';

const foodsOf = (meal) =>
  meal.items
    .map(({ name }) => name.toLowerCase())
    .sort()
    .join('|');

/** The latest version of each different meal, given `meals` newest first. */
export function distinctMeals(meals) {
  const groups = new Map();
  for (const meal of meals) {
    const key = foodsOf(meal);
    if (!groups.has(key)) groups.set(key, { meal, dates: [] });
    groups.get(key).dates.push(meal.date);
  }
  return [...groups.values()];
}

/** What the user tends to eat as `type`: often and lately first, and what they already had today last. */
export function usualMeals(meals, type, today, count) {
  const weigh = (date) => 0.5 ** (daysBetween(date, today) / HALF_LIFE_DAYS);
  return distinctMeals(
    meals.filter((meal) => meal.type === type && meal.date <= today && meal.items.length > 0),
  )
    .map(({ meal, dates }) => ({
      meal,
      score: dates[0] === today ? 0 : dates.reduce((sum, date) => sum + weigh(date), 0),
    }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ meal }) => meal);
}
