/*
 * A section is a sentence and blocks. Each `type` of block has a component in
 * components/profile/blocks. A block with nothing to show becomes a gap, and a
 * section's gaps are named together in one line.
 */
import { NOT_REPORTED, wholePercent } from '../../format.js';

export const isReported = (figure) => figure.value !== null;

export const gap = (...labels) => ({ type: 'gap', labels });

const ofFigures = (type) => (title, figures, more) => {
  const given = figures.filter(Boolean);
  if (given.length === 0) return null;
  return given.some(isReported)
    ? { type, title, figures: given, ...more }
    : gap(
        ...given
          .filter(({ text }) => text === NOT_REPORTED)
          .map(({ label }) => label)
      );
};

/** Large figures, each with a bar against the median of similar colleges. */
export const meters = ofFigures('meters');
/** Figures as bars on one scale. */
export const bars = ofFigures('bars');
/** Shares as rings, two to a row. Those not reported are left to the gaps. */
export const rings = (title, figures) => [
  ofFigures('rings')(title, figures.filter(isReported)),
  gap(
    ...figures.filter((figure) => !isReported(figure)).map(({ label }) => label)
  ),
];
/** Figures side by side. */
export const tiles = ofFigures('tiles');
/** Two figures that make a whole. */
export const split = ofFigures('split');
/** Figures that are words. */
export const facts = ofFigures('facts');
/** Figures that are yes or no. */
export const checks = ofFigures('checks');
/** Middle-50% score ranges. */
export const ranges = ofFigures('ranges');

/** A block that draws one figure with many parts, from `describe(value)`. */
export const breakdown = (type, figure, describe) =>
  isReported(figure)
    ? { type, title: figure.label, figure, ...describe(figure.value) }
    : gap(figure.label);

/** A hundred people as dots. `groups` are `{mark, share, label}`; the last takes the rest. */
export function hundred(title, figure, groups) {
  let left = 100;
  const counted = groups.map(({ share, ...group }) => {
    const count =
      share === undefined ? left : Math.min(left, wholePercent(share));
    left -= count;
    return { ...group, count };
  });
  return {
    type: 'dots',
    title,
    figure,
    groups: counted.filter(({ count }) => count > 0),
  };
}

export const note = (text) => ({ type: 'note', text });

/** An invitation to fill in About me. */
export const ask = (text) => ({ type: 'ask', text });

/** Each is `{label, icon, url}` or `{label, icon, collegeId}`. Those that lead nowhere are dropped. */
export function links(...all) {
  const items = all.filter(({ url, collegeId }) => url || collegeId);
  return items.length > 0 ? { type: 'links', items } : null;
}

export const webLink = (label, url) => ({ label, url, icon: 'language' });

export const mainCampusLink = ({ campus }) => ({
  label: 'See the main campus',
  icon: 'account-balance',
  collegeId: campus.mainCampusId,
});
