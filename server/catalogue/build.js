import { assembleCatalogue } from './assemble.js';
import { checkCompleteness } from './completeness.js';
import { readTables } from './files/read.js';
import { SOURCES } from './sources.js';

function describeGaps(tables) {
  return SOURCES.flatMap(({ id, title }) => {
    const table = tables[id];
    if (!table)
      return `Found no ${title} file: what only it has will read "Not reported".`;
    return table.absent.length > 0
      ? `${table.name} lacks ${table.absent.join(', ')}.`
      : [];
  });
}

/**
 * Reads the federal files in a folder, or the one file named, into
 * `{meta, colleges, notes, scorecardFile}`. Throws a CatalogueError for a bad file.
 */
export async function buildCatalogue(location) {
  const { tables, notes } = await readTables(location);
  checkCompleteness(tables);
  return {
    ...assembleCatalogue(tables),
    notes: [...notes, ...describeGaps(tables)],
    scorecardFile: tables.scorecard.name,
  };
}
