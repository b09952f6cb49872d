import {
  admissions,
  athletics,
  directory,
  housing,
  offerings,
  prices,
  programPrices,
  scorecard,
} from './sources.js';
import { fallOf, schoolYear } from './years.js';

const startedIn = (year) => `students who started in ${fallOf(year)}`;

/** `meta.sources`: the source and year of each group of figures. */
export function describeSources({ years, release }) {
  const from = (source, describe) => ({
    source: source.title,
    year: describe(years[source.id]),
  });
  const inRelease = (group, describe = String, credit) => ({
    source: [scorecard.title, credit].filter(Boolean).join(', '),
    year: release.years[group] ? describe(release.years[group]) : release.label,
  });

  return {
    directory: from(directory, schoolYear),
    admissions: from(admissions, fallOf),
    scorecardAdmissions: inRelease('admissions', fallOf),
    applicants: from(admissions, fallOf),
    prices: from(prices, schoolYear),
    scorecardPrices: inRelease('prices', schoolYear),
    withFamily: from(prices, schoolYear),
    programPrices: inRelease('prices', schoolYear),
    programLiving: from(programPrices, schoolYear),
    netPrice: inRelease('netPrice', schoolYear),
    housing: from(housing, schoolYear),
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
    athletics: from(athletics, schoolYear),
    offerings: from(offerings, schoolYear),
    degrees: inRelease('degrees', schoolYear),
    academics: inRelease('students', fallOf),
    scorecard: { source: scorecard.title, year: release.label },
  };
}
