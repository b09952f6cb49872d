import { counter, primary } from '../columns.js';

export async function up(db) {
  await db.schema.alterTable('sessions').addColumn('usedAt', 'text').execute();
  // Their last use is unknown, so their 180 days start here.
  await db
    .updateTable('sessions')
    .set({ usedAt: new Date().toISOString() })
    .execute();

  for (const name of ['clientId', 'refreshToken']) {
    await db.schema.alterTable('identities').addColumn(name, 'text').execute();
  }

  await db.schema
    .createTable('deletedAccounts')
    .addColumn('idHash', 'text', primary)
    .addColumn('appleGrantRemains', 'integer', counter)
    .execute();
}
