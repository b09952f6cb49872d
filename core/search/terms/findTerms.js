import { majorNamed, trackNamed } from '../../majors/findMajors.js';
import { givesMajor } from '../../majors/offered.js';
import { teamInWords } from '../../profile/aboutMe.js';
import { hasTeam, sportNamed } from '../../sports.js';
import { listInWords } from '../../words.js';
import { createConferenceFinder } from './conferences.js';
import { FOUR_YEAR, KIND_BY_PHRASE } from './kinds.js';

const LONGEST_PHRASE = 6;

const TEAM_WORDS = new Map([
  ...['womens', 'women', 'girls', 'womans'].map((word) => [word, 'women']),
  ...['mens', 'men', 'boys'].map((word) => [word, 'men']),
]);

function majorTerm(phrase) {
  const major = majorNamed(phrase);
  if (major) {
    const test = (college) => givesMajor(college, major);
    return { label: major.label, test, subject: phrase };
  }
  const track = trackNamed(phrase);
  if (!track) return null;
  const usual = listInWords(track.majors.slice(0, 3).map(({ label }) => label));
  const notice = `${track.label} is usually a track, not a major. Common majors for it are ${usual}.`;
  return { ...FOUR_YEAR, notice };
}

function sportTerm(words) {
  const team = TEAM_WORDS.get(words[0]) ?? null;
  const sport = sportNamed(words.slice(team ? 1 : 0).join(' '));
  if (!sport) return null;
  const wanted = { sport: sport.id, team };
  return {
    label: teamInWords(wanted),
    test: (college) => hasTeam(college, wanted),
  };
}

/**
 * Returns a function from folded words to the kinds, conferences, sports and
 * majors among them. Each is a term with `spots`, the indexes of its words.
 */
export function createTermFinder(colleges) {
  const conferenceNamed = createConferenceFinder(colleges);

  function termNamed(words) {
    const phrase = words.join(' ');
    return (
      KIND_BY_PHRASE.get(phrase) ??
      conferenceNamed(phrase) ??
      sportTerm(words) ??
      majorTerm(phrase)
    );
  }

  function longestAt(words, start, isFree) {
    const spots = [];
    while (spots.length < LONGEST_PHRASE && isFree(start + spots.length))
      spots.push(start + spots.length);
    for (; spots.length > 0; spots.pop()) {
      const term = termNamed(words.slice(start, start + spots.length));
      if (term) return { ...term, spots };
    }
    return null;
  }

  /** Only words that `isFree(index)` are read, and none that `isPadding` starts a term. */
  return (words, isFree, isPadding) => {
    const terms = [];
    for (let at = 0; at < words.length; at += 1) {
      const term = !isPadding(words[at]) && longestAt(words, at, isFree);
      if (!term) continue;
      terms.push(term);
      at = term.spots.at(-1);
    }
    return terms;
  };
}
