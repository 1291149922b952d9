import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRightReading } from '../testing/labels.js';
import { panels, typesetPanel } from '../testing/panels.js';
import { typeLabel } from '../testing/typed-lines.js';
import { readTable } from './read-table.js';

function readPanel(panel, seed, options) {
  const { lines, angle } = typeLabel(typesetPanel(panel, seed), { ...options, seed: seed + 1 });
  return readTable([lines], angle)?.item;
}

panels.forEach((panel, seed) => {
  test(`reads the panel: ${panel.name}`, () => {
    const item = readPanel(panel, seed);
    assert.ok(isRightReading(item, panel), JSON.stringify(item));
  });
});

test('of curved panels with a slip in every fourth line, 19 in 20 are right and no wrong one is confident', () => {
  const wrong = panels
    .map((panel, seed) => readPanel(panel, 100 + seed, { distortion: 'curved', damage: 0.25 }))
    .filter((item, i) => !isRightReading(item, panels[i]));
  assert.ok(wrong.length <= panels.length / 20, JSON.stringify(wrong));
  assert.deepEqual(
    wrong.filter((item) => item?.confidence === 'high'),
    [],
  );
});
