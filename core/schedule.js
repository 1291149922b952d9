import { minutesOf } from './days.js';

export const defaultMealTimes = [
  { type: 'breakfast', time: '08:00' },
  { type: 'lunch', time: '12:30' },
  { type: 'snack', time: '16:00' },
  { type: 'dinner', time: '19:00' },
];

const MEAL_WINDOW_MINUTES = 150;

export const scheduleOf = (profile) => (profile?.mealTimes.length > 0 ? profile.mealTimes : defaultMealTimes);

/** The nearest meal of the schedule; far from any, a snack. */
export function mealTypeAt(time, schedule) {
  const gap = (slot) => Math.abs(minutesOf(slot.time) - minutesOf(time));
  const nearest = schedule.reduce((best, slot) => (gap(slot) < gap(best) ? slot : best));
  return gap(nearest) <= MEAL_WINDOW_MINUTES ? nearest.type : 'snack';
}

export const usualTimeOf = (type, schedule) =>
  [...schedule, ...defaultMealTimes].find((slot) => slot.type === type).time;
