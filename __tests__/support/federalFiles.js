import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { sampleFiles, toGrid } from '../../server/catalogue/sample/index.js';

export const toCsv = (rows, options) =>
  `${Papa.unparse(toGrid(rows), { newline: '\n', ...options })}\n`;

export const toZip = (members) =>
  zipSync(
    Object.fromEntries(
      Object.entries(members).map(([name, content]) => [
        name,
        typeof content === 'string' ? strToU8(content) : content,
      ])
    )
  );

export function toWorkbook(rows) {
  const cell = (value, column, row) =>
    `<c r="${String.fromCharCode(65 + column)}${row + 1}" t="${typeof value === 'number' ? 'n' : 'str'}"><v>${value}</v></c>`;
  const sheet = toGrid(rows).map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((value, column) => cell(value, column, row)).join('')}</row>`
  );
  const relationships =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return toZip({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets><sheet name="a" sheetId="1" r:id="r1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${sheet.join('')}</sheetData></worksheet>`,
  });
}

/** The sample's rows in one file, with some of the first college's cells changed. */
export function rowsWith(name, cells) {
  const [first, ...rest] = sampleFiles()[name];
  return [{ ...first, ...cells }, ...rest];
}

export async function scratchFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'catalogue-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/**
 * A folder of the sample's files, in which the first college has the id 900001.
 * Each of `changes` is a file's rows, its content, or null to leave it out.
 */
export async function federalFolder(t, changes = {}) {
  const folder = await scratchFolder(t);
  for (const [name, content] of Object.entries({
    ...sampleFiles(),
    ...changes,
  })) {
    if (content === null) continue;
    const path = join(folder, name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, Array.isArray(content) ? toCsv(content) : content);
  }
  return folder;
}
