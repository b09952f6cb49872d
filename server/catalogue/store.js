import { expectMost } from './completeness.js';
import { packEdition } from './edition.js';
import { sampleEdition, storedEdition } from './service.js';

const ONLY_ROW = 1;

/** What the stored catalogue was imported from, or null if there is none. */
export async function readOrigin(db) {
  const row = await db
    .selectFrom('catalogue')
    .select('origin')
    .executeTakeFirst();
  return row ? JSON.parse(row.origin) : null;
}

/** Records may point at a college that the new files lack, so it stays, closed. */
function leftBehind(edition, colleges) {
  const present = new Set(colleges.map(({ id }) => id));
  return [...edition.byId.keys()]
    .filter((id) => !present.has(id))
    .map((id) => ({ ...edition.college(id), closed: true }));
}

async function sampleInUse(db) {
  const user = await db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  return user ? sampleEdition() : null;
}

function refuseIfShrunken(previous, { meta, scorecardFile }) {
  expectMost({
    found: meta.count,
    expected: previous.meta.count,
    file: scorecardFile,
    listedBy: 'the current catalogue',
  });
}

/** Replaces the stored catalogue in one statement. */
export async function storeCatalogue(db, catalogue, origin) {
  const previous = await storedEdition(db);
  if (previous) refuseIfShrunken(previous, catalogue);

  const { meta, colleges } = catalogue;
  const served = previous ?? (await sampleInUse(db));
  const kept = served ? leftBehind(served, colleges) : [];
  const row = {
    ...(await packEdition({ meta, colleges: [...colleges, ...kept] })),
    origin: JSON.stringify(origin),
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
        .where('catalogue.version', '=', previous?.storedVersion ?? '')
    )
    .returning('id')
    .executeTakeFirst();
  if (!written) await storeCatalogue(db, catalogue, origin);
}
