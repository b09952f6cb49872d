import { buildCatalogue } from '../../server/catalogue/build.js';
import { REAL_FOLDER } from '../support/realFiles.js';

export const catalogue = await buildCatalogue(REAL_FOLDER);
export const { meta, colleges } = catalogue;
