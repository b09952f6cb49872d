// Who may use each route. `call(actor, scene)` aims at the scene's student.
import { randomUUID } from 'node:crypto';
import { connect, newCode, propose, recommend, setLink } from './family.js';
import { PASSWORD } from './server.js';
import { COLLEGE_ID } from './visits.js';

const STUDENT = ['student'];
const FAMILY = ['student', 'linked'];
const STUDENTS = ['student', 'otherStudent'];
const PARENTS = ['linked', 'pending', 'revoked', 'unlinked'];
const SIGNED_IN = [...STUDENTS, ...PARENTS];
export const ACTORS = [...SIGNED_IN, 'signedOut'];

/** These need no token, and take nothing that belongs to an account. */
export const PUBLIC_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /config',
  'GET /health',
  'GET /privacy',
  'POST /auth/login',
  'POST /auth/oauth',
  'POST /auth/recover',
  'POST /auth/register',
  'POST /auth/standing',
];

/** The route's own method and path, with ids from the scene in its parameters. */
const request = (body) => (actor, scene, route) => {
  const [method, pattern] = route.split(' ');
  const ids = {
    'colleges/:id': COLLEGE_ID,
    'details/:id': COLLEGE_ID,
    'list/:collegeId': COLLEGE_ID,
    'prices/:collegeId': COLLEGE_ID,
    'links/:id': scene.links.linked.id,
    'students/:id': scene.student.id,
    'visits/:id': scene.visit.id,
    'entries/:entryId': scene.note.id,
    'categories/:id': scene.category.id,
    'contacts/:id': scene.contact.id,
    'recommendations/:id': scene.recommendation.id,
    'questions/:id': scene.question.id,
    'media/:key': scene.photo.mediaKey,
  };
  const path = pattern.replace(
    /(\w+)\/:\w+/g,
    (part, name) => `${name}/${ids[part]}`
  );
  return actor.call(method, path, typeof body === 'function' ? body() : body);
};

const withId = (fields) => request(() => ({ id: randomUUID(), ...fields }));

async function listen(actor, { server }, path) {
  const { socket, next } = await connect(server, path, actor);
  const first = await next();
  socket.close();
  return { status: first.closed ? first.closed - 4000 : 200, body: first };
}

