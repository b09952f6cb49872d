const WHOLE_COLLEGE = 'The college as a whole.';

const fact =
  (source) =>
  (id, label, format, meaning, covers = WHOLE_COLLEGE) => ({
    id,
    label,
    format,
    meaning,
    covers,
    source,
  });
const academic = fact('academics');
const offering = fact('offerings');
const place = fact('scorecard');

export const ACADEMIC_FIGURES = [
  fact('majors')(
    'academics.majors',
    'Majors',
    'breakdown',
    'Every program that an undergraduate finished in one year, by its federal title. A new program may be missing, and a concentration is counted with its major.',
    'Undergraduate degrees and certificates. A double major counts only for the first.'
  ),
  fact('majorEarnings')(
    'majorEarnings',
    'Median earnings',
    'money',
    'A year’s pay, four years after finishing. It belongs to a major’s broader four-digit field, and sometimes to several campuses.',
    'Graduates who had federal aid, and who were working and not studying.'
  ),
  fact('majorDebt')(
    'majorDebt',
    'Median debt',
    'money',
    'Federal loans taken at this college. It belongs to a major’s broader four-digit field, and sometimes to several campuses.',
    'Graduates who took federal loans. Parent and private loans are not counted.'
  ),
  fact('degrees')(
    'academics.fieldShares',
    'Fields of study',
    'breakdown',
    'Degrees and certificates awarded in one year are counted by broad field. A field holds several majors.',
    'Undergraduate degrees and certificates.'
  ),
  academic(
    'academics.studentFacultyRatio',
    'Students per teacher',
    'ratio',
    'The student-faculty ratio. It is not class size: introductory classes can be far larger.',
    'Students and teaching staff, counted as full-time equivalents.'
  ),
  academic(
    'academics.fullTimeFaculty',
    'Full-time faculty',
    'percent',
    'The share of faculty who work here full-time.',
    'All faculty.'
  ),
  offering(
    'academics.degrees',
    'Degrees offered',
    'list',
    'The levels of degree that it awards. Certificates are not listed.'
  ),
  offering(
    'academics.calendar',
    'Calendar',
    'text',
    'How the year is divided. Four-one-four is two semesters with a one-month term between them.'
  ),
  offering(
    'academics.studyAbroad',
    'Study abroad',
    'yesNo',
    'Whether part of a program can be taken in another country.'
  ),
  offering(
    'academics.rotc',
    'ROTC',
    'yesNo',
    'Whether students can train as military officers while they study.'
  ),
  offering(
    'academics.apCredit',
    'AP credit',
    'yesNo',
    'Whether Advanced Placement exams can earn credit. Ask which scores count.'
  ),
  place(
    'academics.accreditor',
    'Accreditor',
    'text',
    'The agency that reviews its quality. Other colleges consider this when you ask to transfer credits.'
  ),
];

export const CAMPUS_FIGURES = [
  fact('directory')(
    'milesFromHome',
    'From home',
    'miles',
    'A straight line from the middle of your ZIP code, as the Census Bureau places it. The drive is longer.',
    'This campus.'
  ),
  place(
    'campus.locale',
    'Setting',
    'text',
    'The federal classification of the campus’s address, by population and distance from a city.',
    'This campus.'
  ),
  {
    ...place(
      'campus.religion',
      'Religious affiliation',
      'text',
      'The faith that the college says it is tied to. How much it shapes daily life varies widely.'
    ),
    absent: () => 'None reported',
  },
  offering(
    'campus.services',
    'Student services',
    'list',
    'Which of four surveyed services it offers. It may have many others.'
  ),
];
