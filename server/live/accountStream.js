import { isActiveLink } from '../../core/family.js';
import { listLinks } from '../family/links.js';

/**
 * Says when there is something to pull, and nothing of what: `accountIds` are
 * the caller or their students, and `links` is true if those have changed.
 */
export async function openAccountStream(db, connection) {
  const { user, send, watch, requireSession } = connection;

  async function look() {
    await requireSession();
    const links = await listLinks(db, user);
    const students = links.filter(isActiveLink).map((link) => link.studentId);
    const visible = [user.id, ...students];
    watch(visible);
    return { visible, links: JSON.stringify(links) };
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
    });
  };
}
