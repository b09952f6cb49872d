const addText = (db, table, column) =>
  db.schema.alterTable(table).addColumn(column, 'text').execute();

export async function up(db) {
  // When access was last taken away: from a parent, and from other sign-ins.
  await addText(db, 'users', 'linkEndedAt');
  await addText(db, 'users', 'signInsEndedAt');
  // The ids of the text edits that a deletion took, as a JSON list.
  await addText(db, 'records', 'erasedEdits');
}
