import { identifyFieldRelease } from './releases.js';
import { branches, scorecard, SOURCES } from './sources.js';
import { fallOf, schoolYear } from './years.js';

const startedIn = (year) => `students who started in ${fallOf(year)}`;

/** `meta.sources`: a source and year for each kind of file, and each of Scorecard's groups. */
export function describeSources({
  years,
  release,
  fieldRelease = identifyFieldRelease(),
}) {
  // The campus file gives places only, which are no figure with a year.
  const ofFiles = Object.fromEntries(
    SOURCES.filter((source) => source !== branches).map(
      ({ id, title, describeYear }) => [
        id,
        { source: title, year: describeYear(years[id] ?? null) },
      ]
    )
  );
  const inRelease = (group, describe = String, credit) => ({
    source: [scorecard.title, credit].filter(Boolean).join(', '),
    year: release.years[group] ? describe(release.years[group]) : release.label,
  });

  const ofField = (group) => ({
    source: [scorecard.title, fieldRelease.credit].filter(Boolean).join(', '),
    year: fieldRelease.years[group] ?? fieldRelease.label,
  });

  return {
    ...ofFiles,
    majorPay: ofField(),
    majorEarnings: ofField('earnings'),
    majorDebt: ofField('debt'),
    scorecardAdmissions: inRelease('admissions', fallOf),
    applicants: ofFiles.admissions,
    scorecardPrices: inRelease('prices', schoolYear),
    withFamily: ofFiles.prices,
    programPrices: inRelease('prices', schoolYear),
    netPrice: inRelease('netPrice', schoolYear),
    aid: inRelease('aid', schoolYear),
    debt: inRelease('debt'),
    graduation: inRelease('graduation', startedIn),
    // Colleges with no bachelor's degree follow a class for three years, not six.
    shortGraduation: inRelease('graduation', (year) => startedIn(year + 3)),
    retention: inRelease('retention', startedIn),
    earnings: inRelease('earnings'),
    students: inRelease('students', fallOf),
    age: inRelease('age', fallOf),
    firstGeneration: inRelease(
      'firstGeneration',
      String,
      release.years.firstGenerationCredit
    ),
    degrees: inRelease('degrees', schoolYear),
    academics: inRelease('students', fallOf),
    scorecard: { source: scorecard.title, year: release.label },
  };
}
