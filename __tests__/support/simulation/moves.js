// What people do in the simulation. Each move writes through a phone, and notes it in the ledger.
import {
  deleteEntry,
  editEntry,
} from '../../../lib/sync/operations/entries.js';
import { fileCollege } from '../../../lib/sync/operations/list.js';
import { rateVisit, setWeights } from '../../../lib/sync/operations/ranking.js';
import {
  cancelVisit,
  deleteVisit,
  endVisit,
  startPlannedVisit,
} from '../../../lib/sync/operations/visits.js';
import { writeNote, writePhoto, writeVisit } from '../writes.js';

export const newLedger = () => ({
  visits: new Set(),
  ended: new Set(),
  // Entry id to `{visitId, phone}`.
  entries: new Map(),
  deleted: new Set(),
  // `type/id/field` to the last value that each phone gave it.
  lastValues: new Map(),
  count: 0,
});

function noteValue({ ledger, phone }, key, value) {
  if (!ledger.lastValues.has(key)) ledger.lastValues.set(key, new Map());
  ledger.lastValues.get(key).set(phone, value);
}

const uniqueText = ({ ledger }) => `Text ${(ledger.count += 1)}`;

/** A move on one record that the phone shows. With none to choose from, it is skipped. */
const onOne = (type, suits, move) => (turn) => {
  const choices = Object.values(turn.phone.records()[type]).filter((record) =>
    suits(record, turn)
  );
  return choices.length > 0 && move(turn, turn.pick(choices));
};

const onVisit = (states, move) =>
  onOne('visit', ({ state }) => states.includes(state), move);
const isOwn = (entry, { phone }) => entry.authorId === phone.user.id;

const addTo = (states, write) =>
  onVisit(states, async (turn, { id: visitId }) => {
    const { phone, ledger } = turn;
    ledger.entries.set(await write(phone, visitId, uniqueText(turn)), {
      visitId,
      phone,
    });
  });

const editOwnEntry = onOne('entry', isOwn, async (turn, { id, visitId }) => {
  const text = uniqueText(turn);
  await turn.phone.write(editEntry, { id, visitId, text });
  noteValue(turn, `entry/${id}/text`, text);
});

const BEGUN = ['live', 'completed'];

async function beginVisit({ phone, ledger, pick }) {
  ledger.visits.add(
    await writeVisit(phone, { state: pick(['live', 'live', 'planned']) })
  );
}

export const STUDENT_MOVES = [
  beginVisit,
  beginVisit,
  ...Array(4).fill(addTo(BEGUN, writeNote)),
  addTo(BEGUN, writePhoto),
  editOwnEntry,
  editOwnEntry,
  onVisit(['planned'], ({ phone }, { id }) =>
    phone.write(startPlannedVisit, { id })
  ),
  onVisit(['planned'], ({ phone }, { id }) => phone.write(cancelVisit, { id })),
  onVisit(['live'], async ({ phone, ledger }, { id }) => {
    await phone.write(endVisit, { id });
    ledger.ended.add(id);
  }),
  onVisit(
    ['completed', 'cancelled'],
    async ({ phone, ledger, chance }, { id }) => {
      if (chance(0.5)) return;
      await phone.write(deleteVisit, { id });
      ledger.deleted.add(id);
    }
  ),
  onOne('entry', Boolean, async ({ phone, ledger }, { id, visitId }) => {
    await phone.write(deleteEntry, { id, visitId });
    ledger.deleted.add(id);
  }),
  onVisit(BEGUN, async (turn, { id: visitId }) => {
    const [category, stars] = [
      turn.pick(['dining', 'housing']),
      turn.pick([null, 1, 3, 5]),
    ];
    await turn.phone.write(rateVisit, {
      visitId,
      ratings: { [category]: stars },
    });
    noteValue(turn, `rating/${visitId}:${category}/stars`, stars);
  }),
  async (turn) => {
    const [category, weight] = [
      turn.pick(['dining', 'housing']),
      turn.pick([0, 4, 10]),
    ];
    await turn.phone.write(setWeights, {
      weights: [{ category, enabled: true, weight }],
    });
    noteValue(turn, `weight/${category}/weight`, weight);
  },
  async (turn) => {
    const collegeId = turn.pick(['sample-01', 'sample-02']);
    const status = turn.pick([null, 'love', 'like']);
    await turn.phone.write(fileCollege, { collegeId, status });
    noteValue(turn, `listEntry/${collegeId}/status`, status);
  },
];

export const PARENT_MOVES = [
  addTo(['live'], writeNote),
  addTo(['live'], writeNote),
  addTo(['live'], writePhoto),
  editOwnEntry,
];
