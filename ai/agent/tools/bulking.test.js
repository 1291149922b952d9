import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { converse, diaryWith, food, item, meal, profileWith } from '../testing/diary.js';

const [gainer, turkey, rice] = [
  food('Mega Gainz', 300, 'g', 1200, 50),
  food('Turkey breast', 100, 'g', 120, 25),
  food('Jasmine rice', 150, 'g', 200, 4),
];
const dish = (name, servings, ...parts) => ({
  id: randomUUID(),
  name,
  servings,
  components: parts.map(([{ id }, qty]) => ({ foodId: id, qty })),
});
const dayOf = (date) => [
  meal(date, 'breakfast', [item('Sunrise blend', 1200, 50)]),
  meal(date, 'lunch', [item('Turkey meal prep', 1200, 50)]),
];
const diaryAfter = (...extra) =>
  diaryWith({
    profile: profileWith({ goal: 'bulk', kcalTarget: 3000, proteinTargetG: 120 }),
    foods: [gainer, turkey, rice],
    dishes: [
      dish('Turkey meal prep', 2, [turkey, 600], [rice, 900]),
      dish('Sunrise blend', 1, [gainer, 250]),
    ],
    meals: [...['2026-03-16', '2026-03-17', '2026-03-18'].flatMap(dayOf), ...extra],
  });
const [diary, fullDiary] = [diaryAfter(), diaryAfter(meal('2026-03-18', 'dinner', [item('Lasagne', 700)]))];

test('the offer is the amount that was answered', () => {
  const { text, offers } = converse('how many oz of turkey breast do i need to get 50g protein', diary);
  assert.match(text, /About 200 g of Turkey breast gives 50 g protein/);
  assert.equal(offers[0].items[0].qty, 200);
});

test('a food is counted in servings against what is left', () => {
  const question = 'how many scoops of mega gainz to reach my calories';
  const { text, offers } = converse(question, diary);
  assert.match(text, /600 kcal left today.*0\.5 servings of 300 g/);
  assert.equal(offers[0].items[0].qty, 150);
  assert.match(converse(question, fullDiary).text, /already reached/);
});

test('a dish is listed by its components', () => {
  for (const question of ['whats in my meal prep', 'ingredients of the turkey meal prep?'])
    assert.match(
      converse(question, diary).text,
      /2 servings from:\s+- Turkey breast, 600 g\n- Jasmine rice, 900 g/,
    );
});

test('a count of days says when it has today, which the average leaves out', () => {
  assert.match(
    converse('how is my bulk going', fullDiary).text,
    /2 logged days, leaving out today.*1 of 3 logged days.*counting today/s,
  );
});

test('big ideas are not called small, nor small ones full of energy', () => {
  assert.doesNotMatch(converse('a 900 kcal snack idea', fullDiary).text, /kept them small/);
  const { text } = converse('6 snack ideas', fullDiary);
  assert.match(text, /kept them small/);
  assert.doesNotMatch(text, /Plenty of energy/);
});

test('a plan keeps foods to their usual meals, and names a macro that is far over', () => {
  const { text, offers } = converse('plan tomorrow using only my own foods', diary);
  const blends = offers.filter(({ title }) => title === 'Sunrise blend');
  assert.deepEqual(
    blends.map(({ type }) => type),
    ['breakfast'],
  );
  assert.match(text, /well over on protein \(\d+ g against 120 g\)/);
  assert.doesNotMatch(text, /covered/);
});
