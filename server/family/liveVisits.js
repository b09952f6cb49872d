import { isActiveLink } from '../../core/family.js';
import { findLiveVisit } from '../../core/visits/states.js';
import { recordsSeenBy } from '../access.js';
import { findRows } from '../records/read.js';
import { listLinks } from './links.js';

async function liveVisitOf(db, parent, ownerId) {
  const rows = await findRows(db, { ownerId, type: 'visit' });
  const records = await recordsSeenBy(db, parent, rows);
  const visit = findLiveVisit(Object.values(records.visit));
  return visit ? { id: visit.id, collegeId: visit.collegeId } : null;
}

/**
 * A user's links. A device holds one student's records at a time, so for a
 * parent who follows several, each active link also has its `liveVisit`.
 */
export async function listLinksWithLiveVisits(db, user) {
  const links = await listLinks(db, user);
  if (user.role !== 'parent' || links.filter(isActiveLink).length < 2) {
    return links;
  }
  return Promise.all(
    links.map(async (link) =>
      isActiveLink(link)
        ? { ...link, liveVisit: await liveVisitOf(db, user, link.studentId) }
        : link
    )
  );
}
