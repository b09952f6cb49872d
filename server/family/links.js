import { randomUUID } from 'node:crypto';
import { isActiveLink, MAX_STUDENTS } from '../../core/family.js';
import { requireLinkMember, requireRole } from '../access.js';
import { now } from '../clock.js';
import { prepared } from '../db/prepared.js';
import { notFound, notPossible } from '../errors.js';
import { noteWithdrawal } from '../records/withdrawals.js';
import { lockAccount, writeAccount } from '../records/writeAccount.js';
import { requireUsableInvite, spendInvite } from './invites.js';
import { eraseParentWeights } from './parentWeights.js';

const selectLinks = (db) =>
  db
    .selectFrom('links')
    .innerJoin('users as parents', 'parents.id', 'links.parentId')
    .innerJoin('users as students', 'students.id', 'links.studentId')
    .selectAll('links')
    .select([
      'parents.displayName as parentName',
      'parents.email as parentEmail',
      'students.displayName as studentName',
    ]);

/** Holding a code does not reveal a minor's name: only their approval does. */
const describeLink = (link) => ({
  ...link,
  studentName: isActiveLink(link) ? link.studentName : null,
});

const standingLinks = prepared((db, member) =>
  selectLinks(db)
    .where((where) => where.and(member))
    .where('links.state', '!=', 'revoked')
    .orderBy('links.createdAt')
    .orderBy('links.id')
);

/** A user's pending and active links, oldest first. */
export async function listLinks(db, user) {
  const links = await standingLinks(db, { [`links.${user.role}Id`]: user.id });
  return links.map(describeLink);
}

/** Ended ones too. */
export async function listEveryLink(db, user) {
  const links = await selectLinks(db)
    .where(`links.${user.role}Id`, '=', user.id)
    .orderBy('links.createdAt')
    .execute();
  return links.map(describeLink);
}

export async function findLink(db, id) {
  const link = await selectLinks(db)
    .where('links.id', '=', id)
    .executeTakeFirst();
  if (!link) throw notFound('link');
  return describeLink(link);
}

/** Runs `work(account, parent)` under both locks. The student's always goes first. */
async function writeLink(app, { studentId, parentId }, work) {
  const link = await writeAccount(app, studentId, async (account) =>
    work(account, await lockAccount(account.db, parentId))
  );
  app.events.publish(parentId);
  return link;
}

function requireRoomForStudent(links) {
  if (links.filter(isActiveLink).length >= MAX_STUDENTS) {
    throw notPossible(`Limit of ${MAX_STUDENTS} students`, 'student_limit');
  }
}

function requireNotLinked(links, studentId) {
  const link = links.find((other) => other.studentId === studentId);
  if (!link) return;
  throw notPossible(
    isActiveLink(link)
      ? `You already follow ${link.studentName}.`
      : 'You already asked this student. They have yet to approve.',
    'already_linked'
  );
}

/** Spends a code on a pending link. A refusal leaves the code unspent. */
export async function requestLink(app, user, code) {
  const { studentId } = await requireUsableInvite(app.db, code);
  const pair = { studentId, parentId: user.id };

  return writeLink(app, pair, async ({ db }, parent) => {
    // Again under the lock: another parent may have won the race for it.
    await requireUsableInvite(db, code);
    const links = await listLinks(db, parent);
    requireNotLinked(links, studentId);
    requireRoomForStudent(links);
    await spendInvite(db, code);

    const id = randomUUID();
    await db
      .insertInto('links')
      .values({ id, ...pair, state: 'pending', createdAt: now() })
      .execute();
    return findLink(db, id);
  });
}

/** The student approves ('active'). Either side declines or ends ('revoked'). */
export async function moveLink(app, user, id, state) {
  const pair = await findLink(app.db, id);
  requireLinkMember(user, pair);
  if (state === 'active') requireRole(user, 'student');

  return writeLink(app, pair, async (account, parent) => {
    const { db } = account;
    const link = await findLink(db, id);
    if (link.state === state) return link;
    if (link.state === 'revoked') {
      throw notPossible('This link has ended. Make a new code to link again.');
    }
    if (state === 'active') requireRoomForStudent(await listLinks(db, parent));
    if (isActiveLink(link)) {
      await noteWithdrawal(db, link.studentId, 'linkEndedAt');
    }
    if (state === 'revoked') await eraseParentWeights(account, id);
    await db.updateTable('links').set({ state }).where('id', '=', id).execute();
    return findLink(db, id);
  });
}
