import { photoKeyOf, textFieldsOf } from '../../core/records.js';
import { marksOfWords } from '../../core/textVersions.js';
import { releaseCategory } from '../categories/references.js';
import { notPossible } from '../errors.js';
import { refundIfEmpty } from '../limits/charges.js';
import { releaseMedia } from '../media/attachments.js';
import { findRows } from './read.js';

function requireWordsSeen(rows, seen) {
  const marks = rows
    .filter(({ type, record }) => record && textFieldsOf(type).length > 0)
    .flatMap(({ id, record }) => marksOfWords(id, record));
  if (marks.every((mark) => seen.has(mark))) return;
  throw notPossible(
    'It was kept, because something was written in it on another device. Have a look, then delete it again or discard this.',
    'unseen_words'
  );
}

/**
 * Erases a record of any type, with its parts and all of their photos. A device
 * says what it had `seen`, so that it cannot delete words that it never showed.
 */
export async function deleteRecord(account, row, seen) {
  const isVisit = row.type === 'visit';
  const parts = isVisit ? await findRows(account.db, { visitId: row.id }) : [];
  const rows = [...parts, row];
  if (seen) requireWordsSeen(rows, new Set(seen));
  if (isVisit) await refundIfEmpty(account, row, parts);
  if (row.type === 'category') await releaseCategory(account, row.id);
  await releaseMedia(account, rows.map(photoKeyOf));
  for (const each of rows) await account.erase(each);
}
