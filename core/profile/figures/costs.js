import { figureAt } from '../../catalogue/college.js';
import { formatMoney } from '../../format.js';
import { countOf } from '../../words.js';
import { usualSticker } from '../sticker.js';

const FIRST_YEARS = 'Full-time, first-year undergraduates.';
const OTHER =
  'The college’s estimate for transportation, laundry and personal spending in a school year.';

const yearly = (id, label, meaning, more) => ({
  id,
  label,
  format: 'money',
  meaning,
  covers: FIRST_YEARS,
  source: 'prices',
  ...more,
});

const tuition = (id, label, who) =>
  yearly(
    id,
    label,
    `A school year’s tuition and required fees, before aid, for ${who}.`,
    {
      absent: ({ costs }) => costs.program && 'Priced by program',
      caveat: ({ tuitionIn, tuitionOut }) =>
        id === 'tuitionIn' &&
        tuitionIn === tuitionOut &&
        'Students from other states pay the same.',
    }
  );

export const stickerArithmetic = ({ priced, paths }) =>
  paths.map((path) => formatMoney(figureAt(priced, path))).join(' + ');

const sticker = (id, label, residency) =>
  yearly(
    id,
    label,
    'A school year before any aid: tuition and fees, room and board, other expenses, and books.',
    {
      value: (college) => usualSticker(college, residency)?.total,
      arithmetic: (college) =>
        stickerArithmetic(usualSticker(college, residency)),
      qualifier: (college) =>
        usualSticker(college, residency).living.label.toLowerCase(),
    }
  );

const program = (key, label, format, meaning) => ({
  id: `costs.program.${key}`,
  label,
  format,
  meaning,
  covers: 'The school’s largest program. Its others may differ.',
  source: 'programPrices',
});

export const COST_FIGURES = [
  tuition('tuitionIn', 'In-state tuition', 'residents of the college’s state'),
  tuition('tuitionOut', 'Out-of-state tuition', 'students from other states'),
  tuition(
    'costs.tuitionInDistrict',
    'In-district tuition',
    'those in the college’s own district, usually the city or county that funds it'
  ),
  sticker('stickerIn', 'In-state sticker price', 'inState'),
  sticker('stickerOut', 'Out-of-state sticker price', 'outOfState'),
  yearly(
    'costs.books',
    'Books and supplies',
    'The college’s estimate for a school year.'
  ),
  yearly('costs.otherOnCampus', 'Other expenses, on campus', OTHER),
  yearly('costs.otherOffCampus', 'Other expenses, off campus', OTHER),
  yearly('costs.otherWithFamily', 'Other expenses, with family', OTHER),
  yearly(
    'costs.roomBoardWithFamily',
    'Food and housing, with family',
    'The college’s estimate of what a school year at home costs the family.'
  ),
  yearly(
    'costs.trend',
    'Tuition over time',
    'Published tuition and required fees in each year, not adjusted for inflation.',
    { format: 'breakdown' }
  ),
  program(
    'name',
    'Largest program',
    'text',
    'The program with the most students, at a school that charges by program.'
  ),
  program(
    'months',
    'Program length',
    'months',
    'How long a full-time student usually takes to finish.'
  ),
  program(
    'tuition',
    'Program tuition',
    'money',
    'Tuition and fees from start to finish, not for one year.'
  ),
  program(
    'price',
    'Program price with books',
    'money',
    'Tuition, fees, books and supplies from start to finish, without living costs.'
  ),
];

const housing = (key, label, format, meaning) => ({
  id: `housing.${key}`,
  label,
  format,
  meaning,
  covers: 'Housing and dining that the college owns or controls.',
  source: 'housing',
});

const overProgram = (key, label, what) => ({
  ...program(key, label, 'money'),
  id: `costs.programLiving.${key}`,
  meaning: `The school’s estimate of ${what} from start to finish of its largest program, not for one year.`,
  source: 'programLiving',
  qualifier: ({ costs: { programLiving } }) =>
    programLiving.months && `for ${countOf(programLiving.months, 'month')}`,
});

export const HOUSING_FIGURES = [
  yearly(
    'roomBoard',
    'Room and board on campus',
    'The college’s budget for a school year of housing and food on campus. Where it has no meal plan, the food is its estimate.',
    {
      qualifier: ({ housing }) =>
        housing.offered === false && 'its budget; it owns no rooms',
      absent: (college) => college.housing.offered === false && 'No housing',
    }
  ),
  yearly(
    'costs.roomBoardOffCampus',
    'Room and board off campus',
    'The college’s estimate of a school year’s rent and food, away from family.'
  ),
  overProgram('roomBoard', 'Room and board on campus', 'housing and food'),
  overProgram(
    'roomBoardOffCampus',
    'Room and board off campus',
    'rent and food'
  ),
  housing(
    'roomAndBoard',
    'Room and meal plan',
    'money',
    'A school year’s charge, at a college that prices the two together.'
  ),
  housing(
    'offered',
    'Campus housing',
    'yesNo',
    'Whether the college has housing of its own.'
  ),
  housing(
    'beds',
    'Beds',
    'number',
    'How many students it can house. Some beds may go to graduate students.'
  ),
  housing(
    'room',
    'Typical room',
    'money',
    'A school year in a room shared by two. Reported separately from room and board, so the parts may not add up to it.'
  ),
  housing(
    'board',
    'Typical meal plan',
    'money',
    'A school year of meals. Reported separately from room and board, so the parts may not add up to it.'
  ),
  housing('mealPlan', 'Meal plan', 'yesNo', 'Whether the college offers one.'),
  housing(
    'firstYearsLiveIn',
    'First-years must live on campus',
    'yesNo',
    'Shown only where the rule has no exceptions. Many other colleges have such a rule, so ask.'
  ),
];
