// Questions that a college's own figures raise. Each rule gives a strength, where
// 1 is just enough to be worth asking, or nothing if its figures are missing.
import { isFourYear } from '../catalogue/college.js';
import { formatMoney, formatNumber, formatPercent } from '../format.js';
import { whosePrice } from '../prices/typedPrice.js';
import {
  netPriceApplies,
  rateName,
  residencyAt,
  typedPriceAt,
} from './familyPrice.js';
import { readFigure } from './figures/index.js';
import { acrossCampuses } from './identity.js';
import { capitalize, commaList, shareInWords } from './phrases.js';
import { fieldInWords } from './sections/academics.js';
import { netPriceId } from './sections/netPrice.js';

const above = ({ value, median }, step) =>
  median && (value - median.value) / step;
const below = (figure, step) => -above(figure, step);
const beside = ({ median }) => `Similar colleges: ${median.text}`;
const atOurIncome = ({ id }) => (id === 'netPrice' ? '' : ' at our income');
const whose = ({ qualifier }) => (qualifier ? `${qualifier} ` : '');

// A rate near zero is more likely a reporting slip than a fact.
const someStay = ({ value }) => value >= 0.05;

// At a two-year college, moving on without finishing is often the plan.
const plannedTransfers = ({ level, outcomes }) =>
  level === 'two_year' ? (outcomes.transferRate ?? 0) : 0;

/** How the tuition that this family would pay has moved, and what to call it. */
function tuitionRise({ value: trend }, college, aboutMe) {
  const isFromAway = residencyAt(college, aboutMe) === 'outOfState';
  const [from, to] = [trend[0], trend.at(-1)].map((year) =>
    isFromAway ? year.outOfState : year.inState
  );
  return {
    name: capitalize(`${rateName(college, isFromAway) ?? ''} tuition`.trim()),
    share: from > 0 ? to / from - 1 : 0,
    since: trend[0].year,
    from,
    to,
  };
}

const goesByAverage = (college, aboutMe) =>
  netPriceApplies(college, aboutMe) && !typedPriceAt(college, aboutMe);

/** A typed price raises a question of its own, in place of the average's. */
function aboutTypedPrice(college, aboutMe) {
  const typed = typedPriceAt(college, aboutMe);
  if (!typed) return [];
  return {
    id: 'typedPrice',
    category: 'value',
    text:
      typed.grants > 0
        ? `Would my ${formatMoney(typed.grants)} in grants stay the same every year? What could end them?`
        : `Which scholarships could lower my ${formatMoney(typed.cost)} a year?`,
    reason: `From ${whosePrice(typed, aboutMe)}`,
  };
}

