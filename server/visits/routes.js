import { z } from 'zod';
import { byCreation } from '../../core/order.js';
import { deletion, uuid } from '../../core/schemas/fields.js';
import { visitCreation, visitEdit } from '../../core/schemas/visits.js';
import { otherVersionsOf } from '../../core/textVersions.js';
import { findVisibleRow, recordsSeenBy, requireOwner } from '../access.js';
import { proposeVisit, withdrawProposal } from '../family/proposals.js';
import { deleteRecord } from '../records/deleteRecord.js';
import { existing, findRows } from '../records/read.js';
import { writeAccount } from '../records/writeAccount.js';
import { createVisit, editVisit } from './lifecycle.js';
import { writeVisit } from './writeVisit.js';

const params = z.object({ id: uuid });

const mapOf = (records, key, value) =>
  Object.fromEntries(Object.values(records).map((r) => [r[key], r[value]]));

function describeAnswers(records) {
  const others = Object.values(records)
    .map((record) => [record.questionId, otherVersionsOf(record, 'answer')])
    .filter(([, versions]) => versions.length > 0);
  return {
    reflections: mapOf(records, 'questionId', 'answer'),
    otherReflections:
      others.length > 0 ? Object.fromEntries(others) : undefined,
  };
}

export default async function visitRoutes(app) {
  app.post(
    '/visits',
    {
      schema: {
        summary: 'Plan, propose, start or log a visit',
        body: visitCreation,
      },
    },
    async ({ user, body }, reply) => {
      await app.catalogue.requireCollege(body.collegeId);
      reply.code(201);
      if (user.role === 'parent') return proposeVisit(app, user, body);
      requireOwner(user, { ownerId: body.studentId ?? user.id });
      return writeAccount(app, user.id, (account) =>
        createVisit(account, user, body)
      );
    }
  );

  app.get(
    '/visits/:id',
    { schema: { summary: 'A visit, with its entries and ratings', params } },
    async ({ user, params: { id } }) => {
      const row = existing(await findVisibleRow(app.db, user, 'visit', id));
      const rows = await findRows(app.db, { visitId: id });
      const parts = await recordsSeenBy(app.db, user, rows);
      return {
        ...row.record,
        entries: Object.values(parts.entry).sort(byCreation),
        ratings: mapOf(parts.rating, 'category', 'stars'),
        ...(user.id === row.ownerId && describeAnswers(parts.reflection)),
      };
    }
  );

  app.patch(
    '/visits/:id',
    {
      schema: {
        summary:
          'Edit, start, end, cancel or reschedule a visit, undo its start, or withdraw a proposal',
        params,
        body: visitEdit,
      },
    },
    ({ user, params: { id }, body }) =>
      writeVisit(app, user, id, (account, row) => {
        if (user.role === 'parent' && body.state === 'cancelled') {
          return withdrawProposal(account, user, existing(row));
        }
        requireOwner(user, row);
        return editVisit(account, existing(row), body);
      })
  );

  app.delete(
    '/visits/:id',
    {
      schema: {
        summary: 'Delete a visit and its photos',
        params,
        body: deletion,
      },
    },
    async ({ user, params: { id }, body }, reply) => {
      await writeVisit(app, user, id, (account, row) => {
        requireOwner(user, row);
        return deleteRecord(account, row, body?.seen);
      });
      return reply.code(204).send();
    }
  );
}
