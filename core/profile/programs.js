// The rows of a whole College's `academics.majors`: their order, search and figures.
import { isFourYear } from '../catalogue/college.js';
import { majorNamed, trackNamed } from '../majors/findMajors.js';
import { covers, fieldOf } from '../majors/majors.js';
import { fieldFacts, fieldKey, programsIn } from '../majors/offered.js';
import { indexNames } from '../search/named.js';
import { partOf, readFigure } from './figures/index.js';
import { sentences } from './phrases.js';

export const AWARDS = {
  bachelor: { label: 'Bachelor’s', noun: 'bachelor’s degree' },
  associate: { label: 'Associate’s', noun: 'associate’s degree' },
  certificate: { label: 'Certificate', noun: 'certificate' },
};

export const graduatesOf = (programs) =>
  programs.reduce((sum, { graduates }) => sum + graduates, 0);

/** The spaces let a title such as "Biology/Biological Sciences" wrap. */
const plainTitle = (title) =>
  title.replace(/, General$/, '').replace(/\s*\/\s*/g, ' / ');

const isOneOf = (majors, { cip }) => majors.some((major) => covers(major, cip));

/**
 * The student's `majors` first, marked `isOwn`: the largest program of each, so that
 * a broad major hides no other, then the rest. At a four-year college, bachelor's
 * degrees come before other awards.
 */
export function orderPrograms(college, majors) {
  const isLesser = ({ award }) => isFourYear(college) && award !== 'bachelor';
  const byAward = (programs) => [
    ...programs.filter((program) => !isLesser(program)),
    ...programs.filter(isLesser),
  ];
  const all = byAward(college.academics.majors);
  const ofEach = majors.map((major) => byAward(programsIn(college, major)));
  const own = new Set(ofEach.flat());
  const ordered = new Set([
    ...ofEach.flatMap((programs) => programs.slice(0, 1)),
    ...all.filter((program) => own.has(program)),
    ...all,
  ]);
  return [...ordered].map((program) => ({
    ...program,
    isOwn: own.has(program),
  }));
}

const indexes = new WeakMap();

/** Those that a student's name for a major covers, such as "CS", then those with the typed words. */
export function findPrograms(programs, typed) {
  if (!typed.trim()) return programs;
  if (!indexes.has(programs))
    indexes.set(
      programs,
      indexNames(programs.map((program) => [program, [program.title]]))
    );
  const meant = trackNamed(typed)?.majors ?? [majorNamed(typed) ?? []].flat();
  const titled = new Set(indexes.get(programs).find(typed));
  return [
    ...new Set([
      ...programs.filter((program) => isOneOf(meant, program)),
      ...programs.filter((program) => titled.has(program)),
    ]),
  ];
}

const PAY = [
  [
    'earnings',
    'majorEarnings',
    'Earnings',
    'What its graduates typically earned in a year, four years after finishing.',
  ],
  [
    'debt',
    'majorDebt',
    'Debt',
    'The federal loans that its borrowers typically took here.',
  ],
];

function payFigures(program, college, meta) {
  const field = fieldFacts(program, meta);
  const { noun } = AWARDS[program.award];
  const siblings = college.academics.majors.filter(
    (other) =>
      other.cip !== program.cip && fieldKey(other) === fieldKey(program)
  );
  const breadth = sentences(
    `It is for every ${noun} here in the broader field “${field.title}” (${fieldOf(program.cip)}).`,
    siblings.length > 0 &&
      `So it also counts ${siblings.map(({ title }) => plainTitle(title)).join('; ')}.`,
    program.isShared && 'Several campuses report it together.'
  );
  const benchmark = (key) => ({
    name: 'the national median',
    key: 'National',
    find: () => field[key] !== null && { median: field[key] },
    about: (text) =>
      `${text} is the median among US colleges that report it for this field and award.`,
  });
  return PAY.map(([key, id, shortLabel, meaning]) => {
    const whole = readFigure(
      id,
      { ...college, [id]: program[key] },
      meta,
      benchmark(key)
    );
    return {
      ...whole,
      id: `${id}.${program.cip}.${program.award}`,
      label: `${whole.label}, ${plainTitle(program.title)}`,
      shortLabel,
      qualifier:
        whole.value !== null && program.isShared ? 'several campuses' : null,
      meaning: sentences(
        meaning,
        breadth,
        whole.value === null &&
          'It is withheld where too few students had federal aid.'
      ),
    };
  });
}

/** `{graduates, pay}`: figures for one row, where `pay` is its earnings and debt, or empty. */
export function programFigures(program, college, meta) {
  const { cip, award, title, graduates, earnings, debt, isOwn } = program;
  const whole = readFigure('academics.majors', college, meta);
  const hasPay = earnings !== null || debt !== null;
  return {
    graduates: partOf(whole, {
      key: `${cip}.${award}`,
      label: plainTitle(title),
      format: 'graduates',
      value: graduates,
      qualifier: AWARDS[award].label,
      isOwn,
      meaning: sentences(
        `How many ${AWARDS[award].noun}s it gave in one year under the federal code ${cip}. The college’s own name for it may differ.`,
        !hasPay &&
          'This catalog has no earnings or debt for it: they are withheld where too few students had federal aid.'
      ),
    }),
    pay: hasPay ? payFigures(program, college, meta) : [],
  };
}
