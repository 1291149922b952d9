/** How far text drops between two points of the page. The long lines nearby show how the label tilts and bends there. */
export function createDropGauge(lines) {
  const guides = lines
    .flatMap((line) => line.stretches)
    .filter((line) => line.right - line.left > 2 * line.height && Math.abs(line.slope) < 0.7)
    .map(({ left, right, x, y, height, slope }) => ({
      left,
      right,
      x,
      y,
      height,
      slope,
      weight: Math.min(10, (right - left) / height) ** 2,
    }));
  function slopeAt(x, y) {
    let [total, weights] = [0, 1e-9];
    for (const line of guides) {
      const aside = Math.max(0, line.left - x, x - line.right) + Math.abs(line.x - x) / 3;
      // This runs for every pair of lines, where Math.hypot and ** cost several times as much.
      const distance = 2 + Math.sqrt(aside * aside + (line.y - y) * (line.y - y)) / line.height;
      const weight = line.weight / (distance * distance * distance);
      total += weight * line.slope;
      weights += weight;
    }
    return total / weights;
  }
  return (from, to) => {
    const run = to.x - from.x;
    return (run * (slopeAt(from.x + run / 4, from.y) + slopeAt(to.x - run / 4, from.y))) / 2;
  };
}

/** Joins items into chains, taking the cheapest of the possible `{from, to, cost}` links first. */
export function chainUp(items, links) {
  const [next, linked] = [new Map(), new Set()];
  for (const { from, to } of links.sort((a, b) => a.cost - b.cost)) {
    if (next.has(from) || linked.has(to)) continue;
    next.set(from, to);
    linked.add(to);
  }
  return items
    .filter((item) => !linked.has(item))
    .map((first) => {
      const chain = [first];
      while (next.has(chain.at(-1))) chain.push(next.get(chain.at(-1)));
      return chain;
    });
}

/** The page's tokens as rows of text, top to bottom. */
export function textRows(lines, dropBetween) {
  const links = lines.flatMap((from) =>
    lines.flatMap((to) => {
      const height = Math.max(from.height, to.height);
      const gap = to.left - from.right;
      if (to.x <= from.x || gap < -height || Math.abs(to.y - from.y) > height + 0.4 * (to.x - from.x))
        return [];
      const [end, start] = [from.stretches.at(-1), to.stretches[0]];
      const miss = Math.abs(start.y - end.y - dropBetween(end, start)) / height;
      return miss < 0.6 ? [{ from, to, cost: miss + (0.12 * gap) / Math.min(from.height, to.height) }] : [];
    }),
  );
  const middle = lines.reduce((total, line) => total + line.x / lines.length, 0);
  return chainUp(lines, links)
    .map((chain) => ({ chain, y: chain[0].y + dropBetween(chain[0], { x: middle }) }))
    .sort((a, b) => a.y - b.y)
    .map(({ chain }) => chain.flatMap((line) => line.tokens))
    .filter((tokens) => tokens.length > 0);
}
