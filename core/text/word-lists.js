/** "a, b c" as ['a', 'b c']. Word tables are written this way to keep them short. */
export const listOf = (text) =>
  text
    .split(',')
    .map((entry) => entry.trim().replace(/\s+/g, ' '))
    .filter(Boolean);

export const setOf = (text) => new Set(text.trim().split(/\s+/));

/** `{meaning: 'a, b c'}` as `[['a', meaning], ['b c', meaning]]`. */
export const meaningsOf = (table) =>
  Object.entries(table).flatMap(([meaning, text]) => listOf(text).map((entry) => [entry, meaning]));

/**
 * From `[words, value]` pairs, a function of `(tokens, index)` that gives the longest run of words
 * starting there as `{value, length}`, or undefined.
 */
export function runFinder(pairs) {
  const root = {};
  for (const [words, value] of pairs) {
    let node = root;
    for (const word of words) {
      node.next ??= new Map();
      if (!node.next.has(word)) node.next.set(word, {});
      node = node.next.get(word);
    }
    node.run ??= { value, length: words.length };
  }
  return (tokens, index) => {
    let longest;
    for (let node = root, at = index; node; at += 1) {
      longest = node.run ?? longest;
      node = node.next?.get(tokens[at]?.word);
    }
    return longest;
  };
}
