const MATCH_REWARD = 1.5;
const LOOK_BACK = 5;

/**
 * Pairs two top-to-bottom lists in order. On a bent or tilted label the partners sit at an offset
 * that changes only slowly down the table, so a change of offset costs more than the offset itself.
 * `offsetOf(a, b)` is in rows, `pull` is the cost of each, and `misfit(a, b)` is any further cost.
 */
export function alignRows(firsts, seconds, { offsetOf, pull, misfit }) {
  const states = firsts.map(() => []);
  let best = null;
  firsts.forEach((first, i) => {
    seconds.forEach((second, j) => {
      const offset = offsetOf(first, second);
      if (!(Math.abs(offset) < 1.8)) return;
      const state = { first, second, offset, previous: null, score: 0 };
      for (let pi = Math.max(0, i - 3 * LOOK_BACK); pi < i; pi++) {
        for (let pj = Math.max(0, j - LOOK_BACK); pj < j; pj++) {
          const previous = states[pi][pj];
          const score = previous && previous.score - Math.min(2, 1.5 * Math.abs(offset - previous.offset));
          if (score > state.score) Object.assign(state, { previous, score });
        }
      }
      state.score += MATCH_REWARD - pull * Math.abs(offset) - misfit(first, second);
      states[i][j] = state;
      if (state.score > (best?.score ?? 0)) best = state;
    });
  });
  const pairs = [];
  for (let state = best; state; state = state.previous) pairs.unshift(state);
  return pairs;
}
