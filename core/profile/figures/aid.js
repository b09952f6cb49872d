import { formatMoney, formatNumber } from '../../format.js';
import { countOf } from '../../words.js';
import { INCOMES } from '../aboutMe.js';
import { netPriceResidency } from '../familyPrice.js';
import { LOAN_TERMS, LOAN_TERMS_IN_WORDS, monthlyPayment } from '../loan.js';

const NET_PRICE =
  'What students paid for a year, living costs included, after grants and scholarships. Loans are not taken off. Below zero, grants were more than the costs. At a school that charges by program, it is for up to a year of the largest one.';
const AIDED =
  'Full-time first-years who got federal grants or loans. At a public college, only those paying in-state or in-district tuition, counted at the lower of the two.';

/** Federal aid records are kept by institution, so each campus shows its whole college's. */
export const allCampusesIfShared = ({ campus }) =>
  campus.sharesAidRecords && 'all campuses';

const netPrice = (id, label) => ({
  id,
  label,
  format: 'money',
  meaning: NET_PRICE,
  covers: AIDED,
  source: 'netPrice',
  qualifier: netPriceResidency,
});

export const NET_PRICE_FIGURES = [
  netPrice('netPrice', 'Average net price'),
  ...INCOMES.map(({ id, label }) => ({
    ...netPrice(
      `netPriceByIncome.${id}`,
      `Net price, income ${label.toLowerCase()}`
    ),
    meaning:
      'The average net price for families with this yearly income: a year’s full cost, less grants and scholarships. Below zero, grants were more than the costs. Yours may differ.',
  })),
  {
    ...netPrice('costs.attendance', 'Average sticker price'),
    meaning:
      'Tuition, fees, books and living costs before aid, averaged over where students live. It is from the net price’s own year, and the Costs tab has the newest listed prices.',
    covers:
      'Full-time first-years. At a public college, only those paying in-state tuition.',
  },
];

const BORROWERS =
  'Graduates who took federal loans, often at all of a college’s campuses. Parent loans and private loans are not counted.';

const plan = (key, label, meaning) => ({
  id: `aidStats.${key}`,
  label,
  format: 'yesNo',
  meaning,
  covers: 'Undergraduates. Ask the college who qualifies.',
  source: 'housing',
});

const OWN_GRANTS =
  'Grants and scholarships from the college’s own money, which are not paid back. They may be for need, merit or sport.';

export const AID_FIGURES = [
  {
    id: 'aidStats.ownGrantShare',
    label: 'Get the college’s own grant',
    format: 'percent',
    meaning: `${OWN_GRANTS} Where nearly everyone gets one, few pay the sticker price.`,
    covers: 'Full-time first-years.',
    source: 'grants',
    arithmetic: ({ aidStats: { ownGrantCount, firstYears } }) =>
      `${formatNumber(ownGrantCount)} of ${countOf(firstYears, 'full-time first-year')}`,
  },
  {
    id: 'aidStats.ownGrantAverage',
    label: 'Its average grant',
    format: 'money',
    meaning: `${OWN_GRANTS} Federal and state grants come on top. Yours may be far more or less.`,
    covers: 'Only the full-time first-years who got one.',
    source: 'grants',
    qualifier: () => 'a year, for those who got one',
  },
  {
    id: 'aidStats.pellShare',
    label: 'Get a Pell Grant',
    format: 'percent',
    meaning:
      'A Pell Grant is federal money for students from lower-income families. It is not paid back.',
    covers: 'All undergraduates.',
    source: 'aid',
  },
  {
    id: 'aidStats.loanShare',
    label: 'Take a federal loan',
    format: 'percent',
    meaning:
      'The share who borrowed from the federal government in one year. More may borrow at some point.',
    covers: 'All undergraduates.',
    source: 'aid',
  },
  {
    id: 'aidStats.medianDebt',
    label: 'Median debt',
    format: 'money',
    meaning:
      'Federal loans owed at graduation. Half of borrowers owe more, and half less.',
    covers: BORROWERS,
    source: 'debt',
    qualifier: allCampusesIfShared,
  },
  {
    id: 'monthlyPayment',
    label: 'Monthly payment',
    format: 'money',
    value: ({ aidStats: { medianDebt } }) =>
      medianDebt === null ? null : monthlyPayment(medianDebt),
    meaning: `Our example of paying off the median debt at ${LOAN_TERMS_IN_WORDS}. Your rate depends on the year you borrow.`,
    covers: BORROWERS,
    source: 'debt',
    qualifier: (college) =>
      [`at ${LOAN_TERMS_IN_WORDS}`, allCampusesIfShared(college)]
        .filter(Boolean)
        .join(', '),
    arithmetic: ({ aidStats: { medianDebt } }) =>
      `${formatMoney(medianDebt)} repaid in ${LOAN_TERMS.years * 12} equal payments, with interest of ${LOAN_TERMS.yearlyRate * 100}% a year`,
  },
  plan(
    'tuitionGuarantee',
    'Tuition guarantee',
    'Tuition stays the same for a set time after you start.'
  ),
  plan('paymentPlan', 'Payment plan', 'Tuition can be paid in installments.'),
  plan(
    'prepaidPlan',
    'Prepaid tuition plan',
    'Later years’ tuition can be bought at today’s price.'
  ),
];
