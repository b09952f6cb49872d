// Node's own loader and globals. Jest has replaced both with a phone's.
import { runInThisContext } from 'node:vm';

export const nodeGlobals = runInThisContext('globalThis');

/** Takes a package, or a path from this folder. */
export const loadInNode = process
  .getBuiltinModule('node:module')
  .createRequire(__filename);
