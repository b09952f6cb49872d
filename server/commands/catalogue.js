import { importCatalogue } from '../catalogue/load.js';
import { connect } from '../db/connect.js';

const ALLOW_LOSS = '--allow-loss';

export async function run(config, args) {
  const [action, folder, ...rest] = args.filter((arg) => arg !== ALLOW_LOSS);
  if (action !== 'import' || folder?.startsWith('--') || rest.length > 0) {
    throw new Error(
      `Usage: college-visit-tracker catalogue import [folder] [${ALLOW_LOSS}]`
    );
  }
  const db = await connect(config);
  try {
    const allowLoss = args.includes(ALLOW_LOSS);
    await importCatalogue(db, config, { folder, allowLoss });
  } finally {
    await db.destroy();
  }
}
