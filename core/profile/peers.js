import { cityAndState } from '../search/rowFigures.js';
import { countOf, listInWords } from '../words.js';
import { milesFromHome, milesInWords } from './home.js';
import { kindOf } from './identity.js';

const LIKENESS = {
  size: 'size',
  selectivity: 'selectivity',
  price: 'tuition',
  majors: 'majors',
};

const whyInWords = (likeness) =>
  likeness.length > 0
    ? `Similar ${listInWords(likeness.map((trait) => LIKENESS[trait]))}`
    : 'Among the closest of its kind';

/** `{caption, peers: [{id, why}]}` for a whole College, closest first, or null. */
export function moreLikeThis(college) {
  const { peerIds, peerLikeness } = college;
  if (peerIds.length === 0) return null;
  const tells = (trait) => trait !== 'selectivity' || !college.openAdmission;
  return {
    caption: `The ${countOf(peerIds.length, kindOf(college))} closest to it in size, selectivity, tuition and mix of majors.`,
    peers: peerIds.map((id, at) => ({
      id,
      why: whyInWords(peerLikeness[at].filter(tells)),
    })),
  };
}

/** Such as "Easton, PA · 410 miles from home". */
export function whereInWords(college, aboutMe) {
  const miles = milesFromHome(college, aboutMe);
  const place = cityAndState(college);
  return miles === null ? place : `${place} · ${milesInWords(miles)} from home`;
}
