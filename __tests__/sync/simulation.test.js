// A student on two phones and a parent make random edits through a bad network,
// against a server that may be rolled back or have the wrong time.
// More seeds: SIMULATION_SEEDS=2000 npm run test:node -- __tests__/sync/simulation.test.js
import assert from 'node:assert/strict';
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
import { overheard } from '../support/simulation/privacy.js';
import { createServerFaults } from '../support/simulation/serverFaults.js';
import { checkOutcome } from '../support/simulation/verdict.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 50);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const TURNS = 70;
const HOUR = 3_600_000;

const server = await startServer();
after(server.stop);
const { db } = server.app;

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 1000 });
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

const MOST_ROUNDS = 12;

const goodNetwork = (request, send) => send();

const MISHAPS = [
  ({ phone }) => (phone.isOnline = !phone.isOnline),
  ({ phone }) => (phone.isOnline = true),
  ({ phone, pick }) =>
    (phone.clockError = pick([-48, -1, 0, 1, 48, 30_000]) * HOUR),
  ({ phone }) => clientFor(server.url, phone.token).post('/auth/logout'),
  ({ reopen }) => reopen(),
];

async function simulate(seed, context, { hasWrongClock } = {}) {
  const luck = dice(seed);
  const [student, parent] = [await account('student'), await account('parent')];
  const link = await linkFamily(parent, student);
  const phones = [];
  const ledger = newLedger();
  const faults = createServerFaults(server, student, phones);
  for (const owner of [student, student, parent]) {
    const phone = await createPhone(server.url, await owner.signIn());
    phone.app.following.follow(owner === parent ? student.id : null);
    const number = phones.push(Object.assign(phone, { owner }));
    phone.network = faults.through(badNetwork(dice(-seed * 3 - number)));
    if (owner === parent) phone.network = overheard(ledger, phone.network);
    context.after(phone.kill);
  }

  async function reopen(phone) {
    if (phone.isSignedOut) phone.token = (await phone.owner.signIn()).token;
    await phone.restart();
    if (phone.owner === parent) phone.app.following.follow(student.id);
  }

  const revokeAt = luck.chance(0.4) ? luck.pick([30, 45, 60]) : null;
  const copyAt = luck.chance(0.4) ? luck.pick([5, 20, 35]) : NaN;
  const rollBackAt = copyAt + luck.pick([10, 20, 30]);
  const shiftClock = hasWrongClock && faults.takeClock(context);
  for (let number = 0; number < TURNS; number += 1) {
    const phone = luck.pick(phones);
    const turn = { ...luck, phone, ledger, link, reopen: () => reopen(phone) };
    if (number === revokeAt) await setLink(student, link, 'revoked');
    if (number === copyAt) await faults.takeCopy();
    if (number === rollBackAt) {
      ledger.unpulled = await faults.rollBack();
      ledger.wasRolledBack = true;
    }
    if (shiftClock && number % 25 === 0)
      shiftClock(number === 25 ? 2400 * HOUR : 0);
    if (phone.isSignedOut) await reopen(phone);
    if (luck.chance(0.2)) await luck.pick(MISHAPS)(turn);
    if (luck.chance(0.5)) await phone.app.sync();
    await luck.pick(phone.owner === parent ? PARENT_MOVES : STUDENT_MOVES)(
      turn
    );
    // Leaves requests in flight for the next turn to run into.
    await pause(luck.pick([0, 1, 3]));
  }

  async function settle(phone) {
    if (phone.owner === parent && ledger.wasRolledBack && revokeAt === null) {
      await setLink(student, link, 'active');
      phone.app.following.follow(student.id);
    }
    Object.assign(phone, {
      isOnline: true,
      network:
        phone.owner === parent ? overheard(ledger, goodNetwork) : goodNetwork,
    });
    await phone.settle();
    if (phone.isSignedOut) await reopen(phone);
    await phone.settle();
  }

  // One phone's resending can call for another's, so go round until a round changes nothing.
  const cursors = () => phones.map(({ app }) => app.replica.cursor()).join();
  for (let round = 0, before; round < 3 || cursors() !== before; round += 1) {
    assert.ok(round < MOST_ROUNDS, 'the phones come to rest');
    before = cursors();
    for (const phone of phones) await settle(phone);
  }
  await checkOutcome({
    server,
    student,
    phones,
    ledger,
    isRevoked: revokeAt !== null,
    hasWrongClock,
  });
}

const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
const hasWrongClock = (seed) => seed % 5 === 0;

describe(
  'nothing is lost, doubled, brought back or leaked',
  { concurrency: 4 },
  () => {
    for (const seed of seeds.filter((each) => !hasWrongClock(each))) {
      test(`seed ${seed}`, (context) => simulate(seed, context));
    }
  }
);

// One at a time, since the process has one clock.
describe('nor while the server’s clock runs fast and is corrected', () => {
  for (const seed of seeds.filter(hasWrongClock)) {
    test(`seed ${seed}`, (context) =>
      simulate(seed, context, { hasWrongClock: true }));
  }
});
