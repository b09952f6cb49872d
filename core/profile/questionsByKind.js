// What to ask about each ranking category, at each kind of college.
import { isPaidByService } from './identity.js';

const hasHousing = ({ housing }) => housing.offered === true;

/** Among equal weights, the earlier one is asked. */
const ON_A_CAMPUS = {
  academics: () => 'How big were your first-year classes, and who taught them?',
  student_life: (college) =>
    hasHousing(college)
      ? 'What did you do last weekend, and do most students stay around?'
      : 'How do students get to know each other outside class?',
  facilities: () => 'Which labs, studios or equipment can new students use?',
  housing: (college) =>
    hasHousing(college)
      ? 'Can we see a typical first-year room, and where do people live after that?'
      : 'Where do students live, and how long is their commute?',
  dining: ({ housing }) =>
    housing.mealPlan
      ? 'Which dining hall do you avoid, and what is open late?'
      : 'Where do students eat between classes?',
  location: ({ setting }) =>
    setting === 'rural' || setting === 'town'
      ? 'How do students without a car get to a store, a doctor or home?'
      : 'Where do students go off campus, and how do they get there?',
  campus_beauty: () =>
    'What is your favorite spot here, and what isn’t on the tour?',
  athletics: () => 'How can I play a sport here if I’m not recruited?',
  safety: () =>
    'Would you walk across campus alone at night, and whom would you call?',
  value: () =>
    'Do scholarships renew every year, and what grades do they need?',
  religion: ({ campus }) =>
    campus.religion
      ? 'Is worship or a religion class required, and how do students of other faiths fit in?'
      : 'Which faith groups are active here, and where do they meet?',
};

export const CATEGORY_ORDER = Object.keys(ON_A_CAMPUS);

const opener = (id, category, text, reason) => ({ id, category, text, reason });

/** The first that `fits` is used. It asks its `openers` first, and a null category never. */
const KINDS = [
  {
    fits: isPaidByService,
    openers: [
      opener(
        'service',
        'value',
        'How many years of service follow graduation, and what do I owe if I leave early?',
        'An academy is paid for with service'
      ),
      opener(
        'nomination',
        'academics',
        'Do I need a nomination, and when are the medical and fitness tests?',
        'Applying to an academy starts early'
      ),
    ],
    asks: {
      academics: 'How are majors and first assignments decided?',
      student_life: 'What is an ordinary day like in the first year?',
      facilities: 'What training fills the summers?',
      housing: 'Who shares a room, and what are the rules and inspections?',
      dining: null,
      location: 'How often can first-years leave, or go home?',
      athletics: 'Which sports are required, and how is fitness tested?',
      safety: 'How is harassment reported, and who handles it?',
      value: null,
    },
  },
  {
    fits: ({ academics }) => academics.onlineOnly,
    asks: {
      academics:
        'Are classes live or at my own pace, and how soon do teachers answer?',
      student_life: 'How do students meet and work with each other online?',
      facilities:
        'What equipment do I need, and does anything happen in person?',
      location: 'Does the program meet my own state’s licensing rules?',
      value:
        'What does the whole program cost, and which of my credits would count?',
      housing: null,
      dining: null,
      campus_beauty: null,
      athletics: null,
      safety: null,
      religion: null,
    },
  },
  {
    fits: ({ level }) => level === 'certificate',
    asks: {
      academics:
        'How much of the week is hands-on, and how many graduates pass any licensing exam?',
      value:
        'What is the whole price with tools and exam fees, and what is refunded if I leave?',
      campus_beauty: null,
      athletics: null,
    },
  },
  {
    fits: ({ level }) => level === 'graduate',
    asks: {
      academics:
        'Which degree and courses do I need before applying, and who would advise me?',
      student_life: 'How many students work while they study?',
      housing: 'Where do students live, and what does it cost?',
      athletics: null,
    },
  },
  {
    fits: ({ campus }) => campus.designations.includes('Tribal college'),
    openers: [
      opener(
        'tribal',
        'value',
        'Who can enroll, and does tribal membership change the price?',
        'This is a tribal college'
      ),
    ],
  },
  {
    fits: ({ campus }) => campus.mainCampusId,
    openers: [
      opener(
        'branch',
        'academics',
        'Which programs can I finish here, without moving to the main campus?',
        'This is a branch campus'
      ),
    ],
  },
];

/** `{openers, askAbout(category)}`, which gives null where a category doesn't apply. */
export function questionsByKind(college) {
  const { openers = [], asks = {} } =
    KINDS.find(({ fits }) => fits(college)) ?? {};
  return {
    openers,
    askAbout: (category) =>
      category in asks ? asks[category] : ON_A_CAMPUS[category](college),
  };
}
