import { countOf } from '../../core/words.js';
import { restore } from '../backup/restore.js';
import { withServices } from '../services.js';

export async function run(config, [folder]) {
  if (!folder) throw new Error('Name the folder of the backup to restore.');
  const { accounts, photos, lost } = await withServices(config, (services) =>
    restore(services, folder)
  );
  console.log(
    `Restored ${countOf(accounts, 'account')} and ${countOf(photos, 'photo')}.`
  );
  if (lost > 0) console.log(`The backup lacked ${countOf(lost, 'photo')}.`);
  console.log(
    'Everyone must sign in again, and students must approve their parents again.'
  );
}
