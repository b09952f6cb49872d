import { calendarDate } from '../../core/schemas/fields.js';
import { describeUser, findAccount } from '../auth/users.js';
import { setPremium } from '../billing/premium.js';
import { requireInstallation, withServices } from '../services.js';

const USAGE = `Usage: college-visit-tracker premium grant <email or account id> [last day]
       college-visit-tracker premium revoke <email or account id>
       college-visit-tracker premium show <email or account id>`;

const MOST_ARGUMENTS = { grant: 3, revoke: 2, show: 2 };

function endOf(lastDay) {
  const { error } = calendarDate.safeParse(lastDay);
  if (error) throw new Error(error.issues[0].message);
  const end = `${lastDay}T23:59:59.999Z`;
  if (Date.parse(end) < Date.now()) throw new Error(`${lastDay} has passed.`);
  return end;
}

function standing({ email, id, premium, premiumUntil }) {
  if (!premium) return `${email ?? id} is on the free plan.`;
  const end = premiumUntil ? `until ${premiumUntil}` : 'with no end date';
  return `${email ?? id} has Premium ${end}.`;
}

export async function run(config, args) {
  const [action, name, lastDay] = args;
  if (!name || !(args.length <= MOST_ARGUMENTS[action])) throw new Error(USAGE);
  const until = lastDay ? endOf(lastDay) : null;

  requireInstallation(config);
  await withServices(config, async (services) => {
    let user = await findAccount(services.db, name);
    if (action !== 'show') {
      user = await setPremium(services, user.id, action === 'grant', until);
    }
    console.log(standing(describeUser(user)));
  });
}
