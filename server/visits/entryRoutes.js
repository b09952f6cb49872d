import { z } from 'zod';
import { deletion, uuid } from '../../core/schemas/fields.js';
import { entryCreation, entryEdit } from '../../core/schemas/visits.js';
import { entryTextProblem, newEntry } from '../../core/visits/entries.js';
import {
  requireEntryAuthor,
  requireEntryRemover,
  requireMayHide,
} from '../access.js';
import { requireRoomForRecord } from '../capacity.js';
import { withHeldCategory } from '../categories/references.js';
import { isFarAhead, now, splitEdit } from '../clock.js';
import { invalid, notFound } from '../errors.js';
import { attachMedia } from '../media/attachments.js';
import { requireUnusedId } from '../records/clientIds.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { existing } from '../records/read.js';
import { requireSeenToShare } from './sharing.js';
import { requireBegun } from './undoneStarts.js';
import { writeVisit } from './writeVisit.js';

const entryParams = z.object({ id: uuid, entryId: uuid });

async function addEntry(account, user, visitRow, fields) {
  requireMayHide(user, fields);
  await requireUnusedId(account, user, 'entry', fields.id);
  const at = now();
  const entry = newEntry(await withHeldCategory(account, fields), {
    visitId: visitRow.id,
    author: user,
    at,
  });
  await requireBegun(account, user, visitRow, 'This visit has not started.');
  if (isFarAhead(entry.createdAt)) entry.createdAt = at;
  if (entry.mediaKey) {
    await attachMedia(account, user, entry.mediaKey, 'entry', entry.id);
  }
  return account.create('entry', entry, { authorId: user.id, at });
}

/** A deletion can arrive ahead of its entry. A tombstone then keeps the entry out. */
async function forestall(account, user, { id: visitId, entryId: id }) {
  const isOwner = user.id === account.owner.id;
  if (!isOwner || (await account.findAnywhere('entry', id))) return;
  await requireRoomForRecord(account, { visitId });
  await account.erase({ type: 'entry', id, visitId, authorId: user.id });
}

export default async function entryRoutes(app) {
  const writeEntry = ({ user, params, body }, work) =>
    writeVisit(app, user, params.id, async (account) => {
      if (body?.seen) await forestall(account, user, params);
      const row = await account.find('entry', params.entryId);
      if (row?.visitId !== params.id) throw notFound('entry');
      return work(account, row);
    });

  app.post(
    '/visits/:id/entries',
    {
      schema: {
        summary: 'Add a note, photo or impression',
        params: z.object({ id: uuid }),
        body: entryCreation,
      },
    },
    ({ user, params, body }, reply) => {
      reply.code(201);
      return writeVisit(
        app,
        user,
        params.id,
        (account, visitRow) => addEntry(account, user, visitRow, body),
        [{ type: 'entry', id: body.id }]
      );
    }
  );

  app.patch(
    '/visits/:id/entries/:entryId',
    {
      schema: {
        summary: 'Edit an entry',
        params: entryParams,
        body: entryEdit,
      },
    },
    (request) =>
      writeEntry(request, async (account, row) => {
        const { seen, ...body } = request.body;
        const { fields, edit } = splitEdit(body);
        requireEntryAuthor(request.user, row);
        requireMayHide(request.user, fields);
        const { kind } = existing(row).record;
        if (seen && fields.private === false) requireSeenToShare(row, seen);
        if (fields.text !== undefined) {
          const problem = entryTextProblem(kind, fields.text);
          if (problem) throw invalid(problem);
        }
        return account.edit(row, await withHeldCategory(account, fields), edit);
      })
  );

  app.delete(
    '/visits/:id/entries/:entryId',
    {
      schema: {
        summary: 'Delete an entry',
        params: entryParams,
        body: deletion,
      },
    },
    async (request, reply) => {
      await writeEntry(request, async (account, row) => {
        requireEntryRemover(request.user, row);
        await deleteRecord(account, row, request.body?.seen);
      });
      return reply.code(204).send();
    }
  );
}
