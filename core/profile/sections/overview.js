import { countOf } from '../../words.js';
import { describeAboutMe } from '../aboutMe.js';
import { kindOf, studentNoun } from '../identity.js';
import { sentences } from '../phrases.js';
import { ask, isReported, meters } from './blocks.js';
import { academyTerms, singleTuition } from './costs.js';
import { familyPriceFigure } from './netPrice.js';
import { TIME_ALLOWED } from './outcomes.js';

const SETTINGS = {
  city: 'in a city',
  suburb: 'in a suburb',
  town: 'in a town',
  rural: 'in the countryside',
};

function collegeInWords(college) {
  const { size, setting, campus, academics } = college;
  let kind = kindOf(college);
  if (campus.serviceAcademy)
    kind =
      college.level === 'four_year'
        ? 'federal service academy'
        : 'military school';
  if (campus.mainCampusId) kind = 'branch campus';
  const where = academics.onlineOnly
    ? 'that teaches online'
    : SETTINGS[setting];
  const enrolled =
    size > 0 ? `, with ${countOf(size, studentNoun(college))}` : '';
  return `A ${[kind, where].filter(Boolean).join(' ')}${enrolled}.`;
}

/** Away from its own tab, a figure needs a few more words. */
const qualified = (figure, ...words) =>
  isReported(figure)
    ? {
        ...figure,
        qualifier: [...words, figure.qualifier].filter(Boolean).join(', '),
      }
    : figure;

/** The family's price where there is one, and else whatever price is reported. */
function priceAtAGlance(context) {
  const { college, read, aboutMe } = context;
  const price = familyPriceFigure(context);
  const isFromAway = aboutMe.homeState && aboutMe.homeState !== college.state;
  if (isReported(price)) {
    if (price.value < 0)
      return { ...price, qualifier: 'grants were more than the costs' };
    const period = college.costs.program ? 'up to a year' : 'a year';
    const aid = price.id === 'stickerOut' ? 'before aid' : 'after grants';
    return qualified(price, `${period} with living costs`, aid);
  }
  const tuition =
    singleTuition(context) ?? read(isFromAway ? 'tuitionOut' : 'tuitionIn');
  const listed = [tuition, read('costs.program.price')].find(isReported);
  if (listed) return { ...listed, qualifier: 'before aid' };
  return academyTerms(college) ? null : price;
}

export function overview(context) {
  const { college, read, aboutMe } = context;
  const earnings = [read('outcomes.earnings10'), read('outcomes.earnings6')];
  const admission = read('acceptanceRate');
  const told = describeAboutMe(aboutMe);
  const price = priceAtAGlance(context);
  return {
    lead: collegeInWords(college),
    detail: sentences(
      !price && academyTerms(college).lead,
      college.campus.mainCampusId &&
        'Most of its figures are reported together with its main campus.'
    ),
    blocks: [
      meters(null, [
        price,
        qualified(read('gradRate'), TIME_ALLOWED[college.level]),
        qualified(
          earnings.find(isReported) ?? earnings[0],
          'from starting college'
        ),
        (isReported(admission) || college.openAdmission) && admission,
      ]),
      price && {
        ...ask(
          told ||
            `See your own price: add your ${college.type === 'public' ? 'home state and ' : ''}family income`
        ),
        isTold: Boolean(told),
      },
    ],
  };
}
