import {
  addIndex,
  belongsToUser,
  counter,
  primary,
  required,
} from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('recoveryHash', 'text')
    .addColumn('role', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('premium', 'integer', counter)
    .addColumn('premiumUntil', 'text')
    .addColumn('seq', 'integer', counter)
    .addColumn('syncEpoch', 'text', required)
    .addColumn('restoredAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', belongsToUser)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('links')
    .addColumn('id', 'text', primary)
    .addColumn('parentId', 'text', belongsToUser)
    .addColumn('studentId', 'text', belongsToUser)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'links', ['parentId', 'studentId']);
  await addIndex(db, 'links', ['studentId']);
}
