import { ERASE_EVERY_MS } from './erasure/eraser.js';
import { SWEEP_EVERY_MS, sweepMedia } from './media/sweep.js';

/** Runs `task` when the server starts, and `everyMs` after each run ends. */
function runRegularly(app, everyMs, task) {
  let running;
  let timer;
  function run() {
    running = task()
      .catch((error) => app.log.error(error.message))
      .then(() => (timer = setTimeout(run, everyMs).unref()));
  }
  app.addHook('onReady', async () => run());
  app.addHook('preClose', async () => {
    await running;
    clearTimeout(timer);
  });
}

/** Finishes the removals that a request could not, or that a crash cut short. */
export function startUpkeep(app) {
  runRegularly(app, SWEEP_EVERY_MS, () => sweepMedia(app));
  runRegularly(app, ERASE_EVERY_MS, app.eraseDeleted);
}
