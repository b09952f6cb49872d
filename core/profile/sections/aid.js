import { formatMoney, formatPercent } from '../../format.js';
import { countOf } from '../../words.js';
import { acrossCampuses, studentNoun } from '../identity.js';
import { sentences, shareInWords } from '../phrases.js';
import {
  bars,
  checks,
  isReported,
  links,
  meters,
  missingFile,
  passage,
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

// From here up, a grant is less an award than the usual discount.
const NEARLY_EVERYONE = 0.9;

function grantsInWords(college, share) {
  const { ownGrantCount, ownGrantAverage, firstYears } = college.aidStats;
  if (!isReported(share)) return null;
  // From the counts, since the file rounds 1,078 of 1,080 to 100%.
  const who = share.isFew
    ? `Of its ${countOf(firstYears, 'full-time first-year')}, ${ownGrantCount || 'none'} got`
    : shareInWords(ownGrantCount / firstYears, 'full-time first-years', [
        'got',
      ]);
  const amount = ownGrantCount === 1 ? 'of' : 'averaging';
  return {
    lead: `${who} a grant from the college itself${ownGrantAverage ? `, ${amount} ${formatMoney(ownGrantAverage)}` : ''}.`,
    detail:
      ownGrantCount === 0
        ? 'Federal and state grants are counted apart.'
        : sentences(
            'These may be for need, merit or sport, and are not paid back.',
            !share.isFew &&
              share.value >= NEARLY_EVERYONE &&
              'Here a grant is the usual discount, so compare net prices.'
          ),
  };
}

export function aid({ college, meta, read }) {
  const { medianDebt, loanShare, pellShare, url } = college.aidStats;
  const terms = academyTerms(college);
  if (
    terms &&
    [medianDebt, loanShare, pellShare].every((value) => value === null)
  )
    return { blocks: [], ...terms };

  const share = read('aidStats.ownGrantShare');
  const grants = grantsInWords(college, share);
  const loans = loansInWords(college);
  const lacks = !grants && missingFile(meta, 'grants', 'colleges’ own grants');
  return {
    ...(grants ?? loans),
    nothing: 'aid or loan figures',
    blocks: [
      college.aidStats.ownGrantCount !== 0 &&
        !lacks &&
        meters(null, [share, read('aidStats.ownGrantAverage')]),
      grants && passage(loans),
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
      lacks,
      links(webLink('Financial aid office', url)),
    ],
  };
}
