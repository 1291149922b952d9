const PAIR_REACH = 8;

/** Each word with its neighbour, and with every weighty word nearby in either order. */
export function pairsOf(words, lightWords) {
  const weighty = words.filter((word) => !lightWords.has(word));
  return [
    ...words.slice(1).map((word, index) => `${words[index]} ${word}`),
    ...weighty.flatMap((word, index) =>
      weighty.slice(index + 1, index + PAIR_REACH).map((other) => [word, other].sort().join('+')),
    ),
  ];
}

export const stemOf = (word) => word.replace(/(?<=...)(ing|ed|es|s|ly|e)$/, '').replace(/(.)\1$/, '$1');