/** `[route, who may, call, status]`. The status is for a success that is no 2xx. */
export const ACCESS_TABLE = [
  ['GET /me', SIGNED_IN],
  ['GET /me/export', SIGNED_IN],
  ['PATCH /about-me', SIGNED_IN, request({ act: 30 })],
  ['GET /sync', SIGNED_IN],
  ['GET /openapi.json', SIGNED_IN],
  ['GET /catalogue', SIGNED_IN],
  ['GET /catalogue/details', SIGNED_IN],
  ['GET /catalogue/details/:id', SIGNED_IN],
  ['GET /colleges', SIGNED_IN],
  ['GET /colleges/:id', SIGNED_IN],
  ['POST /usage', SIGNED_IN, request({ kind: 'comparison' })],
  ['POST /billing/purchase', SIGNED_IN],
  ['POST /billing/restore', SIGNED_IN],
  ['POST /media', SIGNED_IN, (actor) => actor.upload()],
  ['GET /links', SIGNED_IN],
  ['GET /live', SIGNED_IN, (actor, scene) => listen(actor, scene, '/live')],

  ['PUT /list/:collegeId', STUDENTS, request({ status: 'love' })],
  ['DELETE /list/:collegeId', STUDENTS],
  [
    'PUT /prices/:collegeId',
    STUDENTS,
    request({ source: 'offer', cost: 9, grants: 2, loans: 1 }),
  ],
  ['DELETE /prices/:collegeId', STUDENTS],
  ['PUT /weights', STUDENTS, request({ weights: [] })],
  [
    'POST /visits',
    STUDENTS,
    withId({ collegeId: COLLEGE_ID, state: 'completed' }),
  ],
  ['POST /contacts', STUDENTS, withId({ collegeId: COLLEGE_ID, name: 'Desk' })],
  ['POST /questions', STUDENTS, withId({ text: 'Why?' })],
  ['PATCH /note-settings', STUDENTS, request({ startsPrivate: true })],
  ['POST /invites', STUDENTS],
  ['GET /invites', STUDENTS],
  [
    'POST /sync/recovered',
    STUDENTS,
    request({
      type: 'listEntry',
      id: COLLEGE_ID,
      record: null,
      updatedAt: '2026-01-01T00:00:00Z',
    }),
    422,
  ],

  ['GET /students/:id', FAMILY],
  ['GET /students/:id/changes', FAMILY],
  ['GET /students/:id/ranking', FAMILY],
  ['GET /visits/:id', FAMILY],
  ['POST /visits/:id/entries', FAMILY, withId({ kind: 'note', text: 'Hi' })],
  ['GET /media/:key', FAMILY],
  [
    'GET /live/:visitId',
    FAMILY,
    (actor, scene) => listen(actor, scene, `/live/${scene.visit.id}`),
  ],

  [
    'GET /media/:key',
    STUDENT,
    (actor, { contact }) => actor.get(`/media/${contact.cardMediaKey}`),
  ],
  ['PATCH /visits/:id', STUDENT, request({ notes: 'Changed' })],
  ['PUT /visits/:id/ratings', STUDENT, request({ ratings: { dining: 1 } })],
  [
    'PUT /visits/:id/reflections',
    STUDENT,
    request({ answers: { belonging: 'Yes' } }),
  ],
  ['PATCH /visits/:id/entries/:entryId', STUDENT, request({ text: 'Changed' })],
  ['PUT /categories/:id', STUDENT, request({ label: 'Changed' })],
  ['PATCH /contacts/:id', STUDENT, request({ title: 'Changed' })],
  ['PATCH /questions/:id', STUDENT, request({ text: 'Changed' })],
  ['PATCH /recommendations/:id', STUDENT, request({ state: 'saved' })],

  [
    'POST /visits',
    ['linked'],
    (actor, { student }) =>
      actor === student
        ? propose(actor, { id: randomUUID() })
        : propose(actor, student),
  ],
  [
    'POST /recommendations',
    ['linked'],
    (actor, { student }) => recommend(actor, student, { note: randomUUID() }),
  ],
  [
    'PUT /links/:id/weights',
    ['linked'],
    request({ weights: [{ category: 'value', weight: 9 }] }),
  ],
  ['DELETE /links/:id/weights', ['linked']],
  [
    'POST /links',
    PARENTS,
    async (actor, { newcomer }) =>
      actor.post('/links', { code: await newCode(newcomer) }),
  ],
].map(asRow);

/** As ACCESS_TABLE, but a success uses the scene up. */
export const DESTRUCTIVE_TABLE = [
  ['DELETE /visits/:id/entries/:entryId', STUDENT],
  ['DELETE /visits/:id', STUDENT],
  ['DELETE /categories/:id', STUDENT],
  ['DELETE /contacts/:id', STUDENT],
  ['DELETE /questions/:id', STUDENT],
  ['DELETE /recommendations/:id', ['linked']],
  [
    'PATCH /links/:id',
    STUDENT,
    (actor, { links }) => setLink(actor, links.pending, 'active'),
  ],
  [
    'PATCH /links/:id',
    FAMILY,
    (actor, { links }) => setLink(actor, links.linked, 'revoked'),
  ],
  ['PATCH /me', SIGNED_IN, request({ displayName: 'Renamed' })],
  ['POST /auth/recovery-code', SIGNED_IN, request({ password: PASSWORD })],
  [
    'POST /auth/password',
    SIGNED_IN,
    request({ password: PASSWORD, newPassword: 'another password' }),
  ],
  ['POST /auth/logout-others', SIGNED_IN],
  ['POST /auth/logout', SIGNED_IN],
  ['DELETE /me', SIGNED_IN],
].map(asRow);

function asRow([route, allowed, call = request(), status]) {
  return { route, allowed, call, status };
}
