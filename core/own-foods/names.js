import { wordsOf } from '../text/tokens.js';
import { addTo, perObject } from './memo.js';

const [FULL, SHORTENED] = [0, 1];
const PACK_SIZE = /\b\d+(?:[.,]\d+)? ?(?:k?g|[mc]?l|oz|fl oz|lb|kcal)\b/gi;
const MARKS = new Set(',.;:()[]!?-–—');
const isMark = (word) => MARKS.has(word);
const plainWords = (text) => wordsOf(text).filter((word) => !isMark(word));

/** Spaces don't count, so "oatmilk" is "Oat milk". Order does: "chocolate milk" is not "Milk chocolate". */
export const keyOf = (words) => words.filter((word) => !isMark(word)).join('');

/** Shorter ways to say a name: "Milk, whole" as "whole milk", and "My oats (dry) 500 g" as "oats". */
function shorterNames(name, brand) {
  const bare = name.replace(PACK_SIZE, ' ').replace(/^(?:my|the) /i, '');
  const [, head, aside] = bare.match(/^([^,(]+)[,(]([^,()]+)\)?\s*$/) ?? [];
  const names = [bare, bare.replace(/\(.*?\)/g, ' '), head ? `${aside} ${head}` : name];
  if (brand && name.toLowerCase().startsWith(`${brand.toLowerCase()} `)) names.push(bare.slice(brand.length));
  return [...new Set(names)].filter((each) => each !== name);
}

/** Every run of words that means this food or dish: `[{words, key, rank, record}]`. */
export const sayingsOf = perObject((record) => {
  const { name, brand } = record;
  const brandWords = brand ? plainWords(brand) : [];
  const say = (words, rank) =>
    (brandWords.length > 0 ? [words, [...brandWords, ...words], [...words, ...brandWords]] : [words]).map(
      (said) => ({ words: said, key: keyOf(said), rank, record }),
    );
  const asWritten = wordsOf(name);
  return [
    ...say(asWritten, FULL),
    ...(asWritten.some(isMark) ? say(plainWords(name), FULL) : []),
    ...shorterNames(name, brand).flatMap((shorter) => say(plainWords(shorter), SHORTENED)),
  ].filter(({ key }) => key !== '');
});

/** What finds the records of a Map by name: their sayings `byKey`, the records `byWord`, `findName`, and their words by first letter. */
export const indexNames = perObject((records) => {
  const [byKey, byWord, wordsByInitial] = [new Map(), new Map(), new Map()];
  let longest = 0;
  for (const record of records.values()) {
    for (const saying of sayingsOf(record)) {
      addTo(byKey, saying.key, saying);
      longest = Math.max(longest, saying.words.length);
      for (const word of saying.words) if (byWord.get(word)?.at(-1) !== record) addTo(byWord, word, record);
    }
  }
  for (const word of byWord.keys()) addTo(wordsByInitial, word[0], word);

  function findName(tokens, at) {
    let found;
    for (let end = at, key = ''; end < Math.min(tokens.length, at + longest); end += 1) {
      key += keyOf([tokens[end].word]);
      const isSaid = ({ words: said }) =>
        said.length === end - at + 1 && said.every((word, index) => word === tokens[at + index].word);
      if (end > at && byKey.get(key)?.some(isSaid)) found = { length: end - at + 1 };
    }
    return found;
  }
  return { byKey, byWord, wordsByInitial, findName };
});

/** "My chili" can only mean the user's own "Beef chili". */
export const recordsEndingIn = (records, words) =>
  [...records.values()].filter((record) =>
    ` ${sayingsOf(record)[0]?.words.join(' ')}`.endsWith(` ${words.join(' ')}`),
  );
