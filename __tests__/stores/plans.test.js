import { KEPT } from '@/constants/StoredKeys';
import { followRecords, usesLeft } from '@/core/limits';
import { dayOf } from '@/core/timeZones';
import { HOUR_MS } from '@/core/visits/times';
import { createVisit } from '@/lib/sync/operations/visits';
import { useAccount } from '@/stores/account/account';
import { addEntry } from '@/stores/actions/entries';
import {
  cancelPlan,
  logPastVisit,
  planVisit,
  savePlan,
  startVisit,
  undoStart,
} from '@/stores/actions/visits';
import { useConnection } from '@/stores/connection';
import { selectLedger } from '@/stores/premium/allowance';
import {
  closeRecords,
  keep,
  openRecords,
  useRecords,
  write,
} from '@/stores/records';
import { useMessages } from '@/stores/ui/messages';

const COLLEGE = 'sample-01';
const visit = (id) => useRecords.getState().records.visit[id];
const hoursAgo = (hours) =>
  new Date(Date.now() - hours * HOUR_MS).toISOString();
const left = (limit) => usesLeft(selectLedger(useRecords.getState()), limit);

let accounts = 0;
let questions;
let stops;

async function signIn({ premium }) {
  const user = {
    id: `s${(accounts += 1)}`,
    displayName: 'A B',
    role: 'student',
    premium,
  };
  useConnection.setState({ isOnline: false });
  useAccount.setState({ user });
  await openRecords({ user, token: 'unused' }, {});
  questions = [];
  stops = [
    useMessages.subscribe(({ question }) => {
      if (!question) return;
      questions.push(question.message);
      question.answer(true);
    }),
    useRecords.subscribe((now, before) => {
      if (now.records.visit === before.records.visit) return;
      keep(
        KEPT.ledger,
        followRecords(selectLedger(now), before.records, now.records)
      );
    }),
  ];
}

afterEach(async () => {
  stops.forEach((stop) => stop());
  await closeRecords();
});

test('a visit takes over a plan for its day, and leaves one for another month', async () => {
  await signIn({ premium: true });
  const later = await planVisit(COLLEGE, { plannedDate: '2099-04-10' });
  const unplanned = await startVisit(COLLEGE);
  expect([visit(unplanned).state, visit(later).state]).toEqual([
    'live',
    'planned',
  ]);

  const today = await planVisit('sample-02', {
    plannedDate: dayOf(Date.now()),
  });
  expect(await startVisit('sample-02')).toBe(today);

  const times = { startedAt: hoursAgo(100), endedAt: hoursAgo(98) };
  const past = await planVisit(COLLEGE, {
    plannedDate: dayOf(times.startedAt),
    notes: 'Lot C',
  });
  expect(await logPastVisit(COLLEGE, times)).toBe(past);
  expect(visit(past)).toMatchObject({
    state: 'completed',
    notes: 'Lot C',
    ...times,
  });
});

test('starting the next visit ends an overnight one after its morning notes', async () => {
  await signIn({ premium: true });
  const id = 'overnight';
  await write(createVisit, {
    id,
    collegeId: COLLEGE,
    state: 'live',
    startedAt: hoursAgo(20),
  });
  const morning = hoursAgo(3);
  for (const createdAt of [hoursAgo(18), morning]) {
    await addEntry(id, { kind: 'note', text: 'Calm', createdAt });
  }
  await startVisit('sample-02');
  expect(Date.parse(visit(id).endedAt) - Date.parse(morning)).toBe(HOUR_MS / 4);
});

test('offline on the free tier, the one plan survives a false start and a cancellation', async () => {
  await signIn({ premium: false });
  const id = await planVisit(COLLEGE, { plannedDate: '2099-04-10' });
  await startVisit(COLLEGE, id);
  expect(left('visitLog')).toBe(0);
  await undoStart(visit(id));
  expect([left('visitLog'), left('visitPlan')]).toEqual([1, 0]);

  await cancelPlan(visit(id));
  expect(questions).toEqual([
    expect.stringMatching(/your one free planned visit/),
  ]);
  expect(await planVisit(COLLEGE, { plannedDate: '2099-05-01' })).toBe(null);
  await savePlan(visit(id), {
    plannedDate: '2099-05-01',
    plannedTime: '09:30',
  });
  expect(visit(id)).toMatchObject({
    state: 'planned',
    plannedDate: '2099-05-01',
    plannedTime: '09:30',
  });
});
