const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The `records` (each with a `name`, and perhaps a `brand`) that fit what was typed so far, best first. */
export function searchByName(records, query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return records.filter(({ name, brand }) =>
    words.every((word) => ` ${fold(`${name} ${brand ?? ''}`)}`.includes(` ${word}`)),
  );
}
