import assert from 'node:assert/strict';
import { test } from 'node:test';
import { succeed } from '../testing/api-client.js';
import { appFor } from '../testing/fixtures.js';

test('serves at least eight guides in order, to anyone', async (t) => {
  const { guides } = await succeed((await appFor(t)).call('GET', '/guides'));
  assert.ok(guides.length >= 8);
  assert.deepEqual([guides[0].id, guides[0].title], ['describing-meals', 'Describing a meal well']);
  guides.forEach(({ order, title, bodyMd }, index) => {
    assert.equal(order, index + 1);
    assert.ok(bodyMd.length > 500 && !bodyMd.includes(`# ${title}`), title);
  });
});
