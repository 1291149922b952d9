import { wordsOf } from '../../core/text/tokens.js';

/** The form in which two spellings of one name are equal. */
export const nameKey = (name) => wordsOf(name).join(' ');
