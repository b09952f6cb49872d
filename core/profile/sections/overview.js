import { countOf } from '../../words.js';
import { timeAllowed } from '../figures/outcomes.js';
import { isPaidByService, ownKindOf, studentNoun } from '../identity.js';
import { commaList, sentences } from '../phrases.js';
import { isReported, meters } from './blocks.js';
import { serviceInWords } from './costs.js';
import { forYou } from './forYou.js';
import { estimateFigure } from './netPrice.js';
import { typedPriceFigure } from './ownPrice.js';

const SETTINGS = {
  city: 'in a city',
  suburb: 'in a suburb',
  town: 'in a town',
  rural: 'in the countryside',
};

function collegeInWords(college) {
  const { size, setting, campus, academics } = college;
  let kind = ownKindOf(college);
  if (college.serviceAcademy)
    kind = isPaidByService(college)
      ? 'federal service academy'
      : 'military school';
  if (campus.mainCampusId)
    kind = academics.onlineOnly ? 'branch' : 'branch campus';
  const where = academics.onlineOnly
    ? 'that teaches online'
    : SETTINGS[setting];
  const [count, noun] =
    college.level === 'graduate'
      ? [college.demographics.graduateStudents, 'graduate student']
      : [size, studentNoun(college)];
  const enrolled = count > 0 ? `, with ${countOf(count, noun)}` : '';
  return `A ${[kind, where].filter(Boolean).join(' ')}${enrolled}.`;
}

/** Away from its own tab, a figure needs a few more words. */
const qualified = (figure, ...words) =>
  isReported(figure)
    ? {
        ...figure,
        qualifier: commaList(...words, figure.qualifier),
      }
    : figure;

function priceAtAGlance(context) {
  const { college, read } = context;
  const price = estimateFigure(context);
  if (!isReported(price) && college.programPrice)
    return qualified(
      read('costs.program.price'),
      'from start to finish',
      'before aid'
    );
  if (!isReported(price)) return isPaidByService(college) ? null : price;
  if (price.value < 0)
    return { ...price, qualifier: 'grants were more than the costs' };
  if (price.kind === 'tuition')
    return qualified(price, 'a year without living costs', 'before aid');
  const period = college.costs.program ? 'up to a year' : 'a year';
  const aid = price.kind === 'sticker' ? 'before aid' : 'after grants';
  return qualified(price, `${period} with living costs`, aid);
}

export function overview(context) {
  const { college, read } = context;
  const own = forYou(context);
  const earnings = [read('outcomes.earnings10'), read('outcomes.earnings6')];
  const admission = read('acceptanceRate');
  const price = typedPriceFigure(context) ?? priceAtAGlance(context);
  return {
    lead: collegeInWords(college),
    detail: sentences(
      serviceInWords(college),
      college.level === 'two_year' &&
        college.academics.degrees.includes("Bachelor's") &&
        'It also offers bachelor’s degrees.',
      college.campus.mainCampusId &&
        'Most of its figures are reported together with its main campus.'
    ),
    blocks: [
      own?.isAboveLead && own,
      meters(null, [
        price,
        qualified(read('gradRate'), timeAllowed(college)),
        qualified(
          earnings.find(isReported) ?? earnings[0],
          'from starting college'
        ),
        (isReported(admission) || college.openAdmission) && admission,
      ]),
      !own?.isAboveLead && own,
    ],
  };
}
