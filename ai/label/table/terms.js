import { vocabulary } from './vocabulary.js';

const LOOKALIKES = { ł: 'l', ø: 'o', ß: 's', æ: 'a', '|': 'l', '，': ',', '。': '.', '·': '.', '、': ',' };
const LETTER = /\p{L}/u;

/** Strips accents and full-width forms, keeping each character in its place. */
export const withoutAccents = (text) =>
  text.replace(/[^ -{]/g, (char) => LOOKALIKES[char] ?? char.normalize('NFKD')[0]);

// OCR cannot tell these apart in narrow type.
const blurred = (letters) => letters.replaceAll('l', 'i');

const errorsAllowed = (length) => (length < 6 ? 0 : length < 9 ? 1 : length < 12 ? 2 : 3);

/** One bit for each letter in use, to rule most terms out cheaply. */
const maskOf = (letters) =>
  letters.split('').reduce((mask, char) => mask | (1 << (char.charCodeAt(0) % 32)), 0);

function lacksMoreThan(count, termMask, textMask) {
  let missing = termMask & ~textMask;
  for (let i = 0; i < count; i++) missing &= missing - 1;
  return missing !== 0;
}

const allTerms = Object.entries(vocabulary).flatMap(([key, list]) =>
  list.map((term) => {
    const letters = blurred(term.replaceAll(' ', ''));
    return {
      key,
      letters,
      mask: maskOf(letters),
      maxErrors: errorsAllowed(letters.length),
      isLatin: /^[a-z]/.test(term),
    };
  }),
);

/** Every stretch of `text` within `maxErrors` edits of `term` (Sellers' algorithm). */
function approximateMatches(term, text, maxErrors) {
  const matches = [];
  if (maxErrors === 0) {
    for (let at = text.indexOf(term); at >= 0; at = text.indexOf(term, at + 1)) {
      matches.push({ start: at, end: at + term.length, errors: 0 });
    }
    return matches;
  }
  if (text.length < term.length - maxErrors) return matches;
  // Each cell packs its edit count above the length of the text that it has used.
  const EDIT = 1024;
  const cells = new Int32Array(term.length + 1).map((_, i) => i * EDIT);
  for (let end = 1; end <= text.length; end++) {
    let diagonal = 0;
    for (let i = 1; i <= term.length; i++) {
      const replaced = diagonal + 1 + (term[i - 1] === text[end - 1] ? 0 : EDIT);
      diagonal = cells[i];
      cells[i] = Math.min(replaced, cells[i] + EDIT + 1, cells[i - 1] + EDIT);
    }
    const errors = Math.floor(cells[term.length] / EDIT);
    if (errors <= maxErrors) matches.push({ start: end - (cells[term.length] % EDIT), end, errors });
  }
  return matches;
}

/** The vocabulary's terms in a phrase, left to right, as `{key, start, end}`. OCR drops spaces, so they don't count. */
export function findTerms(phrase) {
  const indexes = phrase.split('').flatMap((char, i) => (LETTER.test(char) ? [i] : []));
  const letters = blurred(indexes.map((i) => phrase[i].toLowerCase()[0]).join(''));
  const isEdge = (at) =>
    at === 0 ||
    at === letters.length ||
    indexes[at] - indexes[at - 1] > 1 ||
    /[a-z][A-Z]|[^ -~]/.test(phrase.slice(indexes[at - 1], indexes[at] + 1));

  const textMask = maskOf(letters);
  const possible = allTerms.filter(({ mask, maxErrors }) => !lacksMoreThan(maxErrors, mask, textMask));
  // A unit may run on from its row's name: "ENERGYKJ".
  const startsUnit = (key, at) => /Unit$/.test(key) && /energ(y|ie|ia|i)$/.test(letters.slice(0, at));
  const found = possible.flatMap(({ key, letters: term, maxErrors, isLatin }) =>
    approximateMatches(term, letters, maxErrors).flatMap(({ start, end, errors }) => {
      const edges = (isEdge(start) || startsUnit(key, start)) + isEdge(end);
      // A short term inside another word is chance: "sulfate" is not fat.
      const edgesNeeded = term.length - 2 * errors < 5 ? 2 : term.length - 2 * errors < 7 ? 1 : 0;
      if (isLatin && edges < edgesNeeded) return [];
      return [{ key, start, end, strength: term.length - 2.5 * errors + 0.1 * edges }];
    }),
  );

  const kept = [];
  for (const match of found.sort((a, b) => b.strength - a.strength)) {
    if (kept.every((other) => match.end <= other.start || match.start >= other.end)) kept.push(match);
  }
  return kept
    .sort((a, b) => a.start - b.start)
    .map(({ key, start, end }) => ({ key, start: indexes[start], end: indexes[end - 1] + 1 }));
}
