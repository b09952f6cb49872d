import { subHours } from 'date-fns/subHours';
import { HOUR_MS } from '../clock.js';
import { purgeMedia } from './attachments.js';

// A phone whose upload was swept before it could attach it uploads it again.
const UNATTACHED_HOURS = 24;
const SWEEP_EVERY_MS = HOUR_MS;

/** Removes uploads that were never attached, and files that a crash left behind. */
export async function sweepMedia(services) {
  await services.db
    .updateTable('media')
    .set({ state: 'deleted' })
    .where('state', '=', 'uploaded')
    .where(
      'createdAt',
      '<',
      subHours(new Date(), UNATTACHED_HOURS).toISOString()
    )
    .execute();
  const rows = await services.db
    .selectFrom('media')
    .select('key')
    .where('state', '=', 'deleted')
    .execute();
  await purgeMedia(
    services,
    rows.map(({ key }) => key)
  );
}

export function sweepRegularly(app) {
  let sweeping;
  let timer;
  function sweep() {
    sweeping = sweepMedia(app).catch((error) => app.log.error(error.message));
  }
  app.addHook('onReady', async () => {
    sweep();
    timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await sweeping;
  });
}
