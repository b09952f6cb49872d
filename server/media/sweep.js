import { subHours } from 'date-fns/subHours';
import { HOUR_MS } from '../clock.js';
import { purgeMedia } from './attachments.js';

// A phone whose upload was swept before it could attach it uploads it again.
const UNATTACHED_HOURS = 24;
export const SWEEP_EVERY_MS = HOUR_MS;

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
