import { isInvented } from '../../core/catalogue/college.js';
import { refundInventedVisits } from '../limits/refundInvented.js';
import { packEdition } from './edition.js';
import { sampleEdition, storedEdition } from './service.js';
import { updated } from './update.js';

const ONLY_ROW = 1;

/** What the stored catalogue was imported from, or null if there is none. */
export async function readOrigin(db) {
  const row = await db
    .selectFrom('catalogue')
    .select('origin')
    .executeTakeFirst();
  return row ? JSON.parse(row.origin) : null;
}

async function sampleInUse(db) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return user ? sampleEdition() : null;
}

/** What to store next. The previous edition's memory is free again once this returns. */
async function succession(db, catalogue, { allowLoss }) {
  const previous = await storedEdition(db);
  const served = previous ?? (await sampleInUse(db));
  const missingBefore = (await readOrigin(db))?.missing ?? [];
  const { meta, colleges, notes } = served
    ? updated(served, catalogue, { missingBefore, allowLoss })
    : { ...catalogue, notes: [] };
  return { meta, colleges, notes, replaces: previous?.storedVersion };
}

/**
 * Replaces the stored catalogue in one statement, and resolves to `{meta, notes}`.
 * With `allowLoss`, it does so even if files that the last import had are missing.
 */
export async function storeCatalogue(db, catalogue, origin, { allowLoss }) {
  const { meta, colleges, notes, replaces } = await succession(db, catalogue, {
    allowLoss,
  });
  const row = {
    ...(await packEdition({ meta, colleges })),
    origin: JSON.stringify({ ...origin, missing: catalogue.missing }),
  };

  // Packing takes a second, too long to lock out the server's writes. If another
  // import has finished meanwhile, this one starts over on top of it.
  const written = await db
    .insertInto('catalogue')
    .values({ id: ONLY_ROW, ...row })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('catalogue.version', '=', replaces ?? '')
    )
    .returning('id')
    .executeTakeFirst();
  if (!written) return storeCatalogue(db, catalogue, origin, { allowLoss });

  if (colleges.some(isInvented))
    await refundInventedVisits(db, { wereAllInvented: !replaces });
  return { meta, notes };
}