const RULES = [
  {
    figure: 'outcomes.retention',
    category: 'student_life',
    strength: (figure) => someStay(figure) && below(figure, 0.04),
    text: ({ value }, { costs }) =>
      costs.program
        ? `${shareInWords(1 - value, 'new students', ['leaves', 'leave'])} within a year, without finishing. Why?`
        : `${shareInWords(1 - value, 'first-years', ['doesn’t', 'don’t'])} come back. Why?`,
    reason: ({ median }) => `At similar colleges, ${median.text} stay`,
  },
  {
    figure: 'gradRate',
    category: 'academics',
    strength: (figure, college) =>
      someStay(figure) &&
      below(
        { ...figure, value: figure.value + plannedTransfers(college) },
        0.08
      ),
    text: ({ value }) =>
      `${shareInWords(1 - value, 'full-time students', ['doesn’t', 'don’t'])} finish here. What help is there if I fall behind?`,
    reason: ({ median }) => `At similar colleges, ${median.text} graduate`,
  },
  {
    figure: 'outcomes.gradRateOnTime',
    category: 'academics',
    strength: ({ value }, college) =>
      college.outcomes.gradRateSpan === 'six_years' &&
      // None on time may mean that it wasn't counted.
      value > 0 &&
      (college.gradRate - value) / 0.2,
    text: () =>
      'Many graduates take more than four years. Is that co-ops, or trouble getting classes?',
    reason: ({ text }) => `${text} graduate on time`,
  },
  {
    figure: 'outcomes.transferRate',
    category: 'academics',
    strength: ({ value }, { level }) => level === 'two_year' && value / 0.1,
    text: () =>
      'Which four-year colleges take your credits, and is admission to any guaranteed?',
    reason: ({ text }) => `${text} transfer out`,
  },
  {
    figure: 'aidStats.medianDebt',
    category: 'value',
    strength: (figure) =>
      above(figure, Math.max(3000, figure.median?.value * 0.15)),
    text: ({ text }, college) =>
      acrossCampuses(
        college,
        `borrowers typically leave owing ${text}. How much of an aid offer is loans?`
      ),
    reason: beside,
  },
  {
    figure: netPriceId,
    category: 'value',
    strength: (figure, college, aboutMe) =>
      goesByAverage(college, aboutMe) &&
      above(figure, figure.median?.value * 0.3),
    text: (figure) =>
      `The average ${whose(figure)}price after grants${atOurIncome(figure)} is ${figure.text}. Which scholarships could lower it?`,
    reason: beside,
  },
  {
    id: 'grantsRenew',
    figure: netPriceId,
    category: 'value',
    strength: ({ value }, college, aboutMe) =>
      isFourYear(college) &&
      goesByAverage(college, aboutMe) &&
      college.costs.attendance - value >= 15000 &&
      (1 - value / college.costs.attendance) / 0.5,
    text: (figure) =>
      `Grants cover at least half of the ${whose(figure)}sticker price${atOurIncome(figure)}, on average. Would mine stay the same every year?`,
    reason: ({ value, year }, { costs }) =>
      commaList(
        `${formatMoney(costs.attendance)} before grants`,
        `${formatMoney(value)} after`,
        year && `in ${year}`
      ),
  },
  {
    figure: 'costs.trend',
    category: 'value',
    strength(figure, college, aboutMe) {
      const { share } = tuitionRise(figure, college, aboutMe);
      return (
        college.aidStats.tuitionGuarantee !== true &&
        // Tuition that doubled was more likely reported another way.
        share < 0.95 &&
        Math.min(share / 0.15, 1.5)
      );
    },
    text(...context) {
      const { name, share, since } = tuitionRise(...context);
      return `${name} has risen ${formatPercent(share)} since ${since}. Do scholarships rise with it?`;
    },
    reason(...context) {
      const { from, to } = tuitionRise(...context);
      return `From ${formatMoney(from)} to ${formatMoney(to)}`;
    },
  },
  {
    figure: 'size',
    category: 'academics',
    strength: ({ value }) => value >= 20000 && 1.2,
    text: () =>
      'This is a very large college. Do first-years get the classes they need, and see an adviser?',
    reason: ({ text }) => `${text} undergraduates`,
  },
  {
    figure: 'demographics.graduateStudents',
    category: 'academics',
    strength: ({ value }, college) =>
      isFourYear(college) &&
      college.size >= 1000 &&
      value > college.size &&
      1.1,
    text: () =>
      'Graduate students outnumber undergraduates. How soon could I work with a professor?',
    reason: ({ text }, { size }) =>
      `${text} graduate students, ${formatNumber(size)} undergraduates`,
  },
  {
    figure: 'tuitionOut',
    category: 'value',
    strength: ({ value }, college, aboutMe) =>
      !netPriceApplies(college, aboutMe) && (value - college.tuitionIn) / 5000,
    text: ({ value }, { tuitionIn }) =>
      `Out-of-state tuition is ${formatMoney(value - tuitionIn)} more a year. Are there waivers or scholarships for my state?`,
    reason: () => 'You live in another state',
  },
  {
    figure: 'outcomes.earnings10',
    category: 'value',
    strength: (figure) => below(figure, figure.median?.value * 0.15),
    text: ({ text }, college) =>
      acrossCampuses(
        college,
        `former students typically earn ${text} after ten years. Where did last year’s graduates find work?`
      ),
    reason: beside,
  },
  {
    figure: 'academics.studentFacultyRatio',
    category: 'academics',
    strength: (figure) => above(figure, 4),
    text: ({ value }) =>
      `There are ${value} students for each teacher. How easy is it to get time with one?`,
    reason: beside,
  },
  {
    figure: 'housing.beds',
    category: 'housing',
    strength: ({ value }, college) =>
      isFourYear(college) &&
      college.size > 0 &&
      value / college.size < 0.4 &&
      1.5 - value / college.size,
    text: () =>
      'Most undergraduates can’t live on campus. For how many years is housing guaranteed?',
    reason: ({ text }, { size }) =>
      `${text} beds for ${formatNumber(size)} undergraduates`,
  },
  {
    figure: 'athleteShare',
    category: 'student_life',
    strength: ({ value }, { serviceAcademy }) =>
      !serviceAcademy && value < 0.9 && value / 0.3,
    text: ({ value }) =>
      `${shareInWords(value, 'students', ['is a varsity athlete', 'are varsity athletes'])}. What is social life like for the rest?`,
    reason: () => 'Sports are a large part of life here',
  },
  {
    figure: 'academics.fieldShares',
    category: 'academics',
    strength: ({ value: [top] }, college) =>
      isFourYear(college) && top.share < 0.9 && top.share / 0.35,
    text: ({ value: [top] }) =>
      `Many here study ${fieldInWords(top)}. What if I change my mind about my major?`,
    reason: ({ value: [top] }) =>
      `${formatPercent(top.share)} of its degrees and certificates`,
  },
];

/** The questions worth asking, the most striking first. */
export function standouts(college, meta, aboutMe) {
  const fromFigures = RULES.flatMap((rule) => {
    const id =
      typeof rule.figure === 'string'
        ? rule.figure
        : rule.figure(college, aboutMe);
    const figure = readFigure(id, college, meta);
    const strength =
      figure.value !== null &&
      !figure.isFew &&
      rule.strength(figure, college, aboutMe);
    return strength >= 1 ? [{ rule, figure, strength }] : [];
  })
    .sort((a, b) => b.strength - a.strength)
    .map(({ rule, figure }) => ({
      id: rule.id ?? figure.id,
      category: rule.category,
      text: rule.text(figure, college, aboutMe),
      reason: rule.reason(figure, college, aboutMe),
    }));
  return [aboutTypedPrice(college, aboutMe), fromFigures].flat();
}
