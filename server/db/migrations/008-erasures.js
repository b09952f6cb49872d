import { randomUUID } from 'node:crypto';
import { primary } from '../columns.js';

// A row for each deletion whose bytes may still be in the database's files.
export async function up(db) {
  await db.schema
    .createTable('erasures')
    .addColumn('id', 'text', primary)
    .execute();

  // A database that has been in use may have had deletions.
  const hasRows = (table) =>
    db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  if ((await hasRows('users')) || (await hasRows('catalogue'))) {
    await db.insertInto('erasures').values({ id: randomUUID() }).execute();
  }
}
