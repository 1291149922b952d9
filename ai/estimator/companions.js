import { foodNamed } from './lexicon.js';

const SHARING = /\b(shar(ed?|ing)|split(ting)?|halves)\b[^,.;]*\bwith\b[^,.;]*$/i;
const DINING = /\b(ate|eating|out|breakfast|brunch|lunch|dinner) with\b[^,.;]*$/i;
const LONGEST_SHORT_NAME = 5;

/** Whether a mention is a person, as in "split a pizza with tom and anna". "Shared chips with aioli" has none. */
export function isCompanion({ naming, words, amount, match, start }, text) {
  const before = text.slice(0, start);
  if (amount.quantity !== null || words.length > 2 || !(SHARING.test(before) || DINING.test(before)))
    return false;
  // A short name is often one letter from a food.
  if (naming.some((term) => term.misspelt && term.end - term.start <= LONGEST_SHORT_NAME)) return true;
  return !(match?.absent === 0 || words.some((word) => foodNamed([word])));
}
