import { requestErasure } from '../erasure/eraser.js';
import { listEveryLink } from '../family/links.js';
import { releaseMedia } from '../media/attachments.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { findRows } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';

async function withdrawRecord(account, row) {
  if (row.record.proposalState === 'accepted') {
    // A proposal that the student took up is the student's own visit.
    await account.overrule(row, {
      proposedBy: null,
      proposedByName: null,
      proposal: null,
    });
  } else {
    await deleteRecord(account, row);
  }
}

/** Takes a parent's notes, photos and suggestions out of a student's account. */
async function withdrawFrom(account, parentId) {
  const studentId = account.owner.id;
  // Unlinked under the student's lock, so that nothing more can be added.
  await account.db
    .deleteFrom('links')
    .where((where) => where.and({ parentId, studentId }))
    .execute();
  const written = { ownerId: studentId, authorId: parentId };
  for (const row of await findRows(account.db, written)) {
    await withdrawRecord(account, row);
  }
  await account.db
    .updateTable('records')
    .set({ authorId: null })
    .where((where) => where.and(written))
    .execute();
  await account.db
    .updateTable('records')
    .set({ everShownTo: null })
    .where((where) => where.and({ ownerId: studentId, everShownTo: parentId }))
    .execute();
}

async function withdrawParent(services, parent) {
  const links = await listEveryLink(services.db, parent);
  const written = await services.db
    .selectFrom('records')
    .select('ownerId as studentId')
    .distinct()
    .where('authorId', '=', parent.id)
    // Always so for a parent. Saying it lets the query use its index.
    .whereRef('authorId', '!=', 'ownerId')
    .execute();
  const studentIds = [...links, ...written].map(({ studentId }) => studentId);
  for (const studentId of new Set(studentIds)) {
    await writeAccount(services, studentId, (account) =>
      withdrawFrom(account, parent.id)
    );
  }
}

/** The user's row goes last, so a deletion that is cut short can be asked for again. */
export async function deleteAccount(services, user) {
  if (user.role === 'parent') await withdrawParent(services, user);

  const links = await writeAccount(services, user.id, async (account) => {
    const { db } = account;
    const photos = await db
      .selectFrom('media')
      .select('key')
      .where((where) => where.or({ ownerId: user.id, uploaderId: user.id }))
      .execute();
    await releaseMedia(
      account,
      photos.map(({ key }) => key)
    );
    const severed = await listEveryLink(db, user);
    // Every other table follows by its foreign key.
    await db.deleteFrom('users').where('id', '=', user.id).execute();
    requestErasure(account);
    return severed;
  });
  for (const { parentId } of links) services.events.publish(parentId);
}
