import { readFileSync } from 'node:fs';
import { keyOf } from '../foods/keys.js';
import { conceptOf, fillers } from './concepts.js';

const source = readFileSync(new URL('utterances.txt', import.meta.url), 'utf8');

/** The lines of utterances.txt, as `{label, text}`. */
export const templates = source
  .split(/^\[/m)
  .slice(1)
  .flatMap((section) => {
    const [heading, ...lines] = section.trim().split('\n');
    return lines.map((text) => ({ label: heading.slice(0, -1), text }));
  });

/** Words that frame a question. They are never taken for a food or a typo. */
export const framingWords = new Set([
  ...templates.flatMap(({ text }) => text.match(/(?<![@a-z])[a-z]+/g) ?? []),
  ...conceptOf.keys(),
]);

export const everydayWords = new Set([...framingWords, ...fillers].map(keyOf));
