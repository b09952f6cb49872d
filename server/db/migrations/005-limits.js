import { belongsToUser, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('usage')
    .addColumn('userId', 'text', (column) => belongsToUser(column).primaryKey())
    // JSON: the ledger of core/limits.js.
    .addColumn('ledger', 'text', required)
    .execute();
}
