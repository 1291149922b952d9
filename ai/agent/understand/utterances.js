import { keyOf } from '../foods/keys.js';
import { readSections } from '../learning/sections.js';
import { conceptOf, fillers } from './concepts.js';

export const templates = readSections(new URL('utterances.txt', import.meta.url));

/** Words that frame a question. They are never taken for a food or a typo. */
export const framingWords = new Set([
  ...templates.flatMap(({ text }) => text.match(/(?<![@a-z])[a-z]+/g) ?? []),
  ...conceptOf.keys(),
]);

export const everydayWords = new Set([...framingWords, ...fillers].map(keyOf));
