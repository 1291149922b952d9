/** Work that no reply waits for. Failures are logged, and shutdown waits for what is still running. */
export function createBackground({ log }) {
  const running = new Set();
  return {
    run(purpose, work) {
      const task = work()
        .catch((error) => log.error({ err: error }, `Could not ${purpose}`))
        .finally(() => running.delete(task));
      running.add(task);
    },
    finish: () => Promise.all(running),
  };
}
