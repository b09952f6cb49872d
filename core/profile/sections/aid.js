import { formatMoney, formatPercent } from '../../format.js';
import { acrossCampuses, studentNoun } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import {
  bars,
  checks,
  isReported,
  links,
  rings,
  tiles,
  webLink,
} from './blocks.js';
import { academyTerms } from './costs.js';

function debtAgainstEarnings(read) {
  const [debt, earnings] = [
    read('aidStats.medianDebt'),
    read('outcomes.earnings6'),
  ];
  if (!isReported(debt) || !(earnings.value > 0)) return null;
  const ratio = debt.value / earnings.value;
  return bars(
    'Debt against earnings',
    [
      { ...debt, median: null },
      { ...earnings, median: null, isMuted: true },
    ],
    {
      caption:
        ratio < 0.995
          ? `The typical debt is ${formatPercent(ratio)} of what former students earn in a year.`
          : 'The typical debt is as much as former students earn in a year, or more.',
    }
  );
}

function loansInWords(college) {
  const { medianDebt, loanShare } = college.aidStats;
  const borrowing =
    loanShare !== null &&
    `${shareInWords(loanShare, `${studentNoun(college)}s`, ['took'])} a federal loan in the latest year.`;
  const owing = (graduates) =>
    medianDebt !== null &&
    acrossCampuses(
      college,
      `${graduates} owing ${formatMoney(medianDebt)} in federal loans.`
    );
  // The debt is of graduates from years before the share that borrows.
  const [lead, ...rest] = (
    loanShare === 0
      ? [
          borrowing,
          'It may not offer them, so ask.',
          owing('earlier graduates who borrowed typically left'),
        ]
      : [owing('graduates who borrow typically leave'), borrowing]
  ).filter(Boolean);
  return {
    lead,
    detail: sentences(
      ...rest,
      medianDebt !== null && 'Parent and private loans aren’t counted.'
    ),
  };
}

export function aid({ college, read }) {
  const { medianDebt, loanShare, pellShare, url } = college.aidStats;
  const terms = academyTerms(college);
  if (
    terms &&
    [medianDebt, loanShare, pellShare].every((value) => value === null)
  )
    return { blocks: [], ...terms };

  return {
    ...loansInWords(college),
    nothing: 'aid or loan figures',
    blocks: [
      tiles(null, [
        read('aidStats.medianDebt'),
        medianDebt !== null && read('monthlyPayment'),
      ]),
      debtAgainstEarnings(read),
      rings('Who gets federal aid', [
        read('aidStats.pellShare'),
        read('aidStats.loanShare'),
      ]),
      checks(
        'Ways to pay',
        ['tuitionGuarantee', 'paymentPlan', 'prepaidPlan'].map((key) =>
          read(`aidStats.${key}`)
        )
      ),
      links(webLink('Financial aid office', url)),
    ],
  };
}
