import { sql } from 'kysely';
import { addIndex, belongsToUser, primary, required } from '../columns.js';

export async function up(db) {
  await db.schema
    .createTable('records')
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('ownerId', 'text', belongsToUser)
    .addColumn('visitId', 'text')
    .addColumn('authorId', 'text')
    .addColumn('seq', 'integer', required)
    // JSON, or null once deleted.
    .addColumn('content', 'text')
    // JSON: when each field was last edited.
    .addColumn('fieldTimes', 'text')
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['type', 'id', 'ownerId'])
    .execute();
  await addIndex(db, 'records', ['ownerId', 'seq']);
  // With the id, or PostgreSQL may walk a whole type in search of one record.
  await addIndex(db, 'records', ['ownerId', 'type', 'id']);
  await addIndex(db, 'records', ['visitId', 'seq']);
  // Finds what a parent wrote, and costs a student's own writes nothing.
  await db.schema
    .createIndex('recordsByParent')
    .on('records')
    .column('authorId')
    .where(sql.ref('authorId'), '!=', sql.ref('ownerId'))
    .execute();

  await db.schema
    .createTable('media')
    .addColumn('key', 'text', primary)
    // No foreign keys: a row outlives its account until the file is removed.
    .addColumn('uploaderId', 'text', required)
    .addColumn('ownerId', 'text')
    .addColumn('recordType', 'text')
    .addColumn('recordId', 'text')
    // uploaded, attached, or deleted and waiting for its file to be removed.
    .addColumn('state', 'text', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'media', ['uploaderId']);
  await addIndex(db, 'media', ['ownerId']);
}
