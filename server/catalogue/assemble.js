import { readCollege } from './figures/college.js';
import { findSharedAidIds } from './figures/place.js';
import { similarMedians } from './medians.js';
import { describeSources, scorecardYear } from './provenance.js';
import { SOURCES } from './sources.js';

/** For each college in the Scorecard file, its row in every table. */
export function joinTables(tables) {
  return [...tables.scorecard.rows.keys()].sort().map((id) => ({
    id,
    ...Object.fromEntries(
      SOURCES.map((source) => [source.id, tables[source.id]?.rows.get(id)])
    ),
  }));
}

/** `{meta, colleges}` from `{[source id]: {year, rows}}`. */
export function assembleCatalogue(tables) {
  const joined = joinTables(tables);
  const years = Object.fromEntries(
    SOURCES.map(({ id }) => [id, tables[id]?.year ?? null])
  );
  years.scorecard = scorecardYear(joined, years.prices);
  const sharedAidIds = findSharedAidIds(joined);

  const colleges = joined.map((rows) =>
    readCollege({ ...rows, years, sharedAidIds })
  );
  const open = colleges.filter(({ closed }) => !closed);
  return {
    meta: {
      sample: false,
      count: open.length,
      sources: describeSources(years),
      medians: similarMedians(open),
    },
    colleges,
  };
}
