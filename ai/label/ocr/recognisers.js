import { createWorkerQueue } from '../worker-queue.js';

const WORKERS = 2;
const BLANK = { width: 8, height: 48, data: new Uint8ClampedArray(8 * 48 * 3) };

/** Returns `recognise(pixels, paddedWidth)`, which gives a line's characters from the next free worker. */
export function startRecognisers() {
  const idle = Array.from({ length: WORKERS }, () =>
    createWorkerQueue(new URL('./line-worker.js', import.meta.url), { maxJobs: 1, timeoutMs: 60_000 }),
  );
  const waiting = [];
  async function recognise(pixels, paddedWidth) {
    const worker = idle.pop() ?? (await new Promise((resolve) => waiting.push(resolve)));
    try {
      return await worker.run({ pixels, paddedWidth });
    } finally {
      if (waiting.length > 0) waiting.shift()(worker);
      else idle.push(worker);
    }
  }
  // A first job loads each worker, while the detector is still looking for text.
  for (let i = 0; i < WORKERS; i++) recognise(BLANK, 96);
  return recognise;
}
