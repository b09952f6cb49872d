import { SOURCES } from '../sources.js';

const UNITID = /^\d{6}(\d\d)?$/;
const MOST_ROWS_ABOVE_HEADER = 10;

const cleanCell = (cell) => String(cell ?? '').trim();
const quoted = (cell) => `"${cell.slice(0, 60)}"`;

/** The columns that a header would need to be of this kind. */
export const lackingColumns = (source, header) =>
  source.signature.filter((name) => !header.includes(name));

function emptyTable(source, header) {
  const columns = [...source.columns].map(([name, parse]) => ({
    name,
    parse,
    index: header.indexOf(name),
  }));
  const repeated = columns.find(
    ({ name, index }) => index !== header.lastIndexOf(name)
  );
  if (repeated) throw new Error(`the column ${repeated.name} appears twice`);
  return {
    source,
    columns,
    absent: columns
      .filter(({ name, index }) => index < 0 && !source.optional.includes(name))
      .map(({ name }) => name),
    rows: new Map(),
  };
}

/** Values in the order of the source's columns: objects take far more memory. */
function parseRow({ source, columns }, cells) {
  return columns.map(({ name, parse, index }) => {
    const cell = cleanCell(cells[index]);
    if (source.gaps.has(cell) && !parse.readsGaps) {
      if (source.neverMissing.includes(name))
        throw new Error(`${name} is missing`);
      return null;
    }
    try {
      return parse(cell);
    } catch (error) {
      throw new Error(`${name} ${quoted(cell)} ${error.message}`);
    }
  });
}

function addRow(table, header, cells) {
  if (cells.length !== header.length) {
    const cause =
      cells.length < header.length
        ? 'the file is cut short'
        : 'a separator is out of place';
    throw new Error(
      `it has ${cells.length} of ${header.length} columns, so ${cause}`
    );
  }
  // Data tools save an id as a number, such as 100654.0.
  const cellOf = (name) =>
    cleanCell(cells[header.indexOf(name)]).replace(/\.0$/, '');
  const { source, rows } = table;
  if (!source.keeps(cellOf)) return;
  const unitId = cellOf('UNITID');
  if (source.isOfColleges && !UNITID.test(unitId))
    throw new Error(`UNITID ${quoted(unitId)} is not a college's id`);
  const id = source.idOf(cellOf);
  const row = parseRow(table, cells);
  if (!rows.has(id)) rows.set(id, source.hasManyRows ? [row] : row);
  else if (source.hasManyRows) rows.get(id).push(row);
  else
    throw new Error(
      `${source.isOfColleges ? 'UNITID' : 'the code'} ${id} appears twice`
    );
}

/**
 * Takes one file's rows and keeps the columns that we use, in a table for each
 * kind of file that the header is: IPEDS puts several kinds in one.
 */
export class TableReader {
  header = null;
  tables = [];
  rowsRead = 0;

  /** Returns false once there is no reason to read on. */
  add(cells) {
    if (cells.every((cell) => cleanCell(cell) === '')) return true;
    this.rowsRead += 1;
    if (!this.header) return this.#lookForHeader(cells);
    try {
      for (const table of this.tables) addRow(table, this.header, cells);
    } catch (error) {
      throw new Error(`row ${this.rowsRead}: ${error.message}`);
    }
    return true;
  }

  #lookForHeader(cells) {
    const names = cells.map((cell) =>
      cleanCell(cell).toUpperCase().replace(/[ -]/g, '_')
    );
    if (names[0].startsWith('<'))
      throw new Error('it is a web page, not a data file');
    if (names.join().includes('\0'))
      throw new Error('it is not UTF-8 text. Save it as CSV UTF-8');
    const kinds = SOURCES.filter(
      (source) => lackingColumns(source, names).length === 0
    );
    if (!names.includes('UNITID') && kinds.every((kind) => kind.isOfColleges))
      return this.rowsRead <= MOST_ROWS_ABOVE_HEADER;

    this.header = names;
    this.tables = kinds.map((source) => emptyTable(source, names));
    return this.tables.length > 0;
  }
}
