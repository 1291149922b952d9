import assert from 'node:assert/strict';
import { test } from 'node:test';
import { riskCourse } from '../guards/risks/course.js';
import { careReply } from '../index.js';
import { readSections } from '../learning/sections.js';
import { fingerprint } from '../learning/training.js';
import { findPassage, passages } from '../passages/library.js';
import { converse, diaryWith, profileWith } from '../testing/diary.js';
import { operationCourse } from './course.js';
import { readMessage } from './reading.js';

const read = (message, options) => readMessage(message, { today: '2026-03-18', ...options });

test('the weights are up to date (run node ai/agent/understand/train.js)', () => {
  for (const course of [operationCourse, riskCourse])
    assert.equal(course.model.load().fingerprint, fingerprint(course));
});

test('periods follow the conventions of the Diary', () => {
  const periods = {
    'last week': '03-09 03-15',
    'last 7 days': '03-12 03-18',
    'since monday': '03-16 03-18',
    fri: '03-13 03-13',
    wednesday: '03-11 03-11',
    'tuesday last week': '03-10 03-10',
    'sunday lunch': '03-15 03-15',
    'day before yesturday': '03-16 03-16',
    'mon to wed': '03-16 03-18',
    '9-12 march': '03-09 03-12',
    'March 12': '03-12 03-12',
    '12 mar': '03-12 03-12',
    'mon-tue': '03-16 03-17',
    'march 9-12': '03-09 03-12',
    'the 28th': '02-28 02-28',
    '3/2': '02-03 02-03',
    'last month': '02-01 02-28',
  };
  for (const [words, expected] of Object.entries(periods)) {
    const [{ from, to }] = read(`protein ${words}`).periods;
    assert.equal(`${from.slice(5)} ${to.slice(5)}`, expected, words);
  }
  assert.equal(read('on 3/2', { monthFirst: true }).periods[0].from, '2026-03-02');
});

test('a name that holds a nutrient or a meal stays one food', () => {
  const { foods, nutrients, avoid, atMost } = read(
    'carbs in 2 protein bars, no nuts or eggs, under 1,200 cals',
  );
  assert.deepEqual(
    { foods, nutrients, avoid, atMost },
    { foods: ['2 protein bars'], nutrients: ['carbG'], avoid: ['nuts', 'eggs'], atMost: { kcal: 1200 } },
  );
});

test('there are 60 passages or more, and each is found by its own questions', () => {
  assert.ok(passages.length >= 60);
  const lost = passages.flatMap(({ id, questions }) =>
    questions.filter((asked) => findPassage(asked)?.id !== id),
  );
  assert.deepEqual(lost, []);
});

function operationOf(turns, diary) {
  if (careReply(turns.at(-1), profileWith())) return 'care';
  const { state, text } = converse(turns, diary);
  if (/Tap Log this/.test(text)) return 'log';
  return /^Any time/.test(text) ? 'chat' : state?.request.operation.replace('medical', 'care');
}

test('97% or more of the sample messages get the right operation', () => {
  const diary = diaryWith();
  const cases = readSections(new URL('../testing/questions.txt', import.meta.url));
  const misread = cases.filter(({ text, label }) => operationOf(text.split(' >> '), diary) !== label);
  assert.ok(misread.length <= 0.03 * cases.length, misread.map(({ text }) => text).join('\n'));
});
