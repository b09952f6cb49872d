import { branches, SOURCES } from '../sources.js';

const UNITID = /^\d{6}(\d\d)?$/;

const cleanCell = (cell) => String(cell ?? '').trim();

function columnsOf(source, header) {
  return [...source.columns]
    .map(([name, parse]) => ({ name, parse, index: header.indexOf(name) }))
    .filter(({ index }) => index >= 0);
}

function parseRow({ source, columns }, cells) {
  return Object.fromEntries(
    columns.map(({ name, parse, index }) => {
      const cell = cleanCell(cells[index]);
      try {
        return [name, source.gaps.has(cell) ? null : parse(cell)];
      } catch (error) {
        throw new Error(`${name} "${cell.slice(0, 60)}" ${error.message}`);
      }
    })
  );
}

function addRow(table, header, cells) {
  const cellOf = (name) => cleanCell(cells[header.indexOf(name)]);
  const unitId = cellOf('UNITID');
  if (!UNITID.test(unitId)) {
    throw new Error(`UNITID "${unitId.slice(0, 60)}" is not a college's id`);
  }
  // Scorecard's id for a branch is its parent's, then the campus's number.
  const id =
    table.source === branches
      ? unitId + cellOf('CAMPUSID').padStart(2, '0')
      : unitId;
  if (table.rows.has(id)) throw new Error(`UNITID ${id} appears twice`);
  table.rows.set(id, parseRow(table, cells));
}

/**
 * Takes one file's rows, header first, and keeps the columns that we use. Its
 * `tables` has one for each kind of file that the header is: IPEDS puts several
 * in one. `add` returns false once there is no reason to read on.
 */
export function createTableReader() {
  let rowNumber = 0;
  const reader = {
    header: null,
    hasRows: false,
    tables: [],
    add(cells) {
      rowNumber += 1;
      if (cells.every((cell) => cleanCell(cell) === '')) return true;
      if (!reader.header) {
        readHeader(cells);
        return true;
      }
      reader.hasRows = true;
      if (reader.tables.length === 0) return false;
      try {
        checkWidth(cells.length, reader.header.length);
        for (const table of reader.tables) addRow(table, reader.header, cells);
      } catch (error) {
        throw new Error(`row ${rowNumber}: ${error.message}`);
      }
      return true;
    },
  };

  function readHeader(cells) {
    const header = cells.map((cell) => cleanCell(cell).toUpperCase());
    reader.header = header;
    reader.tables = SOURCES.filter(
      (source) => lackingColumns(source, header).length === 0
    ).map((source) => ({
      source,
      columns: columnsOf(source, header),
      rows: new Map(),
    }));
  }

  return reader;
}

function checkWidth(found, expected) {
  if (found === expected) return;
  const cause =
    found < expected ? 'the file is cut short' : 'a separator is out of place';
  throw new Error(`it has ${found} of ${expected} columns, so ${cause}`);
}

/** The columns that a header would need to be of this kind. */
export const lackingColumns = (source, header) =>
  ['UNITID', ...source.signature].filter((name) => !header.includes(name));
