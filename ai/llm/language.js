import pluralize from 'pluralize';
import { isEnglish } from '../estimator/english.js';

// Leaves room for the names of dishes and brands.
const LEAST_ENGLISH_SHARE = 0.7;

const wordsOf = (text) =>
  text
    .toLowerCase()
    .replace(/['’]\p{L}*/gu, '')
    .match(/\p{L}{2,}/gu) ?? [];

export const foreignWords = (text) =>
  wordsOf(text).filter((typed) => typed !== 'kcal' && !isEnglish({ typed, word: pluralize.singular(typed) }));

/** The allergy and care guards read only English, so they can't vouch for anything else. */
export function readsAsEnglish(text) {
  // By letters, since scripts without spaces make one word of a sentence.
  const letters = (words) => words.join('').length;
  return 1 - letters(foreignWords(text)) / letters(wordsOf(text)) >= LEAST_ENGLISH_SHARE;
}
