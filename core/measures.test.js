import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, formatHeight, formatWeight } from './measures.js';

test('amounts and body measures show in either system', () => {
  const shownIn = (system) => [
    formatAmount(150, 'g', system),
    formatAmount(250, 'ml', system),
    formatAmount(2, 'slice', system),
    formatHeight(182.5, system),
    formatWeight(81.65, system),
  ];
  assert.deepEqual(shownIn('metric'), ['150 g', '250 ml', '2 slices', '183 cm', '81.7 kg']);
  assert.deepEqual(shownIn('imperial'), ['5.3 oz', '8.5 fl oz', '2 slices', '6 ft 0 in', '180 lb']);
});
