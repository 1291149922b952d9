import { keyOf, keysOf } from '../foods/keys.js';
import { foodLexicon } from '../foods/lexicon.js';
import { amountWords, foodGroups } from '../foods/matching.js';
import { passageWords } from '../passages/library.js';
import { isEnglish } from '../../estimator/english.js';
import { fillers } from './concepts.js';
import { readFigures } from './figures.js';
import { readFoods, tieNames } from './food-phrases.js';
import { periodWords } from './period-wordings.js';
import { readPeriods } from './periods.js';
import { slang, splitWords } from './slang.js';
import { readMeals, readNutrients, readWishes, slotWords } from './slots.js';
import { mendWord } from './spelling.js';
import { framingWords } from './utterances.js';

const MOST_MENDED = 12;
const keyWords = new Set([
  ...'calories kcal protein carbs macros yesterday tomorrow tonight today breakfast'.split(' '),
  ...periodWords,
  ...slotWords,
]);

function mendSpelling(words, ownWords) {
  const foodWords = foodLexicon().words;
  const asTyped = [keyWords, framingWords, fillers, amountWords, passageWords];
  const asKeys = [ownWords, foodWords, foodGroups, amountWords];
  const isKnown = (word) =>
    asTyped.some((list) => list.has(word)) || asKeys.some((list) => list.has(keyOf(word)));
  let mended = 0;
  return words.flatMap((word) => {
    if (
      /^[\d,]/.test(word) ||
      isKnown(word) ||
      isEnglish({ typed: word, word: keyOf(word) }) ||
      (mended += 1) > MOST_MENDED
    )
      return word;
    const meant = mendWord(
      word,
      word.length < 4 ? [keyWords, ownWords] : [keyWords, ownWords, framingWords, foodWords, passageWords],
    );
    return (slang.get(meant) ?? meant).split(' ');
  });
}

/**
 * Runs every slot reader over a message. `plain` is the message with its spelling mended, and `frame` what is
 * left once each slot is a placeholder. `ownNames` are the names in the user's foods and diary.
 */
export function readMessage(message, { ownNames = [], ...calendar }) {
  const ownKeys = ownNames.map(keysOf);
  const ownWords = new Set(ownKeys.flat());
  const words = mendSpelling(splitWords(message), ownWords);
  const readers = [
    (text) => readPeriods(text, calendar),
    readFigures,
    readMeals,
    readWishes,
    readNutrients,
    (text) => readFoods(text, ownWords),
  ];
  const start = { text: tieNames(words, new Set(ownKeys.map((keys) => keys.join(' ')))).join(' ') };
  const { text, ...slots } = readers.reduce((found, read) => ({ ...found, ...read(found.text) }), start);
  return { ...slots, plain: words.join(' '), frame: text };
}
