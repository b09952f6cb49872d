import { usualBenchmark } from '../benchmarks.js';
import { FIGURE_GROUPS, readFigure } from '../figures/index.js';
import { academics } from './academics.js';
import { admissions } from './admissions.js';
import { aid } from './aid.js';
import { athletics } from './athletics.js';
import { links, mainCampusLink, webLink } from './blocks.js';
import { campus } from './campus.js';
import { costs } from './costs.js';
import { housing } from './housing.js';
import { netPrice } from './netPrice.js';
import { outcomes } from './outcomes.js';
import { overview } from './overview.js';
import { students } from './students.js';

// Wrapped, so that a tab's code is first run when that tab is.
const BUILDERS = {
  overview: (context) => overview(context),
  admissions: (context) => admissions(context),
  costs: (context) => costs(context),
  housing: (context) => housing(context),
  netPrice: (context) => netPrice(context),
  aid: (context) => aid(context),
  outcomes: (context) => outcomes(context),
  students: (context) => students(context),
  athletics: (context) => athletics(context),
  academics: (context) => academics(context),
  campus: (context) => campus(context),
};

const draft = (id, college, meta, aboutMe, benchmark) =>
  BUILDERS[id]({
    college,
    meta,
    aboutMe,
    read: (figureId) => readFigure(figureId, college, meta, benchmark),
    readFrom: (other, figureId) => readFigure(figureId, other, meta, benchmark),
  });

export const SECTIONS = [
  { id: 'overview', label: 'Overview' },
  ...FIGURE_GROUPS.map(({ id, label }) => ({ id, label })),
];

/** Every figure that a block shows. */
export const figuresOf = ({
  figure,
  figures = [],
  extras = [],
  prices = [],
  groups = [],
  lines = [],
}) => [
  ...(figure ? [figure] : []),
  ...figures,
  ...extras,
  ...prices.flatMap(({ parts, total }) => [...parts, total]),
  ...groups.flatMap((group) => group.figure ?? []),
  ...lines.flatMap(({ points }) => points),
];

function sourcesOf(figures) {
  const years = new Map();
  for (const { value, source, year } of figures) {
    if (value !== null && source)
      years.set(source, [...(years.get(source) ?? []), year]);
  }
  // Where years differ, each figure's explanation gives its own.
  return [...years].map(([source, [year, ...others]]) =>
    year && others.every((other) => other === year)
      ? `${source}, ${year}`
      : source
  );
}

// The files count these for undergraduates alone.
const OF_UNDERGRADUATES = [
  'admissions',
  'costs',
  'netPrice',
  'aid',
  'outcomes',
  'academics',
];

function nothingInWords({ level, size, campus }, id, what) {
  if (campus.mainCampusId) return `This branch reports no ${what} of its own.`;
  // A few graduate schools enroll some undergraduates too.
  return level === 'graduate' && !size && OF_UNDERGRADUATES.includes(id)
    ? `This is a graduate school, so it has no undergraduate ${what}.`
    : `This college reports no ${what}.`;
}

/**
 * One tab of a whole College: `{lead, detail, blocks, unreported, similar,
 * sources}`. `lead` is its opening sentence, and blocks.js describes the blocks.
 */
export function buildSection(
  id,
  college,
  meta,
  aboutMe,
  benchmark = usualBenchmark(college, meta)
) {
  const built = draft(id, college, meta, aboutMe, benchmark);
  const all = built.blocks.flat(2).filter(Boolean);
  const blocks = all.filter(({ type }) => type !== 'gap');
  const figures = blocks.flatMap(figuresOf);
  const credited = blocks.flatMap(({ credits = [] }) => credits);

  const isBare = figures.length === 0 && id !== 'campus';
  const pointsOnward =
    !built.lead || isBare || id === 'overview' || id === 'campus';
  const onward = links(
    pointsOnward ? mainCampusLink(college) : {},
    isBare && blocks.every(({ type }) => type === 'answers' || type === 'note')
      ? webLink('The college’s website', college.website)
      : {}
  );

  return {
    lead: built.lead || nothingInWords(college, id, built.nothing),
    detail: (built.lead && built.detail) || null,
    blocks: onward ? [...blocks, onward] : blocks,
    // A section with nothing has said so already.
    unreported:
      isBare && !built.lead ? [] : all.flatMap(({ labels = [] }) => labels),
    similar: figures.some(({ median }) => median) ? benchmark.note : null,
    sources: sourcesOf([...figures, ...credited]),
  };
}

/** `{id, label, lead}` for each tab after Overview that has something to say. */
export const digestOf = (college, meta, aboutMe) =>
  FIGURE_GROUPS.flatMap(({ id, label }) => {
    const { lead } = draft(id, college, meta, aboutMe);
    return lead ? [{ id, label, lead }] : [];
  }).filter(
    ({ lead }, index, all) =>
      all.findIndex((entry) => entry.lead === lead) === index
  );
