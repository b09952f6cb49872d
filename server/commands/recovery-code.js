import { issueRecoveryCode, requirePassword } from '../auth/credentials.js';
import { findAccount } from '../auth/users.js';
import { requireInstallation, withServices } from '../services.js';

const USAGE =
  'Usage: college-visit-tracker recovery-code <email or account id>';

export async function run(config, args) {
  if (args.length !== 1) throw new Error(USAGE);
  requireInstallation(config);
  await withServices(config, async ({ db }) => {
    const user = await findAccount(db, args[0]);
    requirePassword(user);
    const { recoveryCode } = await issueRecoveryCode(db, user);
    console.log(`The recovery code of ${user.email} is ${recoveryCode}
The one before it has stopped working. Whoever holds this one can take over the
account at “I forgot my password”, so give it only to the owner.`);
  });
}
