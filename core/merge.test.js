import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { stampAfter, supersedes } from './merge.js';

const at = (ms) => new Date(ms).toISOString();
const version = fc.record(
  { updatedAt: fc.nat(3).map(at), name: fc.constantFrom('a', 'b'), deleted: fc.constant(true) },
  { requiredKeys: ['updatedAt'], noNullPrototype: true },
);
const winnerOf = (versions) => versions.reduce((kept, next) => (supersedes(next, kept) ? next : kept), null);

test('the later instant wins, whatever its time zone', () => {
  const [earlier, later] = [
    { updatedAt: '2026-03-18T13:00:00+02:00' },
    { updatedAt: '2026-03-18T12:00:00Z' },
  ];
  assert.deepEqual([supersedes(later, earlier), supersedes(earlier, later)], [true, false]);
});

test('the order of keys does not make a new version', () => {
  const a = { updatedAt: at(0), items: [{ name: 'egg', qty: 1 }] };
  const b = { items: [{ qty: 1, name: 'egg' }], updatedAt: at(0) };
  assert.deepEqual([supersedes(a, b), supersedes(b, a)], [false, false]);
});

test('versions give one winner in any order of delivery, repeats and equal stamps included', () => {
  const deliveries = fc
    .array(version, { minLength: 1 })
    .chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 })),
    );
  fc.assert(
    fc.property(deliveries, ([once, shuffled]) => assert.deepEqual(winnerOf(shuffled), winnerOf(once))),
    { seed: 7 },
  );
});

test('an edit outranks what it changed, with a clock that stands still or runs backwards', () => {
  fc.assert(
    fc.property(version, fc.nat(6), (previous, now) => {
      const edit = { updatedAt: stampAfter(previous, now) };
      return supersedes(edit, previous) && Date.parse(edit.updatedAt) >= now;
    }),
    { seed: 7 },
  );
  assert.equal(stampAfter(undefined, 5), at(5));
});
