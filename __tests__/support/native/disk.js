import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The stand-in phone's storage. A test may point `root` elsewhere. */
export const disk = {
  root: mkdtempSync(join(tmpdir(), 'visit-tracker-phone-')),
};
