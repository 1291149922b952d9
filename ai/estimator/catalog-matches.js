const overlaps = (a, b) => a.start < b.end && b.start < a.end;

function occurrences(text, phrase) {
  const sought = phrase.trim().toLowerCase();
  const spans = [];
  for (let start = text.indexOf(sought); sought && start >= 0; start = text.indexOf(sought, start + 1)) {
    spans.push({ start, end: start + sought.length });
  }
  return spans;
}

/** Everywhere that the phrases of the phone's matches stand in the text. */
export const ownSpansOf = (text, catalogMatches) =>
  catalogMatches.flatMap(({ phrase }) => occurrences(text.toLowerCase(), phrase));

/** Whether the span holds every word that names the mention's food. */
const covers = (span, { naming }) => {
  const nouns = naming.filter(({ role }) => role === 'word');
  return nouns.length > 0 && nouns.every((term) => overlaps(span, term));
};

/**
 * Sets aside the mentions that the phone matched to the user's own foods. A match that is only part of
 * a longer food, as "cheese" is of "mac and cheese", is overruled.
 */
export function applyCatalogMatches(mentions, text, catalogMatches) {
  const matched = new Set();
  const overruledMatches = [];
  for (const { phrase } of catalogMatches) {
    const spans = occurrences(text.toLowerCase(), phrase);
    const coveredBy = (span) => mentions.filter((mention) => !matched.has(mention) && covers(span, mention));
    const own = spans.map(coveredBy).find((covered) => covered.length > 0);
    for (const mention of own ?? []) matched.add(mention);
    const isPartOfFood = (span) =>
      mentions.some(
        (mention) => !matched.has(mention) && mention.naming.some((term) => overlaps(span, term)),
      );
    if (!own && spans.some(isPartOfFood)) overruledMatches.push(phrase);
  }
  return {
    mentions: mentions.map((mention) =>
      matched.has(mention) ? { ...mention, isFromCatalog: true } : mention,
    ),
    overruledMatches,
  };
}
