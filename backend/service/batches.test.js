import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBatcher } from './batches.js';

test('jobs go in order, in batches that fit, and a failed batch fails alone', async () => {
  const batches = [];
  const submit = createBatcher({
    maxSize: 5,
    async runBatch(jobs) {
      const sizes = jobs.map(({ size }) => size);
      batches.push(sizes);
      if (sizes.includes(9)) throw new Error('Out of disk');
      return sizes.map((size) => size * 10);
    },
  });

  const results = await Promise.allSettled([2, 3, 1, 9, 4].map((size) => submit({ size })));
  assert.deepEqual(batches, [[2, 3], [1], [9], [4]]);
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    [20, 30, 10, 'Out of disk', 40],
  );
  assert.equal(await submit({ size: 5 }), 50);
});
