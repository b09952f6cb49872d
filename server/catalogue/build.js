import { isFourYear } from '../../core/catalogue/college.js';
import { assembleCatalogue } from './assemble.js';
import { checkCompleteness } from './completeness.js';
import { isListedAsActive } from './figures/college.js';
import { readTables } from './files/read.js';
import { SOURCES } from './sources.js';

// Figures that are nothing but a filter, which can't tell "none" from "not reported".
const FLAGS = { hbcu: 'HBCU', hsi: 'HSI', womens: 'WOMENONLY' };

function emptyColumns({ source, columns, rows }) {
  const all = [...rows.values()].flat(source.hasManyRows ? 1 : 0);
  return columns
    .filter(({ name, index }) => index >= 0 && !source.optional.includes(name))
    .filter((column) => {
      const position = columns.indexOf(column);
      return all.every((row) => row[position] === null);
    })
    .map(({ name }) => name);
}

function describeGaps(tables) {
  return SOURCES.flatMap(({ id, title, without }) => {
    const table = tables[id];
    if (!table) return `Found no ${title} file: ${without}.`;
    const empty = emptyColumns(table);
    return [
      table.absent.length > 0 &&
        `${table.name} lacks ${table.absent.join(', ')}.`,
      empty.length > 0 && `${table.name} has no value in ${empty.join(', ')}.`,
    ].filter(Boolean);
  });
}

function describeEmptyFilters(colleges) {
  const fourYear = colleges.filter(isFourYear);
  return Object.entries(FLAGS)
    .filter(([field]) => fourYear.every((college) => college[field] === null))
    .map(
      ([, column]) =>
        `No four-year college reports ${column}, so its filter shows them as not reported.`
    );
}

function describeRelease({ isKnown, label }, file) {
  if (isKnown) return [];
  return label
    ? [
        `${file} is a release whose years are not in server/catalogue/releases.js. Its figures show "${label}" in place of a year.`,
      ]
    : [
        `${file} has no release date in its name, so its figures show no year. Import the zip as it was published.`,
      ];
}

const listedAsActiveIn = ({ directory: table }) =>
  new Set(
    [...(table?.rows ?? [])]
      .filter(([, directory]) => isListedAsActive({ directory }))
      .map(([id]) => id)
  );

/**
 * Reads the federal files in a folder, or the one file named, into `{meta, colleges,
 * notes, scorecardFile, missing, listedAsActive}`. `missing` is the kinds of file
 * that weren't there. Throws a CatalogueError for a bad file.
 */
export async function buildCatalogue(location) {
  const { tables, notes } = await readTables(location);
  checkCompleteness(tables);
  const gaps = describeGaps(tables);
  const listedAsActive = listedAsActiveIn(tables);
  const { meta, colleges, release } = assembleCatalogue(tables);
  const scorecardFile = tables.scorecard.name;
  return {
    meta,
    colleges,
    notes: [
      ...notes,
      ...gaps,
      ...describeEmptyFilters(colleges),
      ...describeRelease(release, scorecardFile),
    ],
    scorecardFile,
    missing: SOURCES.map(({ id }) => id).filter((id) => !tables[id]),
    listedAsActive,
  };
}
