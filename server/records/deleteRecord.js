import { photoKeyOf } from '../../core/records.js';
import { refundIfEmpty } from '../limits/charges.js';
import { releaseMedia } from '../media/attachments.js';
import { findRows } from './read.js';

/** Erases a record of any type, with its parts and all of their photos. */
export async function deleteRecord(account, row) {
  const isVisit = row.type === 'visit';
  const parts = isVisit ? await findRows(account.db, { visitId: row.id }) : [];
  if (isVisit) await refundIfEmpty(account, row, parts);
  const rows = [...parts, row];
  await releaseMedia(account, rows.map(photoKeyOf));
  for (const each of rows) await account.erase(each);
}
