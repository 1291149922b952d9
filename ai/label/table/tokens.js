import { bendAt, offsetFrom, pointIn } from '../geometry.js';
import { findAmounts, repairDigits } from './amounts.js';
import { findTerms, withoutAccents } from './terms.js';

const NIL = { digits: '0', value: 0, unit: 'g' };

function phraseTokens(text, from, to) {
  const tokens = [];
  const addWords = (start, end) => {
    const words = /\p{L}.*\p{L}/u.exec(text.slice(start, end));
    if (words?.[0].length > 2) {
      tokens.push({ kind: 'words', start: start + words.index, end: start + words.index + words[0].length });
    }
  };
  let at = from;
  for (const term of findTerms(text.slice(from, to))) {
    const [start, end] = [from + term.start, from + term.end];
    addWords(at, start);
    tokens.push(
      term.key === 'nil'
        ? { kind: 'amount', ...NIL, start, end, digitsEnd: end }
        : { kind: 'term', key: term.key, start, end },
    );
    at = end;
  }
  addWords(at, to);
  return tokens;
}

function splitLine(line) {
  const text = repairDigits(withoutAccents(line.text));
  const tokens = [];
  let at = 0;
  for (const amount of findAmounts(text)) {
    tokens.push(...phraseTokens(text, at, amount.start));
    const isBound = tokens.at(-1)?.key === 'lessThan' || /< ?$/.test(text.slice(0, amount.start));
    tokens.push({ kind: 'amount', ...amount, isBound, follows: tokens.at(-1)?.key });
    at = amount.end;
  }
  tokens.push(...phraseTokens(text, at, text.length));
  return tokens
    .filter((token) => token.key !== 'lessThan')
    .map((token) => ({
      ...token,
      before: text.slice(0, token.start),
      after: text.slice(token.end),
      text: text.slice(token.start, token.end),
    }));
}

const splitLines = new WeakMap();

/**
 * Splits an OCR line into tokens (`amount`, `term` or unknown `words`), placed on a page that is
 * turned by `angle` so that its text runs left to right.
 */
export function placeLine(line, angle) {
  const { box, places, certainties } = line;
  const onPage = (along) => offsetFrom({ x: 0, y: 0, angle }, pointIn(box, along, bendAt(box, along)));
  const span = (from, to) => {
    const middle = onPage((from + to) / 2);
    return {
      left: onPage(from).along,
      right: onPage(to).along,
      x: middle.along,
      y: middle.down,
      height: box.height,
    };
  };
  const alongAt = (index) => (places[index] - 0.5) * box.width;
  const margin = box.height / 4;
  const pieces = Math.ceil((box.bend?.length ?? 1) / 2);
  if (!splitLines.has(line)) splitLines.set(line, splitLine(line));
  return {
    ...span(-box.width / 2, box.width / 2),
    stretches: Array.from({ length: pieces }, (_, i) => {
      const [from, to] = [i, i + 1].map((step) => (step / pieces - 0.5) * box.width);
      const [start, end] = [onPage(from), onPage(to)];
      return { ...span(from, to), slope: (end.down - start.down) / (end.along - start.along) };
    }),
    tokens: splitLines.get(line).map((token) => ({
      ...token,
      ...span(alongAt(token.start) - margin, alongAt(token.end - 1) + margin),
      certainty: Math.min(...certainties.slice(token.start, token.digitsEnd ?? token.end)),
      line,
    })),
  };
}

export const isAmount = (token) => token.kind === 'amount';

/** How far two tokens overlap from side to side; negative for a gap. */
export const overlapOf = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
