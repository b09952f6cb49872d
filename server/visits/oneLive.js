import { byStart } from '../../core/visits/states.js';
import { findRows } from '../records/read.js';

/** Two offline devices can each start a visit: the earlier ends where the later began. */
export async function keepOneLive(account) {
  const visits = await findRows(account.db, {
    ownerId: account.owner.id,
    type: 'visit',
  });
  const live = visits
    .filter(({ record }) => record.state === 'live')
    .sort((a, b) => byStart(a.record, b.record));
  for (const [index, later] of live.slice(1).entries()) {
    const endedAt = later.record.startedAt;
    await account.overrule(live[index], { state: 'completed', endedAt });
  }
}
