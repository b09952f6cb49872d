import { primary, required } from '../columns.js';

// One row, so that an import replaces the whole catalogue or none of it.
export async function up(db) {
  await db.schema
    .createTable('catalogue')
    .addColumn('id', 'integer', primary)
    .addColumn('version', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('summaries', 'bytea', required)
    .addColumn('details', 'bytea', required)
    .execute();
}
