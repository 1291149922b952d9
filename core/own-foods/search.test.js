import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchByName, sortByName } from './search.js';

const records = [
  { name: 'Oat milk' },
  { name: 'Buttermilk' },
  { name: 'Milk' },
  { name: 'Éclair' },
  { name: 'Greek yogurt', brand: 'Fage' },
  { name: 'strawberry' },
  { name: 'Smørrebrød' },
  { name: '絹豆腐' },
];
const namesOf = (found) => found.map(({ name }) => name);
const search = (query) => namesOf(searchByName(records, query));

test('search forgives case, accents, plurals, order and typos, and matches prefixes and brands', () => {
  const cases = {
    Éclair: ['ECL', 'eclairs'],
    'Greek yogurt': ['yog gr', 'fage', 'greak', 'yoghurt', 'ygou'],
    strawberry: ['strawberries', 'strawbery', 'stawb'],
    Smørrebrød: ['smorre'],
    絹豆腐: ['豆腐'],
  };
  for (const [name, queries] of Object.entries(cases)) {
    for (const query of queries) assert.deepEqual(search(query), [name], query);
  }
});

test('the closest name leads', () => {
  assert.deepEqual(search('milk'), ['Milk', 'Oat milk', 'Buttermilk']);
});

test('every typed word has to fit, and nothing typed keeps everything', () => {
  for (const query of ['oat yogurt', 'constructor', '(*']) assert.deepEqual(search(query), []);
  assert.equal(searchByName(records, ' '), records);
});

test('sorting ignores case and accents', () => {
  assert.deepEqual(namesOf(sortByName(records)).slice(0, 3), ['Buttermilk', 'Éclair', 'Greek yogurt']);
});
