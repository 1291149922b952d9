import { openPhoto } from './photo.js';
import { createWorkerQueue } from './worker-queue.js';

export { LabelError } from './label-error.js';
export { cleanPhoto } from './photo.js';

/** `read(bytes)` resolves to `{items}`: one item, or none when the photo shows no label. */
export function createLabelReader({ maxJobs = 8, timeoutMs = 60_000 } = {}) {
  const queue = createWorkerQueue(new URL('./worker.js', import.meta.url), { maxJobs, timeoutMs });
  return {
    async read(bytes) {
      // Bad input is refused here, without waiting behind other scans.
      await openPhoto(bytes);
      return queue.run(bytes);
    },
    close: queue.close,
  };
}
