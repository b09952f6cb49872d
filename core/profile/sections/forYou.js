import { majorsOf } from '../aboutMe.js';
import {
  distanceAnswer,
  majorAnswer,
  priceAnswer,
  scoreAnswer,
  teamAnswer,
} from '../answers.js';
import { netPriceResidency, typedPriceAt } from '../familyPrice.js';

// Past this many answers, the student has seen what the card is for.
const ANSWERS_WHILE_INVITING = 2;

const priceDependsOnFamily = (college) =>
  college.netPrice !== null || college.tuitionIn !== college.tuitionOut;

function wantsPrice(college, { homeState, incomeBracket }) {
  if (!priceDependsOnFamily(college)) return false;
  const needsState = netPriceResidency(college) || college.netPrice === null;
  return (
    (needsState && !homeState) || (college.netPrice !== null && !incomeBracket)
  );
}

function invitations(college, aboutMe, answers) {
  const { majors, sport, zip, sat, act } = aboutMe;
  const isInviting = answers.length <= ANSWERS_WHILE_INVITING;
  const asksScores =
    !college.openAdmission &&
    college.testPolicy !== 'blind' &&
    (college.satMid || college.actMid);
  return [
    [
      'majors',
      'My major',
      isInviting && !majors && college.academics.majors.length > 0,
    ],
    [
      'sport',
      'My sport',
      isInviting && !sport && college.athletics.teams.length > 0,
    ],
    ['home', 'How far', isInviting && !zip && !college.academics.onlineOnly],
    [
      'price',
      'My price',
      wantsPrice(college, aboutMe) && !typedPriceAt(college, aboutMe),
    ],
    ['scores', 'My score', isInviting && !sat && !act && asksScores],
  ].flatMap(([part, label, isAsked]) => (isAsked ? { part, label } : []));
}

/** What About me asks of this college, and what else it could. Null where there is neither. */
export function forYou({ college, meta, aboutMe }) {
  const answers = [
    ...majorsOf(aboutMe, meta).map((major) =>
      majorAnswer(college, meta, major)
    ),
    teamAnswer(college, meta, aboutMe),
    distanceAnswer(college, aboutMe),
    priceAnswer(college, aboutMe),
    scoreAnswer(college, aboutMe),
  ].filter(Boolean);
  const asks = invitations(college, aboutMe, answers);
  if (answers.length + asks.length === 0) return null;
  return {
    type: 'answers',
    title: 'For you',
    caption:
      answers.length === 0
        ? 'See how it fits you. All optional, and private unless you share it.'
        : null,
    part: 'all',
    answers,
    asks,
    opensTabs: true,
    isAboveLead: answers.length > 0,
  };
}
