const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

/** Jittered, so that phones do not all return to a restarted server at once. */
export const backoffDelay = (failures) =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1)) *
  (0.75 + Math.random() / 4);

/** Runs `task` one at a time, and again after a growing delay while it throws. */
export function createRetryLoop(task) {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  async function loop() {
    while (isWanted && !isStopped) {
      isWanted = false;
      clearTimeout(timer);
      try {
        await task();
        failures = 0;
      } catch {
        failures += 1;
        if (!isStopped) timer = setTimeout(run, backoffDelay(failures));
      }
    }
    running = null;
  }

  /** Resolves once a run that began after this call has ended, however it ended. */
  function run() {
    isWanted = true;
    running ??= Promise.resolve().then(loop);
    return running;
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { run, stop };
}
