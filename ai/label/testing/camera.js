import { offsetFrom, pointIn } from '../geometry.js';

/** What can be wrong with a photo, each as random camera settings. */
export const distortions = {
  flat: () => ({}),
  sideways: (random) => ({ turn: (random.pick([1, 2, 3]) * Math.PI) / 2 + random.between(-0.05, 0.05) }),
  skewed: (random) => ({ turn: random.between(-0.3, 0.3), lean: random.between(-0.3, 0.3) }),
  curved: (random) => ({
    wrap: random.between(1.2, 2),
    sag: random.between(-0.3, 0.3),
    turn: random.between(-0.08, 0.08),
  }),
  small: (random) => ({ fill: random.between(0.22, 0.35), turn: random.between(-0.1, 0.1) }),
  glaring: (random) => ({ glare: random.between(0.6, 0.85), turn: random.between(-0.1, 0.1) }),
  blurred: (random) => ({ blur: random.between(1.3, 2), lean: random.between(-0.15, 0.15) }),
};

/**
 * Maps points between a sheet and its photo, both measured from their centres. The sheet is wrapped
 * `wrap` radians around a can seen from above or below (`sag`), leans away to one side, and is turned.
 */
export function createCamera({ width, height }, { wrap = 0.001, sag = 0, lean = 0, turn = 0 }) {
  const radius = width / wrap;
  const dropAt = (angle, y) => radius * (1 - Math.cos(angle)) * (sag - (0.25 * y) / height);
  const frame = { x: 0, y: 0, angle: turn };
  return {
    toPhoto({ x, y }) {
      const [across, down] = [radius * Math.sin(x / radius), y + dropAt(x / radius, y)];
      const depth = 1 + (lean * across) / width;
      return pointIn(frame, across / depth, down / depth);
    },
    toSheet(point) {
      const { along, down } = offsetFrom(frame, point);
      const depth = 1 / (1 - (lean * along) / width);
      const angle = Math.asin((along * depth) / radius);
      const level = dropAt(angle, 0);
      return { x: angle * radius, y: (down * depth - level) / (1 + dropAt(angle, 1) - level) };
    },
  };
}
