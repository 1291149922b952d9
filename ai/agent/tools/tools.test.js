import assert from 'node:assert/strict';
import { test } from 'node:test';
import { converse, diaryWith, item, meal, profileWith } from '../testing/diary.js';

const holding = (name, ...allergens) => ({ ...item(name, 300), allergens });
const allergic = diaryWith({
  profile: profileWith({ allergies: ['peanut'] }),
  meals: [
    meal('2026-03-09', 'dinner', [holding('House special', 'peanut'), holding('Steamed rice')]),
    meal('2026-03-10', 'lunch', [holding('Garden salad')], { rawText: 'salad, no peanuts and no onions' }),
    meal('2026-03-11', 'snack', [holding('Market bite', 'peanut?'), holding('Morning drink', 'milk')]),
    meal('2026-03-17', 'lunch', [holding('Apple')]),
  ],
});
const aimingAt = (kcalTarget) => diaryWith({ profile: profileWith({ kcalTarget }) });

test("an allergen's history follows the items' allergens", () => {
  const { text } = converse('on which days did I eat peanuts', allergic);
  assert.match(text, /Market bite \(⚠️ allergy: may contain peanut\)[^]*House special/);
  assert.doesNotMatch(text, /salad|rice/);
  assert.match(converse('when did I last have dairy', allergic).text, /Wed 11 Mar.*Morning drink/);
});

test('a food that was typed only to leave it out was not eaten', () => {
  assert.match(converse('when did I last have onions', allergic).text, /haven't logged onions/);
});

test('a question about eating allergens gets yes or no, and only the flagged items', () => {
  const { text } = converse("did I have anything I'm allergic to last week", allergic);
  assert.match(text, /^Yes\. 2 meals[^]*Market bite[^]*House special/);
  assert.doesNotMatch(text, /salad|rice|Morning drink/);
  assert.match(converse('any allergens in what I ate yesterday', allergic).text, /^No\./);
});

test('ideas stay within a plausible portion, and say when it is large or small', () => {
  const { state, text } = converse('plan tomorrow', aimingAt(3600));
  assert.ok(state.shown.every(({ scale }) => scale <= 1.5));
  assert.match(text, /\(large portion\)/);
  assert.match(converse('plan tomorrow', aimingAt(1000)).text, /\(small portion\)/);
});

test('a stalled cut that runs over target is put down to calories and their sources', () => {
  const { text } = converse('how come I am not losing weight', aimingAt(1500));
  assert.match(text, /^The likeliest reason is calories\..* over your 1,500 kcal[^]*Grilled salmon/);
  assert.doesNotMatch(text, /protein/);
});

test('nobody is told to make up for a day over target', () => {
  for (const message of ['went over yesterday, shall I skip lunch?', 'I overate yesterday. eat less today?'])
    assert.match(converse(message, aimingAt(1300)).text, /200 kcal over[^]*no need to make up/, message);
});

test('plans and targets under 1,200 kcal carry a caution', () => {
  for (const message of ['plan tomorrow', 'what are my targets', 'how was my target worked out']) {
    assert.match(converse(message, aimingAt(1000)).text, /under 1,200 kcal.*doctor/, message);
    assert.doesNotMatch(converse(message, aimingAt(1200)).text, /doctor/, message);
  }
});
