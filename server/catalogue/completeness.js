import { joinTables } from './assemble.js';
import { CatalogueError } from './CatalogueError.js';
import { operating } from './figures/college.js';
import {
  admissions,
  athletics,
  directory,
  grants,
  homes,
  housing,
  majorPay,
  majors,
  offerings,
  prices,
  scorecard,
  teams,
} from './sources.js';

// A file cut between two rows parses cleanly, and only the others can tell. The
// files run in UNITID order, and a year or two apart they differ by a few percent.
const LEAST_SHARE = 0.85;
const FEWEST_TO_JUDGE = 20;
// At a smaller college, every field's earnings and debt may be suppressed.
const LARGE_ENOUGH_FOR_PAY = 1000;

const isOpenMainCampus = (rows) =>
  rows.id.length === 6 && operating(rows) !== 0;
const reports = (read) => (rows) =>
  isOpenMainCampus(rows) && read(rows) !== null;
const size = scorecard.number('UGDS');
const inNcaa = offerings.number('ASSOC1');

/** Which of Scorecard's colleges each other file should have. */
const SHOULD_HAVE = [
  [directory, isOpenMainCampus],
  [offerings, isOpenMainCampus],
  [housing, isOpenMainCampus],
  [prices, reports(scorecard.number('TUITIONFEE_IN'))],
  [admissions, reports(scorecard.rate('ADM_RATE'))],
  [
    majorPay,
    (rows) => isOpenMainCampus(rows) && size(rows) >= LARGE_ENOUGH_FOR_PAY,
  ],
  ...[athletics, teams].map((source) => [source, (rows) => inNcaa(rows) === 1]),
  ...[majors, grants, homes].map((source) => [source, reports(size)]),
];

/** Throws unless `found` is nearly `expected`. */
export function expectMost({ found, expected, file, listedBy, isAtFault }) {
  if (expected < FEWEST_TO_JUDGE || found >= expected * LEAST_SHARE) return;
  throw new CatalogueError(
    `${file}: it has only ${found} of the ${expected} colleges that ${listedBy} lists, so it is cut short or out of date.`,
    { file: isAtFault ? file : undefined }
  );
}

export function checkCompleteness(tables) {
  const expectIn = ({ name, rows }, ids, listedBy) =>
    expectMost({
      found: ids.filter((id) => rows.has(id)).length,
      expected: ids.length,
      file: name,
      // Scorecard's is the only one that can't be done without.
      isAtFault: name !== tables.scorecard.name,
      listedBy,
    });

  if (tables.directory) {
    expectIn(
      tables.scorecard,
      [...tables.directory.rows.keys()],
      tables.directory.name
    );
  }
  const joined = joinTables(tables);
  for (const [source, shouldHave] of SHOULD_HAVE) {
    if (!tables[source.id]) continue;
    expectIn(
      tables[source.id],
      joined.filter(shouldHave).map(({ id }) => id),
      tables.scorecard.name
    );
  }
}
