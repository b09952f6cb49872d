import { categoriesWith } from '../categories.js';
import { ascending } from '../order.js';
import { foldText, foldWords } from '../search/normalize.js';
import { questionOf } from './asking.js';
import { NOTE_TAGS } from './entries.js';

const LEAD_IN_WORDS = 8;

// A word or number with punctuation inside it, as in "Wi-Fi" and "5,000".
const COMPOUND = /[a-z\d]+(?:[^\sa-z\d][a-z\d]+)+/gi;

/** Folded words between spaces, with each compound also written as one word. */
function searchable(text) {
  const joined = (text.match(COMPOUND) ?? []).map((compound) =>
    foldWords(compound).join('')
  );
  return ` ${[foldText(text), ...joined].join(' ')} `;
}

// Folding is the slow part, and records are never changed in place.
const foldings = new WeakMap();

function folded(record, words) {
  if (!foldings.has(record)) {
    foldings.set(record, searchable(words.filter(Boolean).join(' ')));
  }
  return foldings.get(record);
}

/** Every piece of writing in the records, with the folded words that find it. */
function* writings(records) {
  const { byId } = categoriesWith(records.category);
  for (const entry of Object.values(records.entry)) {
    const { text, place, asked, tag, category, answerTo } = entry;
    // These are folded apart, since they can be reworded while their notes stay.
    const [filed, question] = [byId[category], records.question[answerTo]];
    const words =
      folded(entry, [text, place, asked, tag]) +
      (filed ? folded(filed, [filed.label]) : '') +
      (question ? folded(question, [question.text]) : '');
    yield [entry, words];
  }
  for (const [id, reflection] of Object.entries(records.reflection)) {
    const { visitId, answer: text } = reflection;
    const words = folded(reflection, [text]);
    yield [{ id, visitId, kind: 'reflection', text }, words];
  }
  for (const visit of Object.values(records.visit)) {
    const { id, notes: text } = visit;
    yield [{ id, visitId: id, kind: 'plan', text }, folded(visit, [text])];
  }
}

/** "dorms" also finds "dorm", and "libraries" "library". */
function matcherFor(word) {
  const singulars = [word.replace(/s$/, ''), word.replace(/ies$/, 'y')].filter(
    (singular) => singular !== word && singular.length > 2
  );
  const tag = NOTE_TAGS.find((each) => [word, ...singulars].includes(each));
  // A tag is a whole word, or "pro" would find every note on Providence or a professor.
  const needles = tag
    ? [` ${tag} `]
    : [` ${word}`, ...singulars.map((singular) => ` ${singular} `)];
  return (haystack) => needles.some((needle) => haystack.includes(needle));
}

/** For each typed word, a test of folded text. "wi-fi" finds "wifi", or both of its parts. */
const matchersFor = (query) =>
  query
    .split(/\s+/)
    .map(foldWords)
    .filter((parts) => parts.length > 0)
    .map((parts) => {
      const asOne = matcherFor(parts.join(''));
      if (parts.length === 1) return asOne;
      const apart = parts.map(matcherFor);
      return (haystack) =>
        asOne(haystack) || apart.every((matches) => matches(haystack));
    });

/**
 * Notes, captions, impressions, answers and plans in which each word of the query
 * starts a word of the text, its question, place or category, or its college's
 * name, or is its tag. Each is `{id, visit, kind, text}` with an entry's marks,
 * from the latest visit first.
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
  for (const [writing, haystack] of writings(records)) {
    const { id, visitId, kind, tag, createdAt = id } = writing;
    const wanted = wantedByVisit.get(visitId);
    const words = writing.text ?? writing.place;
    if (!wanted || !words) continue;
    if (wanted.every((matches) => matches(haystack))) {
      const question = questionOf(records, writing);
      found.push({
        id,
        visit: records.visit[visitId],
        kind,
        tag,
        text: question ? `${question} ${words}` : words,
        dealBreaker: writing.dealBreaker,
        private: writing.private,
        createdAt,
        isDirect: matchers.some((matches) => matches(haystack)),
      });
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
  const pieces = text.split(/\s+/).map((piece) => {
    const haystack = searchable(piece);
    return {
      text: piece,
      isMatch: matchers.some((matches) => matches(haystack)),
    };
  });
  const start = pieces.findIndex(({ isMatch }) => isMatch) - LEAD_IN_WORDS;
  return start > 0
    ? [{ text: '…', isMatch: false }, ...pieces.slice(start)]
    : pieces;
}
