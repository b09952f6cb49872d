import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import WebSocket from 'ws';
import { COLLEGE_ID, succeeded } from './visits.js';

export const newCode = async (student) =>
  (await succeeded(student.post('/invites'))).code;

export const requestLink = async (parent, student) =>
  succeeded(parent.post('/links', { code: await newCode(student) }));

export const setLink = (user, { id }, state) =>
  user.patch(`/links/${id}`, { state });

/** Resolves to the active link. */
export const linkFamily = async (parent, student) =>
  succeeded(setLink(student, await requestLink(parent, student), 'active'));

/** A new student and parent, linked. */
export async function startFamily(server, names = {}) {
  const named = (role) => ({
    role,
    ...(names[role] && { displayName: names[role] }),
  });
  const [student, parent] = await Promise.all([
    server.signUp(named('student')),
    server.signUp(named('parent')),
  ]);
  return { student, parent, link: await linkFamily(parent, student) };
}

/** Links the parent to this many new students. */
export async function followStudents(server, parent, count) {
  const students = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      server.signUp({ displayName: `Student ${index + 1}` })
    )
  );
  for (const student of students) await linkFamily(parent, student);
  return students;
}

const forStudent = (student, fields) => ({
  id: randomUUID(),
  studentId: student.id,
  collegeId: COLLEGE_ID,
  ...fields,
});

export const propose = (parent, student, fields) =>
  parent.post('/visits', forStudent(student, { state: 'planned', ...fields }));

export const recommend = (parent, student, fields) =>
  parent.post('/recommendations', forStudent(student, fields));

/**
 * Opens a socket and sends the user's token. `next()` resolves to the next
 * frame, or to `{closed: code}` once there are no more.
 */
export async function connect(server, path, user, options) {
  const socket = new WebSocket(
    server.url.replace('http', 'ws') + path,
    options
  );
  const frames = on(socket, 'message', { close: ['close'] });
  const closed = once(socket, 'close');
  await once(socket, 'open');
  const send = (frame) => socket.send(JSON.stringify(frame));
  if (user) send({ type: 'auth', token: user.token });

  async function next() {
    const { value, done } = await frames.next();
    return done ? { closed: (await closed)[0] } : JSON.parse(value[0]);
  }
  return { socket, send, next };
}
