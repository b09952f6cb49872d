import { categoriesWith } from '../categories.js';
import { ascending } from '../order.js';
import { foldText, foldWords } from '../search/normalize.js';

const LEAD_IN_WORDS = 8;

const padded = (text) => ` ${foldText(text)} `;

// Folding is the slow part, and records are never changed in place.
const foldings = new WeakMap();

function folded(record, words) {
  if (!foldings.has(record)) {
    foldings.set(record, padded(words.filter(Boolean).join(' ')));
  }
  return foldings.get(record);
}

/** Every piece of writing in the records, with the other words that find it. */
function* writings(records) {
  const { byId } = categoriesWith(records.category);
  for (const entry of Object.values(records.entry)) {
    yield [entry, entry, [entry.tag], byId[entry.category]];
  }
  for (const [id, reflection] of Object.entries(records.reflection)) {
    const { visitId, answer: text } = reflection;
    yield [reflection, { id, visitId, kind: 'reflection', text }, []];
  }
  for (const visit of Object.values(records.visit)) {
    const { id, notes: text } = visit;
    yield [visit, { id, visitId: id, kind: 'plan', text }, []];
  }
}

/** A test of folded text for each word. "dorms" also finds "dorm", and "libraries" "library". */
const matchersFor = (query) =>
  foldWords(query).map((word) => {
    const singulars = [word.replace(/s$/, ''), word.replace(/ies$/, 'y')]
      .filter((singular) => singular !== word && singular.length > 2)
      .map((singular) => ` ${singular} `);
    const needles = [` ${word}`, ...singulars];
    return (haystack) => needles.some((needle) => haystack.includes(needle));
  });

/**
 * Notes, captions, impressions, answers and plans in which each word of the
 * query starts a word of the text, its tag, its category or its college's name.
 * Each is `{id, visit, kind, tag?, text}`, from the latest visit first.
 */
export function searchNotes(records, query, collegeOf) {
  const matchers = matchersFor(query);
  if (matchers.length === 0) return [];

  const wantedByVisit = new Map();
  for (const { id, collegeId } of Object.values(records.visit)) {
    const college = collegeOf(collegeId);
    const name = college ? folded(college, [college.name]) : '';
    wantedByVisit.set(
      id,
      matchers.filter((matches) => !matches(name))
    );
  }

  const found = [];
  for (const [record, writing, labels, category] of writings(records)) {
    const { id, visitId, kind, tag, text, createdAt = id } = writing;
    const wanted = wantedByVisit.get(visitId);
    if (!wanted || !text) continue;
    // A category is folded apart, since it can be renamed while its notes stay.
    const haystack =
      folded(record, [text, ...labels]) +
      (category ? folded(category, [category.label]) : '');
    if (wanted.every((matches) => matches(haystack))) {
      const isDirect = matchers.some((matches) => matches(haystack));
      const visit = records.visit[visitId];
      found.push({ id, visit, kind, tag, text, createdAt, isDirect });
    }
  }
  const timeOf = ({ visit }) => visit.startedAt ?? visit.createdAt;
  // "college" should find the notes that say it before all notes on any College.
  return found.sort(
    (a, b) =>
      b.isDirect - a.isDirect ||
      ascending(timeOf(b), timeOf(a)) ||
      ascending(a.createdAt, b.createdAt)
  );
}

/** The text as `{text, isMatch}` pieces, starting shortly before its first match. */
export function excerptOf(text, query) {
  const matchers = matchersFor(query);
  const pieces = text.split(/\s+/).map((piece) => ({
    text: piece,
    isMatch: matchers.some((matches) => matches(padded(piece))),
  }));
  const start = pieces.findIndex(({ isMatch }) => isMatch) - LEAD_IN_WORDS;
  return start > 0
    ? [{ text: '…', isMatch: false }, ...pieces.slice(start)]
    : pieces;
}
