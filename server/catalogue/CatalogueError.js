/** A fault in the catalogue's files, with a message fit for the operator. */
export class CatalogueError extends Error {}
