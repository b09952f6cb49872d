import { notFound } from '../errors.js';
import { openEdition, packEdition } from './edition.js';
import { buildSample } from './sample/index.js';

let sample;

/** The sample is never stored: it is served while nothing has been imported. */
export const sampleEdition = () =>
  (sample ??= packEdition(buildSample()).then(openEdition));

export async function storedEdition(db) {
  const row = await db.selectFrom('catalogue').selectAll().executeTakeFirst();
  if (!row) return null;
  // An edition of another format is packed afresh, under another version.
  return { ...(await openEdition(row)), storedVersion: row.version };
}

const storedVersion = (db) =>
  db.selectFrom('catalogue').select('version').executeTakeFirst();

export const isImported = async (db) => Boolean(await storedVersion(db));

/** The catalogue as routes see it. It notices an import by another process. */
export function createCatalogue(db) {
  let held = null;

  async function current() {
    const row = await storedVersion(db);
    if (!row) return sampleEdition();
    if (held?.version !== row.version) {
      held = { version: row.version, edition: storedEdition(db) };
      held.edition.catch(() => (held = null));
    }
    return held.edition;
  }

  return {
    current,

    /** The college's summary, open or closed. Call it outside a transaction. */
    async requireCollege(id) {
      const summary = (await current()).byId.get(id);
      if (!summary) throw notFound('college');
      return summary;
    },
  };
}
