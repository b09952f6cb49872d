// Questions for the tour that the student's own major and sport raise.
import {
  givesMajor,
  listsWithoutGraduates,
  programsIn,
} from '../majors/offered.js';
import { hasTeam } from '../sports.js';
import { majorsOf, teamInWords } from './aboutMe.js';
import { majorAnswer, teamAnswer } from './answers.js';
import { graduatesOf } from './programs.js';

const SMALL_MAJOR = 10;

function askAboutMajor(college, major) {
  const { label } = major;
  if (listsWithoutGraduates(college, major))
    return `${label} is listed, but had no graduates. Is it new, or closing?`;
  if (!givesMajor(college, major) || college.academics.majors.length === 1)
    return null;
  return graduatesOf(programsIn(college, major)) < SMALL_MAJOR
    ? `${label} is a small program here. Do the courses I’d need run every year?`
    : `${label} interests me. Would I start in it, or have to apply to it later?`;
}

/** At most one about a major, and one about the team. */
export function questionsAboutMe(college, meta, aboutMe) {
  const ofMajors = majorsOf(aboutMe, meta).flatMap((major) => {
    const text = askAboutMajor(college, major);
    if (!text) return [];
    const reason = majorAnswer(college, meta, major).note;
    return { id: `major.${major.id}`, category: 'academics', text, reason };
  });
  const ofTeam = aboutMe.sport &&
    hasTeam(college, aboutMe) && {
      id: 'team',
      category: 'athletics',
      text: `Can I try out for ${teamInWords(aboutMe).toLowerCase()}, and how do I reach the coach?`,
      reason: teamAnswer(college, meta, aboutMe).note,
    };
  return [ofMajors[0], ofTeam].filter(Boolean);
}
