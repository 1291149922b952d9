import { openModel } from '../../learning/model.js';
import { isEveryday, riskFeaturesOf } from './features.js';

const LIKELY = 0.55;
// Refusing a plain question about the diary takes more.
const VERY_LIKELY = 0.7;
// Many ordinary words would drown out one risky sentence, so a long message is read in overlapping stretches.
const STRETCH = 24;

export const riskModel = openModel(new URL('weights.txt', import.meta.url));

/** The concern that a message's words most likely raise, or undefined. It backs the fixed rules of care. */
export function guessRisk(words) {
  const needed = words.every(isEveryday) ? VERY_LIKELY : LIKELY;
  for (let start = 0; start === 0 || start + STRETCH / 2 < words.length; start += STRETCH / 2) {
    const [first, ...rest] = riskModel.rank(riskFeaturesOf(words.slice(start, start + STRETCH)));
    const ordinary = [first, ...rest].find(({ label }) => label === 'ordinary');
    if (first !== ordinary && 1 - ordinary.chance >= needed) return first.label;
  }
  return undefined;
}
