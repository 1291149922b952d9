import { readFileSync } from 'node:fs';
import { keyOf } from '../foods/keys.js';
import { conceptOf } from './concepts.js';

const read = (file) => readFileSync(new URL(file, import.meta.url), 'utf8');
const CHOICE = /\(([^()]*)\)/;
const MOST_PER_TEMPLATE = 14;

const source = read('utterances.txt');

/** Words that frame a question. They are never taken for a food or a typo. */
export const framingWords = new Set([
  ...source.replace(/^[#[].*|@\w+/gm, '').match(/[a-z]+/g),
  ...conceptOf.keys(),
]);
export const everydayWords = new Set([...framingWords].map(keyOf));

function expand(template, random) {
  let text = template;
  while (CHOICE.test(text)) {
    text = text.replace(CHOICE, (_, choices) => {
      const options = choices.split('|');
      return options[Math.floor(random() * options.length)];
    });
  }
  return text.split(' ').filter(Boolean);
}

/** Samples each template of utterances.txt, as `{label, words}`. */
export function sampleUtterances(random) {
  let label;
  return source.split('\n').flatMap((line) => {
    if (line.startsWith('[')) label = line.slice(1, -1);
    if (/^([#[]|$)/.test(line)) return [];
    const count = Math.min(MOST_PER_TEMPLATE, 2 + line.split('|').length);
    return Array.from({ length: count }, () => ({ label, words: expand(line, random) }));
  });
}
