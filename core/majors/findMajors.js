import { indexNames } from '../search/named.js';
import { foldText } from '../search/normalize.js';
import { isMajorId, majorById, NAMED_MAJORS } from './majors.js';
import { MAJOR_NAMES, TRACK_NAMES } from './names.js';

const named = indexNames(
  MAJOR_NAMES.map(([label, , others], index) => [
    NAMED_MAJORS[index],
    [label, ...others.split(', ')],
  ])
);

const tracks = indexNames(
  TRACK_NAMES.map(([label, school, majors, others]) => [
    {
      label,
      note: `${label} is usually a track, not a major: courses that prepare you for ${school}, taken beside a major such as these.`,
      majors: majors.split(' ').map((id) => majorById(id)),
    },
    [label, ...others.split(', ')],
  ])
);

const titleIndexes = new WeakMap();

function titled(meta) {
  if (!meta?.cipTitles) return indexNames([]);
  if (!titleIndexes.has(meta)) {
    const majors = Object.keys(meta.cipTitles)
      .filter(isMajorId)
      .map((cip) => majorById(cip, meta));
    titleIndexes.set(
      meta,
      indexNames(majors.map((major) => [major, [major.label, major.id]]))
    );
  }
  return titleIndexes.get(meta);
}

const withoutFillers = (text) =>
  foldText(text).replace(/^majors? in | (majors?|degrees?|programs?)$/g, '');

/** The Major that a whole phrase names, such as "comp sci", or null. */
export const majorNamed = (phrase) => named.named(withoutFillers(phrase));

/** `{label, note, majors}` for a phrase such as "pre-med", or null. */
export const trackNamed = (phrase) => tracks.named(withoutFillers(phrase));

/**
 * `{majors, track}` for what is being typed: students' names first, then the federal
 * titles in the catalogue's `meta`, or else the names that it may misspell. For a
 * track, `majors` are its suggestions.
 */
export function findMajors(typed, meta, limit = 20) {
  const text = withoutFillers(typed);
  const track = tracks.named(text);
  if (track) {
    // A few colleges do give a degree of that very name.
    const sameName = titled(meta).named(text) ?? [];
    return { majors: track.majors.concat(sameName), track };
  }

  const byName = named.find(text);
  if (byName.length >= limit)
    return { majors: byName.slice(0, limit), track: null };
  // A title that is also a name would be the same choice with fewer codes.
  const byTitle = titled(meta)
    .find(text)
    .filter(({ label }) => !byName.includes(named.named(label)));
  const found = [...byName, ...byTitle];
  const majors = found.length > 0 ? found : named.near(text);
  return { majors: majors.slice(0, limit), track: null };
}
