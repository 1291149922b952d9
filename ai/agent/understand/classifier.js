import { openModel } from '../learning/model.js';
import { featuresOf } from './features.js';

export const operationModel = openModel(new URL('weights.txt', import.meta.url));

/** Ranks the operations for a frame's words, as `[{label, chance}]`. */
export const classify = (frame) => operationModel.rank(featuresOf(frame));
