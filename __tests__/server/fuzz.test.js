import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { recommend, startFamily } from '../support/family.js';
import { fromSchema, junk } from '../support/fromSchema.js';
import { startServer } from '../support/server.js';
import { addNote, addVisit, COLLEGE_ID } from '../support/visits.js';

const numRuns = Number(process.env.FUZZ_RUNS ?? 60);

const server = await startServer();
after(server.stop);
const { paths } = (await (await server.signUp()).get('/openapi.json')).body;

/** A family with one of everything, so that requests get past the lookups. */
async function furnishedFamily(path) {
  const { student, parent, link } = await startFamily(server);
  await server.app.db
    .updateTable('users')
    .set({ restoredAt: student.user.createdAt })
    .execute();
  const visit = await addVisit(student);
  const contact = { id: randomUUID(), collegeId: COLLEGE_ID, name: 'A' };
  await student.post('/contacts', contact);
  const idsByResource = {
    visits: [visit.id, (await addVisit(student, { state: 'planned' })).id],
    contacts: [contact.id],
    links: [link.id],
    students: [student.id],
    recommendations: [(await recommend(parent, student)).body.id],
    colleges: [COLLEGE_ID],
  };
  const { mediaKey } = (await student.upload()).body;
  const known = {
    entryId: [(await addNote(student, visit)).id],
    visitId: [visit.id],
    collegeId: [COLLEGE_ID],
    studentId: [student.id],
    userId: [student.id],
    key: [mediaKey],
    mediaKey: [mediaKey],
  };
  return {
    users: [student, student, parent],
    known,
    ids: idsByResource[path.split('/')[1]],
  };
}

const encode = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed()
  );

function requestsTo(
  path,
  { parameters = [], requestBody },
  { users, known, ids }
) {
  const placed = (place) => {
    const found = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(
      found.map(({ name, schema }) => [name, schema])
    );
    const required = place === 'path' ? Object.keys(properties) : [];
    return fromSchema(
      { type: 'object', properties, required },
      { ...known, id: ids }
    );
  };
  const body = requestBody?.content['application/json']?.schema;
  return fc
    .record({
      user: fc.nat(users.length - 1),
      params: placed('path'),
      query: placed('query'),
      body: body ? fromSchema(body, known) : junk,
      zone: fc.constantFrom(
        'UTC',
        'Pacific/Apia',
        'Nowhere/Land',
        '',
        '+99:99'
      ),
    })
    .map(({ params, query, ...rest }) => {
      const filled = path.replace(/{(\w+)}/g, (_, name) =>
        encode(params?.[name] ?? 'x')
      );
      const pairs = Object.entries(query ?? {}).map((pair) =>
        pair.map(encode).join('=')
      );
      return { ...rest, url: `${filled}?${pairs.join('&')}` };
    });
}

for (const [path, operations] of Object.entries(paths)) {
  for (const [lowerMethod, operation] of Object.entries(operations)) {
    const method = lowerMethod.toUpperCase();
    test(
      `${method} ${path} answers anything with no failure`,
      { timeout: 120_000 },
      async () => {
        const family = await furnishedFamily(path);
        const answers = async ({ user, url, body, zone }) => {
          const payload = method === 'GET' ? undefined : body;
          const reply = await family.users[user].call(method, url, payload, {
            'x-time-zone': zone,
          });
          assert.ok(reply.status < 500, `answered ${reply.status}`);
          if (reply.status >= 400)
            assert.equal(typeof reply.body.message, 'string');
        };
        await fc.assert(
          fc.asyncProperty(requestsTo(path, operation, family), answers),
          {
            seed: 2027,
            numRuns,
            endOnFailure: true,
          }
        );
      }
    );
  }
}
