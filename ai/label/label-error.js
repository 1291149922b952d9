import { limits } from '../../core/limits.js';

const messages = {
  notImage: "That file isn't a photo we can open. Use a JPEG, PNG or WebP.",
  tooLarge: `That photo is too large. Use one under ${limits.imageBytes / 2 ** 20} MB and ${limits.imagePixels / 1e6} megapixels.`,
  busy: 'The label reader is busy. Try again in a moment.',
};

/** A refusal whose message can be shown to the user. */
export class LabelError extends Error {
  /** @param {'notImage' | 'tooLarge' | 'busy'} reason */
  constructor(reason, options) {
    super(messages[reason], options);
    this.name = 'LabelError';
    this.reason = reason;
  }
}
