// A student on two phones and a parent make random edits through a bad network.
// More seeds: SIMULATION_SEEDS=2000 npm run test:node -- __tests__/sync/simulation.test.js
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { startSession } from '../../server/auth/sessions.js';
import { insertUser } from '../../server/auth/users.js';
import { cannedReply, createPhone } from '../support/device.js';
import { linkFamily, setLink } from '../support/family.js';
import { clientFor, startServer } from '../support/server.js';
import {
  newLedger,
  PARENT_MOVES,
  STUDENT_MOVES,
} from '../support/simulation/moves.js';
import { checkOutcome } from '../support/simulation/verdict.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 50);
const TURNS = 70;
const HOUR = 3_600_000;

const server = await startServer();
after(server.stop);
const { db } = server.app;

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 2000 });
  let next = 0;
  const roll = () => rolls[(next += 1) % rolls.length] / 1e6;
  return {
    chance: (share) => roll() < share,
    pick: (choices) => choices[Math.floor(roll() * choices.length)],
  };
}

async function account(role) {
  const row = await insertUser(db, {
    email: `${randomUUID()}@example.com`,
    role,
    displayName: role,
    premium: 1,
  });
  const signIn = () => startSession(db, row);
  return {
    ...clientFor(server.url, (await signIn()).token),
    id: row.id,
    signIn,
  };
}

const badNetwork =
  ({ chance, pick }) =>
  async (request, send) => {
    if (chance(0.1)) throw new Error('Request dropped');
    if (chance(0.08)) return cannedReply(pick([200, 429, 500, 503]), '<html>');
    const reply = await send();
    if (chance(0.12)) throw new Error('Reply lost');
    return reply;
  };

const MISHAPS = [
  ({ phone }) => (phone.isOnline = !phone.isOnline),
  ({ phone }) => (phone.isOnline = true),
  ({ phone, pick }) => (phone.clockError = pick([-48, -1, 0, 1, 48]) * HOUR),
  ({ phone }) => clientFor(server.url, phone.token).post('/auth/logout'),
  ({ reopen }) => reopen(),
];

async function simulate(seed, context) {
  const luck = dice(seed);
  const [student, parent] = [await account('student'), await account('parent')];
  const link = await linkFamily(parent, student);
  const phones = [];
  for (const owner of [student, student, parent]) {
    const phone = await createPhone(server.url, await owner.signIn());
    phone.app.following.follow(owner === parent ? student.id : null);
    phone.network = badNetwork(
      dice(-seed * 3 - phones.push(Object.assign(phone, { owner })))
    );
    context.after(phone.kill);
  }

  async function reopen(phone) {
    if (phone.isSignedOut) phone.token = (await phone.owner.signIn()).token;
    await phone.restart();
    if (phone.owner === parent) phone.app.following.follow(student.id);
  }

  const ledger = newLedger();
  const revokeAt = luck.chance(0.4) ? luck.pick([30, 45, 60]) : null;
  for (let number = 0; number < TURNS; number += 1) {
    const phone = luck.pick(phones);
    const turn = { ...luck, phone, ledger, reopen: () => reopen(phone) };
    if (number === revokeAt) await setLink(student, link, 'revoked');
    if (phone.isSignedOut) await reopen(phone);
    if (luck.chance(0.2)) await luck.pick(MISHAPS)(turn);
    if (luck.chance(0.5)) await phone.app.sync();
    await luck.pick(phone.owner === parent ? PARENT_MOVES : STUDENT_MOVES)(
      turn
    );
    // Leaves requests in flight for the next turn to run into.
    await pause(luck.pick([0, 1, 3]));
  }

  // Twice round, so that each phone sees what the others sent in the first.
  for (const phone of [...phones, ...phones]) {
    Object.assign(phone, {
      isOnline: true,
      network: (request, send) => send(),
    });
    await phone.settle();
    if (phone.isSignedOut) await reopen(phone);
    await phone.settle();
  }
  await checkOutcome({
    server,
    student,
    phones,
    ledger,
    isRevoked: revokeAt !== null,
  });
}

describe('nothing is lost, doubled or brought back', { concurrency: 4 }, () => {
  for (let seed = 1; seed <= SEEDS; seed += 1) {
    test(`seed ${seed}`, (context) => simulate(seed, context));
  }
});
