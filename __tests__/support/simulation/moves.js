// What people do in the simulation. Each move writes through a phone, and notes it in the ledger.
import { canUndoStart } from '../../../core/visits/moves.js';
import { deleteEntry } from '../../../lib/sync/operations/entries.js';
import { fileCollege } from '../../../lib/sync/operations/list.js';
import {
  removeParentWeights,
  setParentWeights,
} from '../../../lib/sync/operations/parentWeights.js';
import { setPrice } from '../../../lib/sync/operations/prices.js';
import { rateVisit, setWeights } from '../../../lib/sync/operations/ranking.js';
import {
  cancelVisit,
  deleteVisit,
  endVisit,
  logPlannedVisit,
  rescheduleVisit,
  startPlannedVisit,
  undoStart,
} from '../../../lib/sync/operations/visits.js';
import { minutesAgo } from '../visits.js';
import { writeNote, writePhoto, writeVisit } from '../writes.js';
import { CATEGORY_MOVES, pickCategory } from './categories.js';
import { PRIVATE_MOVES } from './privacy.js';
import {
  deleteWords,
  onOne,
  TYPING_MOVES,
  typeInto,
  typeWord,
} from './typing.js';

export const newLedger = () => ({
  visits: new Set(),
  ended: new Set(),
  undone: new Set(),
  categories: new Set(),
  // Entry id to `{visitId, phone}`.
  entries: new Map(),
  deleted: new Set(),
  // `type/id/field` to the last value that each phone gave it.
  lastValues: new Map(),
  // Each word typed to `{id, visitId, phone}`, and those that someone chose to lose.
  words: new Map(),
  dropped: new Set(),
  // Each phone's open draft.
  drafts: new Map(),
  // Words that no parent may be sent, and any that one was.
  secrets: new Set(),
  leaks: [],
  wasRolledBack: false,
  // The words and ids that the rollback took, and that no student's phone had stored.
  unpulled: new Set(),
});

function noteValue({ ledger, phone }, key, value) {
  if (!ledger.lastValues.has(key)) ledger.lastValues.set(key, new Map());
  ledger.lastValues.get(key).set(phone, value);
}

const onVisit = (states, move) =>
  onOne('visit', ({ state }) => states.includes(state), move);
const isOwn = (entry, { phone }) => entry.authorId === phone.user.id;

const addTo = (states, write) =>
  onVisit(states, async (turn, { id: visitId }) => {
    const { phone, ledger } = turn;
    const place = { visitId };
    const text = write === writeNote && typeWord(turn, place);
    place.id = await write(phone, visitId, text);
    ledger.entries.set(place.id, { visitId, phone });
  });

const editOwnEntry = onOne('entry', isOwn, (turn, { id, visitId }) =>
  typeInto(turn, { type: 'entry', id, visitId })
);

const BEGUN = ['live', 'completed'];

async function beginVisit({ phone, ledger, pick }) {
  ledger.visits.add(
    await writeVisit(phone, {
      state: pick(['live', 'planned']),
      plannedDate: '2027-03-14',
    })
  );
}

const undoEmptyStart = onOne(
  'visit',
  (visit, { phone }) => canUndoStart(phone.records(), visit),
  async ({ phone, ledger }, { id }) => {
    await phone.write(undoStart, { id });
    ledger.undone.add(id);
  }
);

export const STUDENT_MOVES = [
  beginVisit,
  beginVisit,
  ...Array(4).fill(addTo(BEGUN, writeNote)),
  addTo(BEGUN, writePhoto),
  editOwnEntry,
  editOwnEntry,
  ...TYPING_MOVES,
  ...CATEGORY_MOVES,
  ...PRIVATE_MOVES,
  onVisit(['planned'], ({ phone }, { id }) =>
    phone.write(startPlannedVisit, { id })
  ),
  onVisit(['planned'], ({ phone }, { id }) => phone.write(cancelVisit, { id })),
  onVisit(['cancelled'], ({ phone }, { id }) =>
    phone.write(rescheduleVisit, { id, plannedTime: '14:30' })
  ),
  undoEmptyStart,
  onVisit(['planned'], async ({ phone, ledger, chance }, { id }) => {
    if (chance(0.5)) return;
    const times = { startedAt: minutesAgo(180), endedAt: minutesAgo(60) };
    await phone.write(logPlannedVisit, { id, ...times });
    ledger.ended.add(id);
  }),
  onVisit(['live'], async ({ phone, ledger }, { id }) => {
    await phone.write(endVisit, { id });
    ledger.ended.add(id);
  }),
  onVisit(
    ['completed', 'cancelled'],
    (turn, { id }) => turn.chance(0.5) && deleteWords(turn, deleteVisit, { id })
  ),
  onOne('entry', Boolean, (turn, { id, visitId }) =>
    deleteWords(turn, deleteEntry, { id, visitId })
  ),
  onVisit(BEGUN, async (turn, { id: visitId }) => {
    const [category, stars] = [pickCategory(turn), turn.pick([null, 1, 3, 5])];
    await turn.phone.write(rateVisit, {
      visitId,
      ratings: { facilities: 4, [category]: stars },
    });
    noteValue(turn, `rating/${visitId}:facilities/stars`, 4);
    noteValue(turn, `rating/${visitId}:${category}/stars`, stars);
  }),
  async (turn) => {
    const [category, weight] = [pickCategory(turn), turn.pick([0, 4, 10])];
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
  async (turn) => {
    const collegeId = turn.pick(['sample-01', 'sample-02']);
    const cost = turn.pick([null, 30000, 60000]);
    const price = cost && { source: 'offer', cost, grants: cost / 2, loans: 0 };
    await turn.phone.write(setPrice, { collegeId, price });
    noteValue(turn, `price/${collegeId}/cost`, cost);
  },
];

function weighAsParent({ phone, link, pick }) {
  const weight = pick([null, 0, 4, 10]);
  if (weight === null) return phone.write(removeParentWeights, { link });
  const weights = [{ category: 'value', enabled: true, weight }];
  return phone.write(setParentWeights, { link, weights });
}

export const PARENT_MOVES = [
  weighAsParent,
  addTo(['live'], writeNote),
  addTo(BEGUN, writeNote),
  addTo(['live'], writePhoto),
  editOwnEntry,
];
