// An invented college's programs. The codes are real, and the titles are our own.
import { fieldMixOf } from './kinds.js';

// [code, title, what it pays beside the usual]
const PROGRAMS = [
  ['04.0201', 'Architecture', 1.1],
  ['10.0304', 'Animation', 0.8],
  ['11.0701', 'Computer Science', 1.7],
  ['11.1003', 'Computer Security', 1.4],
  ['12.0401', 'Cosmetology', 0.6],
  ['13.1202', 'Elementary Teaching', 0.8],
  ['14.1901', 'Mechanical Engineering', 1.5],
  ['14.1001', 'Electrical Engineering', 1.6],
  ['23.0101', 'English', 0.8],
  ['24.0101', 'Liberal Studies', 0.8],
  ['26.0101', 'Biology', 1],
  ['26.1501', 'Neuroscience', 1],
  ['27.0101', 'Mathematics', 1.2],
  ['40.0801', 'Physics', 1.2],
  ['42.0101', 'Psychology', 0.85],
  ['45.1001', 'Political Science', 1],
  ['45.0601', 'Economics', 1.3],
  ['46.0302', 'Electrical Work', 1.2],
  ['47.0604', 'Automobile Repair', 1],
  ['48.0508', 'Welding', 1.1],
  ['50.0702', 'Studio Art', 0.7],
  ['50.0409', 'Graphic Design', 0.85],
  ['51.3801', 'Registered Nursing', 1.4],
  ['51.2201', 'Public Health', 0.95],
  ['52.0201', 'Business Administration', 1.1],
  ['52.0301', 'Accounting', 1.25],
  ['54.0101', 'History', 0.85],
];

const FEWEST_WITH_EARNINGS = 25;
const LEVELS = {
  1: { AWLEVEL: 21, CREDLEV: 1 },
  2: { AWLEVEL: 3, CREDLEV: 2 },
  3: { AWLEVEL: 5, CREDLEV: 3 },
};

const familyOf = (cip) => cip.slice(0, 2);

export const TITLE_ROWS = PROGRAMS.flatMap(([cip, title]) =>
  [
    [cip, title],
    [cip.slice(0, 5), `${title} and Related Programs`],
  ].map(([code, name]) => ({
    CIPFAMILY: familyOf(cip),
    CIPCODE: code,
    ACTION: 'New',
    CIPTITLE: name,
  }))
);

function programsOf(college) {
  if (!college.size) return [];
  const mix = fieldMixOf(college);
  return PROGRAMS.filter(([cip]) => mix[familyOf(cip)]).map(([cip, , pay]) => {
    const family = PROGRAMS.filter(
      ([code]) => familyOf(code) === familyOf(cip)
    );
    const share = mix[familyOf(cip)] / family.length;
    // Small colleges list nursing, and have no graduates in it.
    const isIdle = cip === '51.3801' && college.size < 2000;
    const graduates = isIdle ? 0 : Math.ceil((college.size / 5) * share);
    return { cip, pay, graduates };
  });
}

export const completionRows = (college) =>
  programsOf(college).map(({ cip, graduates }) => ({
    CIPCODE: cip,
    MAJORNUM: 1,
    AWLEVEL: LEVELS[college.PREDDEG].AWLEVEL,
    CTOTALT: graduates,
  }));

export const payRows = (college) =>
  programsOf(college).map(({ cip, pay, graduates }) => {
    const { id, strength, tuition, PREDDEG } = college;
    const isPublished = graduates >= FEWEST_WITH_EARNINGS && tuition;
    return {
      OPEID6: id,
      CIPCODE: cip.slice(0, 5).replace('.', ''),
      CIPDESC: 'Invented',
      CREDLEV: LEVELS[PREDDEG].CREDLEV,
      EARN_MDN_4YR: isPublished
        ? Math.round((30000 + strength * 40000) * pay)
        : 'PS',
      DEBT_ALL_STGP_EVAL_MDN: isPublished
        ? Math.round((PREDDEG * 27000) / 3 - strength * 6000)
        : 'PS',
    };
  });
