import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { DecodeStream } from 'encoding-sniffer';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';

// A workbook is read whole. EADA's largest, by sport, is under 10 MB.
const LARGEST_WORKBOOK_BYTES = 15e6;

const isWorkbook = ({ name }) => /\.xlsx$/i.test(name);

export const isTooLarge = (content) =>
  isWorkbook(content) && content.size > LARGEST_WORKBOOK_BYTES;

/** Calls `onRow` with each row's cells, until it returns false. */
export async function readRows(content, onRow) {
  if (!isWorkbook(content)) return readCsv(content, onRow);
  const rows = await readSheet(await buffer(content.open())).catch((cause) => {
    throw new Error('it is cut short, or is not an Excel workbook', { cause });
  });
  rows.every(onRow);
}

async function* textOf(bytes) {
  // UTF-8, unless a byte order mark says UTF-16.
  const decoder = new DecodeStream({ userEncoding: 'utf-8' });
  for await (const text of pipeline(bytes, decoder, () => {})) {
    yield text.replace(/\r\n?/g, '\n');
  }
}

function readCsv(content, onRow) {
  const text = Readable.from(textOf(content.open()));
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimitersToGuess: [',', ';', '\t', '|'],
      newline: '\n',
      skipEmptyLines: true,
      step({ data, errors }, parser) {
        if (errors.some(({ code }) => code === 'MissingQuotes')) {
          throw new Error('it ends inside quotes, so it is cut short');
        }
        if (!onRow(data)) parser.abort();
      },
      complete: resolve,
      error: reject,
    });
  }).finally(() => text.on('error', () => {}).destroy());
}
