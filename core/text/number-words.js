const SMALL =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const CARDINALS = new Map([
  ...SMALL.map((word, value) => [word, value]),
  ...TENS.map((word, index) => [word, 20 + 10 * index]),
]);
const PARTS = new Map(
  Object.entries({
    half: 2,
    third: 3,
    quarter: 4,
    fourth: 4,
    fifth: 5,
    sixth: 6,
    eighth: 8,
    tenth: 10,
    twelfth: 12,
    sixteenth: 16,
  }),
);
const LOOSE = new Map(Object.entries({ single: 1, couple: 2, pair: 2, few: 3, several: 4, dozen: 12 }));
const RANGE_WORDS = new Set(['-', '–', 'to', 'or']);

const isArticle = (word) => word === 'a' || word === 'an';

// Each reader gives `{value, next}`, where `next` is the index after the number.

function readBelowHundred(tokens, index) {
  const value = CARDINALS.get(tokens[index]?.word);
  if (value === undefined) return undefined;
  const ones = value >= 20 ? CARDINALS.get(tokens[index + 1]?.word) : undefined;
  return ones < 10 ? { value: value + ones, next: index + 2 } : { value, next: index + 1 };
}

function readCardinal(tokens, index) {
  if (tokens[index]?.value !== undefined) return { value: tokens[index].value, next: index + 1 };
  const lead = readBelowHundred(tokens, index);
  const at = lead?.next ?? index;
  if (tokens[at]?.word !== 'hundred') return lead;
  const rest = readBelowHundred(tokens, tokens[at + 1]?.word === 'and' ? at + 2 : at + 1);
  return { value: (lead?.value ?? 1) * 100 + (rest?.value ?? 0), next: rest?.next ?? at + 1 };
}

/** "1/2", "half", "a third", "three quarters". */
export function readPart(tokens, index) {
  const token = tokens[index];
  if (token?.value < 1 && token.word.includes('/')) return { value: token.value, next: index + 1 };
  if (PARTS.has(token?.word)) return { value: 1 / PARTS.get(token.word), next: index + 1 };
  const above = isArticle(token?.word) ? 1 : (token?.value ?? CARDINALS.get(token?.word));
  const below = PARTS.get(tokens[index + 1]?.word);
  return above < below ? { value: above / below, next: index + 2 } : undefined;
}

function readMixed(tokens, index) {
  const whole = readPart(tokens, index) ?? readCardinal(tokens, index);
  if (!whole || whole.value < 1 || !Number.isInteger(whole.value)) return whole;
  const hasAnd = tokens[whole.next]?.word === 'and';
  const part = (hasAnd || tokens[whole.next]?.value < 1) && readPart(tokens, whole.next + Number(hasAnd));
  return part ? { value: whole.value + part.value, next: part.next } : whole;
}

/** The number that starts at `index`, in digits or words. A range gives its middle, and "a few" is `isLoose`. */
export function readQuantity(tokens, index) {
  const low = readMixed(tokens, index);
  if (low) {
    const high = RANGE_WORDS.has(tokens[low.next]?.word) && readMixed(tokens, low.next + 1);
    if (high && high.value < 1 && low.value >= 1) return { value: low.value + high.value, next: high.next };
    const isRange = high && high.value > low.value && high.value <= low.value * 3;
    return isRange ? { value: (low.value + high.value) / 2, next: high.next } : low;
  }
  const { word } = tokens[index];
  if (isArticle(word)) return { value: 1, next: index + 1, isArticle: true };
  return LOOSE.has(word) ? { value: LOOSE.get(word), next: index + 1, isLoose: true } : undefined;
}
