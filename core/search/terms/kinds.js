// A term is something that a query asks of a college: `{label, test}`, where
// the test gives true, false, or null if the college doesn't report it.
import { DIVISIONS } from '../../catalogue/affiliations.js';
import { isFourYear } from '../../catalogue/college.js';
import { sizeBand } from '../../sizeBands.js';

// Ids of fields of study.
const TRADES = ['46', '47', '48', '49'];
const ENGLISH_SOCIAL_SCIENCE_HISTORY = ['23', '45', '54'];
const LARGEST_LIBERAL_ARTS = 3500;

const isTwoYear = ({ level }) => level === 'two_year';
const isPublic = ({ type }) => type === 'public';
const sized = (band) => (college) =>
  isFourYear(college) && sizeBand(college) === band;
const named = (pattern) => (college) => pattern.test(college.name);

// A branch campus has no level.
const isCommunityCollege = (college) =>
  (isTwoYear(college) && isPublic(college)) ||
  college.name.includes('Community College');

const teachesTrades = (college) =>
  !isFourYear(college) && TRADES.some((id) => college.fields.includes(id));

const isLiberalArts = (college) =>
  isFourYear(college) &&
  college.size <= LARGEST_LIBERAL_ARTS &&
  ENGLISH_SOCIAL_SCIENCE_HISTORY.every((id) => college.fields.includes(id));

const church = (pattern) => (college) => pattern.test(college.religion ?? '');
const isReligious = ({ religion }) => Boolean(religion);
const isChristian = (college) =>
  isReligious(college) && !/Jewish|Muslim|Unitarian/.test(college.religion);

const kind = (label, typed, test) => ({ label, typed, test });

function division(id, typed) {
  const { label } = DIVISIONS.find((each) => each.id === id);
  return kind(label, typed, (college) => college.division === id);
}

const ncaa = (number, numeral, word) =>
  division(
    `d${number}`,
    [
      `d${number}, d${numeral}, div${number}, d ${number}, d ${numeral}`,
      ...[number, numeral, word].map((way) => `div ${way}, division ${way}`),
    ].join(', ')
  );

export const FOUR_YEAR = kind('Four-year', 'four year, 4 year', isFourYear);
const CATHOLIC = kind(
  'Catholic',
  'catholic, roman catholic',
  church(/Catholic/)
);

const KINDS = [
  FOUR_YEAR,
  kind('Two-year', 'two year, 2 year', isTwoYear),
  kind('Community college', 'community, junior, cc, juco', isCommunityCollege),
  kind(
    'Trade school',
    'trade, vocational, technical, tech school, tech schools',
    teachesTrades
  ),
  kind('Liberal arts', 'liberal arts, lac, lacs', isLiberalArts),
  kind('Public', 'public, state schools, state universities', isPublic),
  kind('Private', 'private', ({ type }) => type === 'private_nonprofit'),
  kind('Small', 'small', sized('small')),
  kind('Medium', 'medium, medium sized, mid size, midsize', sized('medium')),
  kind('Large', 'large, big', sized('large')),
  kind('HBCU', 'hbcu, hbcus, historically black', ({ hbcu }) => hbcu === true),
  kind(
    'Hispanic-serving',
    'hsi, hsis, hispanic serving',
    ({ hsi }) => hsi === true
  ),
  kind(
    'Women’s college',
    'womens, girls, all womens, all women, all girls',
    ({ womens }) => womens === true
  ),
  kind(
    'Test-optional',
    'test optional',
    ({ testPolicy }) => testPolicy === 'optional'
  ),
  kind(
    'Service academy',
    'service academy, service academies, military academies',
    ({ serviceAcademy }) => Boolean(serviceAcademy)
  ),
  kind('SUNY', 'suny', ({ search }) => search.includes(' suny ')),
  kind('Barber school', 'barber', named(/\bbarber/i)),
  kind('Bible college', 'bible', named(/\bbibl(e|ical)\b/i)),

  ncaa(1, 'i', 'one'),
  ncaa(2, 'ii', 'two'),
  ncaa(3, 'iii', 'three'),
  division('naia', 'naia'),
  division('njcaa', 'njcaa'),

  CATHOLIC,
  {
    ...CATHOLIC,
    typed: 'jesuit, jesuits',
    notice: 'The federal data doesn’t say which Catholic colleges are Jesuit.',
  },
  kind('Christian', 'christian', isChristian),
  kind('Protestant', 'protestant', ({ faith }) => faith === 'protestant'),
  kind('Jewish', 'jewish', church(/Jewish/)),
  kind('Baptist', 'baptist', church(/Baptist/)),
  kind('Lutheran', 'lutheran', church(/Lutheran/)),
  kind('Methodist', 'methodist', church(/Methodist/)),
  kind('Presbyterian', 'presbyterian', church(/Presbyterian/)),
  kind('Episcopal', 'episcopal', church(/Protestant Episcopal|^Episcopal/)),
  kind('Quaker', 'quaker', church(/Friends/)),
  kind('Mennonite', 'mennonite', church(/Mennonite/)),
  kind('Nazarene', 'nazarene', church(/Nazarene/)),
  kind('Adventist', 'adventist, seventh day adventist', church(/Adventist/)),
  kind('Latter-day Saint', 'lds, mormon', church(/Latter Day/)),
  kind('Religious', 'religious, faith based', isReligious),
  kind(
    'No religious affiliation',
    'secular, nonreligious, non religious',
    (college) => !isReligious(college)
  ),
];

/** The term for each folded phrase that names a kind of college. */
export const KIND_BY_PHRASE = new Map(
  KINDS.flatMap((each) => each.typed.split(', ').map((typed) => [typed, each]))
);
