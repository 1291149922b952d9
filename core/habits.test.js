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
  assert.deepEqual(usualMeals(newestFirst, 'breakfast', '2026-03-18', 4).map(nameMeal), [
    'Oats, Banana',
    'Pancakes',
    'Coffee',
  ]);
});
