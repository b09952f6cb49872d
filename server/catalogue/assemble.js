import { readCollege } from './figures/college.js';
import { findSharedAidIds } from './figures/place.js';
import { similarMedians } from './medians.js';
import { describeSources } from './provenance.js';
import { identifyRelease } from './releases.js';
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

/** The parts of `meta` that follow from which colleges are open. */
export function tallyOpen(colleges) {
  const open = colleges.filter(({ closed }) => !closed);
  return { count: open.length, medians: similarMedians(open) };
}

/** `{meta, colleges, release}` from `{[source id]: {name, year, rows}}`. */
export function assembleCatalogue(tables) {
  const joined = joinTables(tables);
  // Every reader gets these beside a college's own rows.
  const context = {
    years: Object.fromEntries(
      SOURCES.map(({ id }) => [id, tables[id]?.year ?? null])
    ),
    release: identifyRelease(tables, joined),
    sharedAidIds: findSharedAidIds(joined),
  };
  const colleges = joined.map((rows) => readCollege({ ...rows, ...context }));
  return {
    meta: {
      sample: false,
      sources: describeSources(context),
      ...tallyOpen(colleges),
    },
    colleges,
    release: context.release,
  };
}
