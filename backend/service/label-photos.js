import { cleanPhoto, createLabelReader, LabelError } from '../../ai/label/index.js';
import { Refusal } from '../errors.js';

const STATUS_BY_REASON = { notImage: 400, tooLarge: 413, busy: 429 };

function refuse(error) {
  throw error instanceof LabelError ? new Refusal(STATUS_BY_REASON[error.reason], error.message) : error;
}

/** Reads and cleans photos of labels, turning down bad ones with the reader's own message. */
export function createLabelPhotos() {
  const reader = createLabelReader();
  return {
    read: (bytes) => reader.read(bytes).catch(refuse),
    clean: (bytes) => cleanPhoto(bytes).catch(refuse),
    close: () => reader.close(),
  };
}
