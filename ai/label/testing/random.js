/** A seeded source of random choices (a linear congruential generator). */
export function createRandom(seed) {
  let state = Math.imul(seed + 1, 2654435761);
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (min, max) => min + next() * (max - min),
    chance: (share) => next() < share,
    pick: (options) => options[Math.floor(next() * options.length)],
  };
}
