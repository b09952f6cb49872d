import { addIndex, belongsToUser, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', belongsToUser)
    .addPrimaryKeyConstraint('identitiesKey', ['provider', 'subject'])
    .execute();
  await addIndex(db, 'identities', ['userId']);

  await db.schema
    .createTable('spentNonces')
    .addColumn('nonceHash', 'text', primary)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
