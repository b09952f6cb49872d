import { figureAt } from '../catalogue/college.js';

const RESIDENCIES = [
  { id: 'inDistrict', label: 'In-district', path: 'costs.tuitionInDistrict' },
  { id: 'inState', label: 'In-state', path: 'tuitionIn' },
  { id: 'outOfState', label: 'Out-of-state', path: 'tuitionOut' },
];

const LIVING = [
  {
    id: 'onCampus',
    label: 'On campus',
    paths: ['roomBoard', 'costs.otherOnCampus'],
  },
  {
    id: 'offCampus',
    label: 'Off campus',
    paths: ['costs.roomBoardOffCampus', 'costs.otherOffCampus'],
  },
  { id: 'withFamily', label: 'With family', paths: ['costs.otherWithFamily'] },
];

/** The residencies that pay a tuition of their own. Just one where all pay the same. */
export const residenciesAt = (college) =>
  RESIDENCIES.filter(({ id, path }) => {
    const tuition = figureAt(college, path);
    return (
      tuition !== null && (id === 'inState' || tuition !== college.tuitionIn)
    );
  });

/** Each way to attend whose every cost is reported: `{residency, living, paths, total}`. */
export function stickerPrices(college) {
  return residenciesAt(college).flatMap((residency) =>
    LIVING.flatMap((living) => {
      const paths = [residency.path, ...living.paths, 'costs.books'];
      const amounts = paths.map((path) => figureAt(college, path));
      if (amounts.includes(null)) return [];
      const total = amounts.reduce((sum, amount) => sum + amount);
      return [{ residency, living, paths, total }];
    })
  );
}

/** On campus where there are rooms, and else off. Undefined where a cost is missing. */
export function usualSticker(college, residencyId) {
  const paysInState = college.tuitionOut === college.tuitionIn;
  const wanted = paysInState ? 'inState' : residencyId;
  return stickerPrices(college).find(
    ({ residency, living }) =>
      residency.id === wanted && living.id !== 'withFamily'
  );
}
