import { distance } from 'fastest-levenshtein';

const SHORTEST_MENDED = 5;
const LONG_WORD = 8;

function isSwap(typed, word) {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === word;
}

function slipsBetween(typed, word) {
  if (word[0] !== typed[0] || Math.abs(word.length - typed.length) > 2) return Infinity;
  if (word.length === typed.length && isSwap(typed, word)) return 0.9;
  // A changed letter in a short word usually makes another real word, but a dropped one seldom does.
  if (typed.length < SHORTEST_MENDED && word.length <= typed.length) return Infinity;
  return distance(typed, word);
}

/** The word that was most likely meant, from lists in order of preference, or the word as typed. */
export function mendWord(typed, wordLists) {
  if (typed.length < 3 || /[^a-z]/.test(typed)) return typed;
  let best = typed;
  let fewest = typed.length >= LONG_WORD ? 2.5 : 1.5;
  for (const words of wordLists) {
    for (const word of words) {
      const slips = slipsBetween(typed, word);
      if (slips < fewest) [best, fewest] = [word, slips];
    }
  }
  return best;
}
