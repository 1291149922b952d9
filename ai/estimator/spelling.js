import { distance } from 'fastest-levenshtein';
import { grammar } from '../../core/text/grammar.js';
import { readQuantity } from '../../core/text/number-words.js';
import { spellings } from '../../core/text/spellings.js';
import { respell, wordsOf } from '../../core/text/tokens.js';
import { isEnglish } from './english.js';
import { foodNamed, isDescribing, loadLexicon } from './lexicon.js';
import { chains, mildWords, variantWords } from './word-kinds.js';

const LONGEST_WORD = 16;

function build() {
  const { namesWith } = loadLexicon();
  const tables = [spellings, ...Object.values(grammar)].flatMap(Object.values);
  const others = [...tables.join(' ').match(/[a-z]+/g), ...mildWords, ...variantWords, ...chains];
  const uses = new Map([
    ...others.map((word) => [word, 3]),
    ...[...namesWith].map(([word, names]) => [word, names.length]),
  ]);
  const byInitial = new Map();
  for (const word of uses.keys()) {
    if (!byInitial.has(word[0])) byInitial.set(word[0], []);
    byInitial.get(word[0]).push(word);
  }
  return { uses, byInitial };
}

let dictionary;
export const loadDictionary = () => (dictionary ??= build());

const sorted = (word) => [...word].sort().join('');
const undoubled = (word) => word.replace(/(.)\1+/g, '$1');

// Swapped neighbours and doubled letters are the commonest slips, so they count for less.
function slipsBetween(typed, word) {
  const edits = distance(typed, word);
  if (edits > 3) return edits;
  if (undoubled(typed) === undoubled(word)) return 0.5;
  return edits === 2 && sorted(typed) === sorted(word) ? 0.9 : edits;
}

function nearestWord({ word, typed }) {
  const { uses, byInitial } = loadDictionary();
  const allowed = typed.length >= 8 ? 2 : typed.length >= 5 ? 1 : 0.9;
  let best;
  for (const known of byInitial.get(word[0]) ?? []) {
    if (
      Math.abs(known.length - word.length) > 2 ||
      known.length < 3 ||
      (typed.length < 5 && uses.get(known) < 5)
    )
      continue;
    const slips = Math.min(
      slipsBetween(word, known),
      typed.endsWith('s') ? slipsBetween(typed, `${known}s`) : 9,
    );
    // A short word may also have lost a letter of a much-used one: "chese", "mlk".
    const isDropped = slips === 1 && known.length > typed.length && uses.get(known) > 20;
    const cost = slips - Math.log(uses.get(known)) / 6;
    if ((slips <= allowed || isDropped) && !(best?.cost <= cost)) best = { known, cost, slips };
  }
  return best;
}

/** "chickensalad" as known words, with the fewest letters left over. */
function unglue(typed) {
  const { uses } = loadDictionary();
  const best = [{ cost: 0, lost: 0, parts: [] }];
  for (let end = 1; end <= typed.length; end += 1) {
    best[end] = { ...best[end - 1], cost: best[end - 1].cost + 1, lost: best[end - 1].lost + 1 };
    for (let start = Math.max(0, end - LONGEST_WORD); start <= end - 3; start += 1) {
      const piece = typed.slice(start, end);
      const word = [
        piece,
        piece.replace(/s$/, ''),
        piece.replace(/es$/, ''),
        piece.replace(/ies$/, 'y'),
      ].find((form) => form.length > 2 && uses.has(form));
      if (!word || (piece.length < 5 && uses.get(word) < 3)) continue;
      const cost = best[start].cost + 1.2 - Math.log(uses.get(word)) / 20;
      if (cost < best[end].cost) {
        best[end] = {
          cost,
          lost: best[start].lost,
          parts: [...best[start].parts, { word, start, end, isPlural: word !== piece }],
        };
      }
    }
  }
  return best.at(-1);
}

/** "50gcheddar" has its unit stuck to the food. */
function detachUnit(token, index, tokens) {
  const [, unit, rest] = token.typed?.match(/^(g|ml|oz)(.{3,})$/) ?? [];
  const { uses } = loadDictionary();
  if (!unit || !tokens[index - 1]?.value || uses.has(token.word) || !uses.has(wordsOf(rest)[0]))
    return [token];
  const middle = token.start + unit.length;
  return [
    { word: unit, start: token.start, end: middle },
    { ...token, word: wordsOf(rest)[0], typed: rest, start: middle },
  ];
}

function correct(token) {
  const { uses } = loadDictionary();
  const { typed, word, start, end } = token;
  if (!typed || typed.length < 3 || uses.has(word) || readQuantity([token], 0) || isEnglish(token))
    return [token];
  if (typed.endsWith('z') && uses.has(typed.slice(0, -1)))
    return [{ ...token, word: typed.slice(0, -1), isPlural: true }];
  const near = typed.length <= LONGEST_WORD + 2 ? nearestWord(token) : undefined;
  const glued = typed.length >= 6 && !(near?.slips <= 1) ? unglue(typed) : undefined;
  const isAllFood = glued?.parts.every((part) => foodNamed([part.word]) || isDescribing(part.word));
  const isGlued =
    (!near || isAllFood) &&
    glued?.parts.length > 1 &&
    glued.lost <= (near || typed.length < 12 ? 0 : typed.length * 0.35);
  if (isGlued) {
    const isAligned = end - start === typed.length;
    return glued.parts.map((part) => ({
      ...part,
      ...(isAligned ? { start: start + part.start, end: start + part.end } : { start, end }),
      misspelt: glued.lost > 0 ? typed : undefined,
    }));
  }
  return near ? wordsOf(near.known).map((known) => ({ ...token, word: known, misspelt: typed })) : [token];
}

/** Mends typos and words run together. A mended token keeps what was typed in `misspelt`. */
export const correctSpelling = (tokens) => respell(tokens.flatMap(detachUnit).flatMap(correct));
