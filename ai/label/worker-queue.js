import { fork } from 'node:child_process';
import { LabelError } from './label-error.js';

/**
 * Runs jobs one at a time in a worker, which starts with the first job and answers each with
 * `{result}`, or `{refusal}` holding a LabelError reason.
 *
 * The worker is a process, not a thread: stopping a thread during an inference aborts the whole
 * server, and ONNX Runtime cannot be loaded into a second thread to replace the first.
 */
export function createWorkerQueue(script, { maxJobs, timeoutMs }) {
  const jobs = [];
  let worker = null;
  let timer = null;
  let closed = false;

  function startWorker() {
    const started = fork(script, {
      // The parent's flags (--test, --watch, --inspect) are not meant for this script.
      execArgv: ['--max-semi-space-size=4'],
      // glibc would otherwise keep each freed image for reuse, in a pool per thread.
      env: { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(2 ** 20) },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const on = (event, handle) => started.on(event, (...details) => worker === started && handle(...details));
    on('message', answer);
    on('error', abandon);
    on('exit', (code, signal) => abandon(new Error(`The label worker ended with ${signal ?? code}`)));
    started.channel?.unref();
    return started;
  }

  function stopWorker() {
    worker?.kill('SIGKILL');
    worker = null;
  }

  function startJob() {
    worker ??= startWorker();
    worker.ref();
    timer = setTimeout(() => abandon(new LabelError('busy')), timeoutMs);
    if (worker.connected) worker.send(jobs[0].input);
  }

  function finishJob(settle) {
    clearTimeout(timer);
    // An idle worker must not keep this process alive.
    worker?.unref();
    if (jobs.length > 0) settle(jobs.shift());
    if (jobs.length > 0) startJob();
  }

  function answer({ result, refusal }) {
    finishJob((job) => (refusal ? job.reject(new LabelError(refusal)) : job.resolve(result)));
  }

  function abandon(error) {
    stopWorker();
    finishJob((job) => job.reject(error));
  }

  return {
    run: (input) =>
      new Promise((resolve, reject) => {
        if (closed || jobs.length >= maxJobs) throw new LabelError('busy');
        if (jobs.push({ input, resolve, reject }) === 1) startJob();
      }),
    async close() {
      closed = true;
      clearTimeout(timer);
      stopWorker();
      for (const job of jobs.splice(0)) job.reject(new LabelError('busy'));
    },
  };
}
