import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameMeal, usualMeals } from './habits.js';

const meal = (date, type, ...names) => ({
  date: `2026-03-${date}`,
  type,
  items: names.map((name) => ({ name })),
});

test("usual meals are the frequent ones of that type, with today's last", () => {
  const newestFirst = [
    meal(18, 'breakfast', 'Coffee'),
    meal(17, 'lunch', 'Soup'),
    meal(17, 'breakfast', 'Pancakes'),
    meal(16, 'breakfast', 'Oats', 'Banana'),
    meal(15, 'breakfast', 'Banana', 'Oats'),
  ];
  const offered = (allergies) =>
    usualMeals(newestFirst, { type: 'breakfast', today: '2026-03-18', allergies, count: 4 }).map(({ meal }) =>
      nameMeal(meal),
    );
  assert.deepEqual(offered([]), ['Oats, Banana', 'Pancakes', 'Coffee']);
  assert.deepEqual(offered(['banana']), ['Pancakes', 'Coffee']);
});
