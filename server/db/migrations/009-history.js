import { belongsToUser, required } from '../columns.js';

const SHOWN_BY_0_1_0 = ['listEntry', 'weight', 'visit', 'entry', 'rating'];

const addText = (db, table, column) =>
  db.schema.alterTable(table).addColumn(column, 'text').execute();

export async function up(db) {
  // The parents who may hold a copy: "*" for all of them, one's id, or null.
  await addText(db, 'records', 'everShownTo');
  await db
    .updateTable('records')
    .set({ everShownTo: '*' })
    .where('type', 'in', SHOWN_BY_0_1_0)
    .execute();
  await db
    .updateTable('records')
    .set((row) => ({ everShownTo: row.ref('authorId') }))
    .where('type', '=', 'recommendation')
    .execute();

  // Random, and new with each seq, so that a cursor names one history only.
  await addText(db, 'records', 'mark');
  // The marks of changes that a later change to the same record has replaced.
  await db.schema
    .createTable('pastMarks')
    .addColumn('ownerId', 'text', belongsToUser)
    .addColumn('seq', 'integer', required)
    .addColumn('mark', 'text', required)
    .addPrimaryKeyConstraint('pastMarksKey', ['ownerId', 'seq'])
    .execute();
  await addText(db, 'users', 'rolledBackAt');
}
