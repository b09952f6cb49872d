import { figureAt } from '../catalogue/college.js';
import { rateName } from './familyPrice.js';
import { capitalize } from './phrases.js';

const RESIDENCIES = [
  { id: 'inDistrict', label: 'In-district', path: 'costs.tuitionInDistrict' },
  { id: 'inState', label: 'In-state', path: 'tuitionIn' },
  { id: 'outOfState', label: 'Out-of-state', path: 'tuitionOut' },
];

const ON_CAMPUS = { id: 'onCampus', label: 'On campus' };
const OFF_CAMPUS = { id: 'offCampus', label: 'Off campus' };
const WITH_FAMILY = { id: 'withFamily', label: 'With family' };

export const FOOD_AT_HOME = 'costs.roomBoardWithFamily';

/** The college at an earlier year's prices, where only that year counts food at home. */
function withFamilyPrices(college) {
  const earlier = college.costs.earlierWithFamily;
  return earlier
    ? {
        ...college,
        ...earlier,
        costs: { ...college.costs, ...earlier.costs, source: 'withFamily' },
      }
    : college;
}

function waysToLive(college) {
  const atHome = withFamilyPrices(college);
  const food = figureAt(atHome, FOOD_AT_HOME) === null ? [] : [FOOD_AT_HOME];
  return [
    [ON_CAMPUS, college, ['roomBoard', 'costs.otherOnCampus']],
    [OFF_CAMPUS, college, ['costs.roomBoardOffCampus', 'costs.otherOffCampus']],
    [WITH_FAMILY, atHome, [...food, 'costs.otherWithFamily']],
  ];
}

/** The residencies that pay a tuition of their own. Just one where all pay the same. */
export const residenciesAt = (college) =>
  RESIDENCIES.filter(({ id, path }) => {
    const tuition = figureAt(college, path);
    return (
      tuition !== null && (id === 'inState' || tuition !== college.tuitionIn)
    );
  }).map((residency) => {
    const name = residency.id === 'inState' && rateName(college, false);
    return name ? { ...residency, label: capitalize(name) } : residency;
  });

/**
 * Each way to attend whose every cost is reported: `{residency, living, paths,
 * priced, total}`. The `paths` are read from `priced`, a College of one year's prices.
 */
export function stickerPrices(college) {
  const ways = waysToLive(college);
  return residenciesAt(college).flatMap((residency) =>
    ways.flatMap(([living, priced, livingPaths]) => {
      const paths = [residency.path, ...livingPaths, 'costs.books'];
      const amounts = paths.map((path) => figureAt(priced, path));
      if (amounts.includes(null)) return [];
      const total = amounts.reduce((sum, amount) => sum + amount);
      return [{ residency, living, paths, priced, total }];
    })
  );
}

/** On campus where there are rooms, and else off. Undefined where a cost is missing. */
export function usualSticker(college, residencyId) {
  const paysInState = college.tuitionOut === college.tuitionIn;
  const wanted = paysInState ? 'inState' : residencyId;
  return stickerPrices(college).find(
    ({ residency, living }) => residency.id === wanted && living !== WITH_FAMILY
  );
}
