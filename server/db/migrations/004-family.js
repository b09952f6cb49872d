import {
  addIndex,
  belongsToUser,
  counter,
  primary,
  required,
} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('invites')
    .addColumn('code', 'text', primary)
    .addColumn('studentId', 'text', belongsToUser)
    .addColumn('expiresAt', 'text', required)
    .addColumn('used', 'integer', counter)
    .execute();
  await addIndex(db, 'invites', ['studentId']);

  await db.schema
    .createTable('throttles')
    .addColumn('keyHash', 'text', primary)
    .addColumn('attempts', 'integer', counter)
    .addColumn('resetAt', 'text', required)
    .execute();
  await addIndex(db, 'throttles', ['resetAt']);
}
