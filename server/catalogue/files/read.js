import { isDeepStrictEqual } from 'node:util';
import { CatalogueError } from '../CatalogueError.js';
import { scorecard, SOURCES } from '../sources.js';
import { contentsOf, findFiles } from './find.js';
import { isPublishedName, stampInName, yearInName } from './names.js';
import { isTooLarge, readRows } from './rows.js';
import { lackingColumns, TableReader } from './table.js';

const SYSTEM_CAUSES = {
  ENOENT: 'there is no such file or folder',
  EACCES: 'there is no permission to read it',
  Z_BUF_ERROR: 'it is cut short',
  Z_DATA_ERROR: 'it is damaged, or is not compressed as its name says',
};

async function naming(name, work) {
  try {
    return await work();
  } catch (cause) {
    if (cause instanceof CatalogueError) throw cause;
    throw new CatalogueError(
      `${name}: ${SYSTEM_CAUSES[cause.code] ?? cause.message}.`,
      { cause, file: name }
    );
  }
}

/** What a header lacks to be of the kind of file that it nearly is, if there is one. */
function nearMiss(header) {
  const nearest = SOURCES.map((source) => ({
    source,
    lacking: lackingColumns(source, header ?? []),
  })).find(
    ({ source, lacking }) => lacking.length <= source.signature.length / 2
  );
  return (
    nearest &&
    `it lacks ${nearest.lacking.join(' and ')}, which the ${nearest.source.title} file has`
  );
}

const whyUnrelated = (header) =>
  header
    ? 'it has none of the columns that the catalogue uses'
    : 'it has no UNITID column';

async function readContent(content, { notes, unrelated }) {
  const { name, modified } = content;
  if (isTooLarge(content)) {
    notes.push(`Skipped ${name}: a workbook this large must be saved as CSV.`);
    return [];
  }
  const reader = new TableReader();
  // Excel's "Unicode Text" is a .txt, but so is a read-me.
  const isProse = () =>
    /\.txt$/i.test(name) && !reader.header && !isPublishedName(name);
  await readRows(content, (cells) => reader.add(cells)).catch((error) => {
    if (!isProse()) throw error;
  });
  const { header, tables, rowsRead } = reader;

  if (rowsRead === 0 && !isProse()) throw new Error('it is empty');
  if (tables[0]?.rows.size === 0)
    throw new Error('it has no rows, so it is cut short');
  if (tables.length === 0) {
    const lacks = nearMiss(header);
    const why = lacks ?? whyUnrelated(header);
    if (isPublishedName(name)) throw new Error(why);
    (lacks ? notes : unrelated).push(`Skipped ${name}: ${why}.`);
  }
  const year = yearInName(name);
  return tables.map((table) => ({ ...table, name, year, modified }));
}

// UNITIDs are given out in order, so a later file reaches a higher one.
const latestId = ({ rows }) =>
  Math.max(...[...rows.keys()].map((id) => Number(id.slice(0, 6))));
const isRevised = ({ name }) => /_rv\.\w+$/i.test(name);

// NaN, which decides nothing, where a name has no stamp.
const released = ({ name }) => stampInName(name)?.date ?? NaN;

function isNewer(a, b) {
  const order =
    released(a) - released(b) ||
    (a.year && b.year && a.year - b.year) ||
    isRevised(a) - isRevised(b) ||
    latestId(a) - latestId(b) ||
    a.modified - b.modified;
  return order > 0;
}

function keepNewer(tables, table, notes) {
  const { id, title } = table.source;
  const rival = tables[id];
  if (!rival || isNewer(table, rival)) tables[id] = table;
  if (rival && !isDeepStrictEqual(rival.rows, table.rows)) {
    const older = tables[id] === table ? rival : table;
    notes.push(
      `Took ${tables[id].name} over ${older.name}, as the newer ${title} file.`
    );
  }
}

/** The newest table of each kind at `location`, and notes for the operator. */
export async function readTables(location) {
  const tables = {};
  const notes = [];
  const unrelated = [];
  for (const file of await naming(location, () => findFiles(location))) {
    await naming(file.name, async () => {
      for await (const content of contentsOf(file)) {
        const found = await naming(content.name, () =>
          readContent(content, { notes, unrelated })
        );
        for (const table of found) keepNewer(tables, table, notes);
      }
    });
  }
  // Only then may one of them have been meant for us.
  if (SOURCES.some(({ id }) => !tables[id])) notes.push(...unrelated);
  if (!tables.scorecard) {
    throw new CatalogueError(
      [
        `${location}: found no ${scorecard.title} institution file.`,
        ...notes,
      ].join('\n')
    );
  }
  return { tables, notes };
}
