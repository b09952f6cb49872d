// Column rules that the migrations share. Times are ISO text and flags are 0 or
// 1, because both databases hand those back unchanged.

export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const counter = (column) => column.notNull().defaultTo(0);

/** A user's id, on a row that goes when the user does. */
export const belongsToUser = (column) =>
  column.notNull().references('users.id').onDelete('cascade');

export const addIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
