/** Plain `<` ordering, which is several times faster than localeCompare. */
export function ascending(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export const byCreation = (a, b) =>
  ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id);
