import { z } from 'zod';
import { newContact } from '../../core/contacts.js';
import { contactCreation, contactEdit } from '../../core/schemas/contacts.js';
import { deletion, uuid } from '../../core/schemas/fields.js';
import { requireRole } from '../access.js';
import { now, splitEdit } from '../clock.js';
import { chargeForContact } from '../limits/charges.js';
import { attachMedia } from '../media/attachments.js';
import { requireUnusedId } from '../records/clientIds.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { existing } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { writeOwnRecord } from '../records/writeOwnRecord.js';

const params = z.object({ id: uuid });

async function addContact(account, user, fields) {
  await requireUnusedId(account, user, 'contact', fields.id);
  const at = now();
  const contact = newContact(fields, { userId: user.id, at });
  await chargeForContact(account, contact);
  if (contact.hasCard) {
    await attachMedia(
      account,
      user,
      contact.cardMediaKey,
      'contact',
      contact.id
    );
  }
  return account.create('contact', contact, { authorId: user.id, at });
}

export default async function contactRoutes(app) {
  app.post(
    '/contacts',
    {
      schema: {
        summary: 'Save a contact, with the image of their card if scanned',
        body: contactCreation,
      },
    },
    async ({ user, body }, reply) => {
      requireRole(user, 'student');
      await app.catalogue.requireCollege(body.collegeId);
      reply.code(201);
      return writeAccount(app, user.id, (account) =>
        addContact(account, user, body)
      );
    }
  );

  app.patch(
    '/contacts/:id',
    { schema: { summary: 'Edit a contact', params, body: contactEdit } },
    (request) =>
      writeOwnRecord(app, 'contact', request, (account, row) => {
        const { fields, edit } = splitEdit(request.body);
        return account.edit(existing(row), fields, edit);
      })
  );

  app.delete(
    '/contacts/:id',
    {
      schema: {
        summary: 'Delete a contact and their card',
        params,
        body: deletion,
      },
    },
    async (request, reply) => {
      await writeOwnRecord(app, 'contact', request, (account, row) =>
        deleteRecord(account, row, request.body?.seen)
      );
      return reply.code(204).send();
    }
  );
}
