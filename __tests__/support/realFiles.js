// The real federal files, read without the importer.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

export const REAL_FOLDER = process.env.CATALOGUE_DIR ?? '../shared/catalogue';

export function realText(name) {
  const bytes = readFileSync(join(REAL_FOLDER, name));
  return String(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

export const realRows = (name) =>
  Papa.parse(realText(name), { header: true, skipEmptyLines: true }).data;
