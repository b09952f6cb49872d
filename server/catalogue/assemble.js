import { affiliationsOf, BLANK_COLLEGE } from '../../core/catalogue/blank.js';
import { packMajorCodes } from '../../core/majors/offered.js';
import { packTeamCodes } from '../../core/sports.js';
import { readCollege } from './figures/college.js';
import { surveyFields, titlesInUse } from './figures/majors.js';
import { findSharedAidIds, listUnmappedBranches } from './figures/place.js';
import { similarMedians } from './medians.js';
import { compact } from './memory.js';
import { addPeers } from './peers/peers.js';
import { describeSources } from './provenance.js';
import { identifyFieldRelease, identifyRelease } from './releases.js';
import { SOURCES } from './sources.js';
import { withTimeZones } from './timeZones.js';

/** For each college in the Scorecard file, its row in every table. */
export function joinTables(tables) {
  return [...tables.scorecard.rows.keys()].sort().map((id) => ({
    id,
    ...Object.fromEntries(
      SOURCES.map((source) => [source.id, tables[source.id]?.rows.get(id)])
    ),
  }));
}

/** The parts of `meta` that follow from which colleges are open. */
export function tallyOpen(colleges) {
  const open = colleges.filter(({ closed }) => !closed);
  return { count: open.length, medians: similarMedians(open) };
}

const ROOMY_COLLEGE = compact(BLANK_COLLEGE);

/** With the summary fields by which filters answer for its details. */
function withFilterFields(college, rows) {
  const { academics, athletics } = college;
  return Object.assign({ ...ROOMY_COLLEGE }, college, affiliationsOf(college), {
    majorCodes: rows.majors ? packMajorCodes(college, academics.majors) : null,
    teamCodes: rows.teams ? packTeamCodes(athletics.teams) : null,
  });
}

/**
 * `{meta, colleges, release}` from `{[source id]: {name, year, rows}}`. It empties
 * the tables as it goes: they and the colleges are too large to hold side by side.
 */
export function assembleCatalogue(tables) {
  const joined = joinTables(tables);
  const cipTitles = titlesInUse(tables.programTitles, joined);
  const { fieldMedians, sharedFields } = surveyFields(joined);
  // Every reader gets these beside a college's own rows.
  const context = {
    years: Object.fromEntries(
      SOURCES.map(({ id }) => [id, tables[id]?.year ?? null])
    ),
    release: identifyRelease(tables, joined),
    fieldRelease: identifyFieldRelease(tables.majorPay),
    sharedAidIds: findSharedAidIds(joined),
    sharedFields,
    cipTitles,
  };
  for (const { rows } of Object.values(tables)) rows.clear();
  const colleges = [];
  while (joined.length > 0) {
    const rows = joined.shift();
    colleges.push(withFilterFields(readCollege({ ...rows, ...context }), rows));
  }
  listUnmappedBranches(colleges);
  addPeers(withTimeZones(colleges));
  return {
    meta: {
      sample: false,
      sources: describeSources(context),
      files: SOURCES.map(({ id }) => id).filter((id) => tables[id]),
      cipTitles,
      fieldMedians,
      ...tallyOpen(colleges),
    },
    colleges,
    release: context.release,
  };
}
