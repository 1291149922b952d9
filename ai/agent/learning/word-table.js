/** Lines of "name: word word", as a map from each word to its line's name. */
export const readWordTable = (table) =>
  new Map(
    table
      .trim()
      .split('\n')
      .flatMap((line) => {
        const [name, words] = line.split(': ');
        return words.split(' ').map((word) => [word, name]);
      }),
  );
