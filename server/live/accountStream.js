import { isActiveLink } from '../../core/family.js';
import { describeUser } from '../auth/users.js';
import { listLinksWithLiveVisits } from '../family/liveVisits.js';

/**
 * Says when there is something to pull, and nothing of what: `accountIds` are
 * the caller or their students. `links` is true if the caller's links have
 * changed, and `account` if what GET /me says of them has.
 */
export async function openAccountStream(db, connection) {
  const { user, send, watch, requireSession } = connection;

  async function look() {
    const caller = await requireSession();
    // A parent's only record is their About me, which GET /me gives.
    const ownChanges = caller.role === 'parent' && caller.seq;
    const account = JSON.stringify([describeUser(caller), ownChanges]);
    const links = await listLinksWithLiveVisits(db, user);
    const students = links.filter(isActiveLink).map((link) => link.studentId);
    const visible = [user.id, ...students];
    watch(visible);
    return { visible, account, links: JSON.stringify(links) };
  }

  watch([user.id]);
  let seen = await look();

  return async function refresh(accountIds) {
    const before = seen;
    seen = await look();
    send({
      type: 'changed',
      accountIds: accountIds.filter((id) => seen.visible.includes(id)),
      links: seen.links !== before.links,
      account: seen.account !== before.account,
    });
  };
}
