import { countOf } from '../../core/words.js';
import { backUp } from '../backup/backUp.js';
import { requireInstallation, withServices } from '../services.js';

export async function run(config, [folder]) {
  if (!folder) throw new Error('Name a new folder to back up into.');
  requireInstallation(config);
  const { accounts, photos, lost } = await withServices(config, (services) =>
    backUp(services, folder)
  );
  console.log(
    `Backed up ${countOf(accounts, 'account')} and ${countOf(photos, 'photo')} to ${folder}.`
  );
  if (lost > 0) {
    throw new Error(
      `The backup lacks ${countOf(lost, 'photo')} that could not be found. Check that DATA_DIR and S3_BUCKET_URL are the same as the server’s.`
    );
  }
}
