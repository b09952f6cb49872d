/** A fault in the catalogue's files, with a message fit for the operator. */
export class CatalogueError extends Error {
  /** `file` is the name of the one at fault, where that is certain. */
  constructor(message, { file, ...options } = {}) {
    super(message, options);
    this.file = file;
  }
}
