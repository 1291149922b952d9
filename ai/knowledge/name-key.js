import pluralize from 'pluralize';

/** The form in which two spellings of one name are equal. */
export const nameKey = (name) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/&/g, ' and ')
    .split(/[^a-z0-9%]+/)
    .filter(Boolean)
    .map((word) => pluralize.singular(word))
    .join(' ');
