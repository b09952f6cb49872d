/** Callers share one run of the async `task`. After a failure, the next call runs it again. */
export function onceUnlessFailed(task) {
  let running = null;
  return () => {
    running ??= task().catch((error) => {
      running = null;
      throw error;
    });
    return running;
  };
}
