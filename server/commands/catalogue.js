import { importCatalogue } from '../catalogue/load.js';
import { connect } from '../db/connect.js';

export async function run(config, [action, folder, ...rest]) {
  if (action !== 'import' || rest.length > 0) {
    throw new Error('Usage: college-visit-tracker catalogue import [folder]');
  }
  const db = await connect(config);
  try {
    await importCatalogue(db, config, { folder });
  } finally {
    await db.destroy();
  }
}
