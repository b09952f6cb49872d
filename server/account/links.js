/** Every link that the user is part of, whatever its state. */
export const linksOf = (db, { id }) =>
  db
    .selectFrom('links')
    .select(['id', 'parentId', 'studentId', 'state', 'createdAt'])
    .where((where) => where.or({ parentId: id, studentId: id }))
    .execute();
