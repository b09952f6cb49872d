/*
 * A section is a sentence and blocks. Each `type` of block has a component in
 * components/profile/blocks. A block with nothing to show becomes a gap, and a
 * section's gaps are named together in one line.
 */
import { lacksFile } from '../../catalogue/college.js';
import { NOT_REPORTED, wholePercent } from '../../format.js';
import { describeAboutMe } from '../aboutMe.js';
import { partOf } from '../figures/index.js';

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

/** The rows of a chart of shares, from `{label, share}` and what each `means`. */
export const shareRows = (whole, parts, means) =>
  parts.map(({ label, share }) =>
    partOf(whole, {
      key: label,
      label,
      format: 'percent',
      value: share,
      meaning: `${means(label)} ${whole.meaning}`,
    })
  );

/**
 * A hundred people as dots. `groups` are `{mark, label, meaning, from}`, where `from`
 * is the figure of that share. The last has none, and takes the rest.
 */
export function hundred(title, groups) {
  const [{ from: figure }] = groups;
  const taken = [];
  let left = 100;
  const counted = groups.map(({ mark, label, meaning, from }) => {
    const count = from ? Math.min(left, wholePercent(from.value)) : left;
    const arithmetic = from
      ? `${from.label}, ${from.text}, as people in 100`
      : [100, ...taken].join(' − ');
    left -= count;
    taken.push(count);
    return {
      mark,
      label,
      count,
      figure: partOf(from ?? figure, {
        key: `${mark}Dots`,
        label: `${title}: ${label}`,
        format: 'number',
        value: count,
        meaning,
        arithmetic,
      }),
    };
  });
  return {
    type: 'dots',
    title,
    figure,
    groups: counted.filter(({ count }) => count > 0),
  };
}

export const note = (text) => ({ type: 'note', text });

/** A second opening sentence, for the rest of a tab. */
export const passage = ({ lead, detail }) =>
  lead ? { type: 'passage', text: lead, caption: detail } : null;

/** Says so where the catalogue was imported without a `kind` of file. */
export const missingFile = (meta, kind, what) =>
  lacksFile(meta, kind) &&
  note(`This catalog was loaded without ${what}, for any college.`);

/** An invitation to fill in one `part` of About me. */
export const ask = (part, text) => ({ type: 'ask', part, text });

/** What was told in those `fields`, to be changed from where it is used. */
export function told(part, fields) {
  const text = describeAboutMe(fields);
  return text ? { ...ask(part, text), isTold: true } : null;
}

/** Answers to one `part` of About me, on their own tab. */
export const answers = (title, part, given) => ({
  type: 'answers',
  title,
  part,
  answers: given,
});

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
