import { CATEGORY_BY_ID } from '../categories.js';
import { ascending } from '../order.js';
import { foldText, foldWords } from '../search/normalize.js';

const LEAD_IN_WORDS = 8;

// Folding is the slow part, and records are never changed in place.
const foldings = new WeakMap();

function folded(record, words) {
  if (!foldings.has(record)) {
    foldings.set(record, ` ${foldText(words.filter(Boolean).join(' '))}`);
  }
  return foldings.get(record);
}

/** Every piece of writing in the records, with the other words that find it. */
function* writings(records) {
  for (const entry of Object.values(records.entry)) {
    const labels = [entry.tag, CATEGORY_BY_ID[entry.category]?.label];
    yield [entry, entry, labels];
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

/** "dorms" also finds "dorm", and "libraries" finds "library". */
const isIn = (haystack, word) =>
  haystack.includes(` ${word}`) ||
  [word.replace(/s$/, ''), word.replace(/ies$/, 'y')].some(
    (singular) =>
      singular.length > 2 && `${haystack} `.includes(` ${singular} `)
  );

/**
 * Notes, captions, impressions, answers and plans in which each word of the
 * query starts a word of the text, its tag, its category or its college's name.
 * Each is `{id, visit, kind, tag?, text}`, from the latest visit first.
 */
export function searchNotes(records, query, collegeOf) {
  const words = foldWords(query);
  if (words.length === 0) return [];

  const wantedByVisit = new Map();
  for (const { id, collegeId } of Object.values(records.visit)) {
    const college = collegeOf(collegeId);
    const name = college ? folded(college, [college.name]) : '';
    wantedByVisit.set(
      id,
      words.filter((word) => !isIn(name, word))
    );
  }

  const found = [];
  for (const [record, writing, labels] of writings(records)) {
    const { visitId } = writing;
    const wanted = wantedByVisit.get(visitId);
    if (!wanted || !writing.text) continue;
    const haystack = folded(record, [writing.text, ...labels]);
    if (wanted.every((word) => isIn(haystack, word))) {
      const isDirect = words.some((word) => isIn(haystack, word));
      found.push({ ...writing, visit: records.visit[visitId], isDirect });
    }
  }
  const timeOf = ({ visit }) => visit.startedAt ?? visit.createdAt;
  // "college" should find the notes that say it before all notes on any College.
  return found.sort(
    (a, b) =>
      b.isDirect - a.isDirect ||
      ascending(timeOf(b), timeOf(a)) ||
      ascending(a.createdAt ?? a.id, b.createdAt ?? b.id)
  );
}

/** The text as `{text, isMatch}` pieces, starting shortly before its first match. */
export function excerptOf(text, query) {
  const words = foldWords(query);
  const pieces = text.split(/\s+/).map((piece) => ({
    text: piece,
    isMatch: words.some((word) => isIn(` ${foldText(piece)}`, word)),
  }));
  const start = pieces.findIndex(({ isMatch }) => isMatch) - LEAD_IN_WORDS;
  return start > 0
    ? [{ text: '…', isMatch: false }, ...pieces.slice(start)]
    : pieces;
}
